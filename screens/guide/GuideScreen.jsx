import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useTranslation } from 'react-i18next';

import GuideBrowser from '../../components/guide/GuideBrowser';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import SavedAtBanner from '../../components/resources/SavedAtBanner';
import MessageState from '../../components/ui/MessageState';
import Screen from '../../components/ui/Screen';
import useResourceData from '../../hooks/useResourceData';

export default function GuideScreen() {
  const { t } = useTranslation();
  const guide = useResourceData('guide');

  // The search results are virtualized, so they cannot be inside ResourceScreen's scroll view.
  if (guide?.pages.length > 0) {
    return (
      <Screen title={t('guide.title')}>
        <SavedAtBanner resourceNames={['guide']} />
        <GuideBrowser guide={guide} />
      </Screen>
    );
  }
  return (
    <ResourceScreen title={t('guide.title')} resourceNames={['guide']}>
      <ResourceView resourceName="guide" skeletonHeights={[190, 360]}>
        {() => (
          <MessageState
            icon={faBookOpen}
            title={t('guide.empty.title')}
            message={t('guide.empty.message')}
          />
        )}
      </ResourceView>
    </ResourceScreen>
  );
}

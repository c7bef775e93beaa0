import { useTranslation } from 'react-i18next';

import Screen from '../ui/Screen';
import ScrollPage from '../ui/ScrollPage';

/** The Map tab while it has no map to draw. */
export default function MapFallback({ children }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.map')}>
      <ScrollPage>{children}</ScrollPage>
    </Screen>
  );
}

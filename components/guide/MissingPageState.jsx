import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import MessageState from '../ui/MessageState';

export default function MissingPageState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState
      icon={faBookOpen}
      title={t('guide.missing.title')}
      message={t('guide.missing.message')}
    >
      <Button
        title={t('guide.showContents')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Guide' })}
      />
    </MessageState>
  );
}

import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../ui/ListRow';

export default function AboutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={faCircleInfo}
      title={t('settings.about.title')}
      subtitle={t('settings.more.about')}
      onPress={() => navigation.navigate('About')}
    />
  );
}

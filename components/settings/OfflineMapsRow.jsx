import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import useFormat from '../../hooks/useFormat';
import { selectStoredBytes } from '../../store/downloads/selectors';
import ListRow from '../ui/ListRow';

export default function OfflineMapsRow() {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const navigation = useNavigation();
  const storedBytes = useSelector(selectStoredBytes);
  return (
    <ListRow
      icon={faDownload}
      title={t('settings.offlineMaps.title')}
      subtitle={
        storedBytes > 0
          ? t('settings.offlineMaps.storageUsed', { size: formatBytes(storedBytes) })
          : t('settings.offlineMaps.empty')
      }
      onPress={() => navigation.navigate('OfflineMaps')}
    />
  );
}

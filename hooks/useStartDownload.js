import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showToast } from '../components/ui/ToastHost';
import { requestDownloads } from '../store/downloads/thunks';
import useFormat from './useFormat';

/**
 * Returns a function that queues the download, update or repair of the given sector ids, and
 * resolves to whether they were queued. `showStorageMessage` receives the reason for a refusal.
 */
export default function useStartDownload(showStorageMessage = showToast) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const dispatch = useDispatch();

  return async (...sectorIds) => {
    const shortage = await dispatch(requestDownloads(sectorIds));
    if (!shortage) return true;
    const { requiredBytes, freeBytes } = shortage;
    showStorageMessage(
      t('offline.notEnoughStorage', {
        required: formatBytes(requiredBytes),
        free: formatBytes(freeBytes),
        missing: formatBytes(requiredBytes - freeBytes),
      }),
    );
    return false;
  };
}

import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRequests, selectSavedSectors } from '../../store/downloads/selectors';
import { showToast } from '../ui/ToastHost';

/** Announces each download that completes or fails, on whichever screen is open. */
export default function DownloadToasts() {
  const { t } = useTranslation();
  const requests = useSelector(selectRequests);
  const savedSectors = useSelector(selectSavedSectors);
  const previousRef = useRef({ requests, savedSectors });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { requests, savedSectors };
    for (const [sectorId, { name, failureReason }] of Object.entries(previous.requests)) {
      const savedSector = savedSectors[sectorId];
      if (savedSector && savedSector !== previous.savedSectors[sectorId]) {
        showToast(t('offline.toast.ready', { name: savedSector.name }));
      } else if (!failureReason && requests[sectorId]?.failureReason) {
        showToast(t('offline.toast.failed', { name }));
      }
    }
  }, [requests, savedSectors, t]);

  return null;
}

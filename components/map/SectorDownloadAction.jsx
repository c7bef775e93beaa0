import { faHardDrive } from '@fortawesome/free-solid-svg-icons/faHardDrive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import useFormat from '../../hooks/useFormat';
import useStartDownload from '../../hooks/useStartDownload';
import { selectPendingBytes } from '../../store/downloads/selectors';
import { CARD_ACTIONS, CARD_STATES } from '../offline/cardStates';
import SectorProblem from '../offline/SectorProblem';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** Starts the download, update or repair that the state `stateName` of CARD_STATES calls for. */
export default function SectorDownloadAction({ sector, stateName }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  // A toast would be hidden behind a sheet.
  const [storageMessage, setStorageMessage] = useState(null);
  const startDownload = useStartDownload(setStorageMessage);
  const { action, hasProblem } = CARD_STATES[stateName];
  const canStart = action === 'download' || action === 'update';
  const pendingBytes = useSelector((state) => canStart && selectPendingBytes(state, sector.id));

  function handleStart() {
    setStorageMessage(null);
    startDownload(sector.id);
  }

  return (
    <>
      {storageMessage && <Notice icon={faHardDrive} title={storageMessage} />}
      {hasProblem && <SectorProblem sector={sector} onRetry={handleStart} />}
      {canStart && (
        <Button
          icon={CARD_ACTIONS[action].icon}
          title={t(`map.download.${action}`, { size: formatBytes(pendingBytes) })}
          onPress={handleStart}
        />
      )}
    </>
  );
}

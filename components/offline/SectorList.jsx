import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faHardDrive } from '@fortawesome/free-solid-svg-icons/faHardDrive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isSectorDownloadable, sumBytes } from '../../domain/downloads';
import useFormat from '../../hooks/useFormat';
import useStartDownload from '../../hooks/useStartDownload';
import { selectSectorGroups } from '../../store/downloads/selectors';
import Button from '../ui/Button';
import MessageState from '../ui/MessageState';
import SectionTitle from '../ui/SectionTitle';
import Sheet from '../ui/Sheet';
import SectorCard from './SectorCard';
import SectorSheet from './SectorSheet';

export default function SectorList() {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { localSectors, remoteSectors } = useSelector(selectSectorGroups);
  const [storageMessage, setStorageMessage] = useState(null);
  const [sheetProps, setSheetProps] = useState(null);
  const startDownload = useStartDownload(setStorageMessage);
  const downloadableSectors = remoteSectors.filter(isSectorDownloadable);
  const downloadableBytes = sumBytes(downloadableSectors.map((sector) => sector.size_bytes));

  const renderCard = (sector) => (
    <SectorCard
      key={sector.id}
      sector={sector}
      onDownload={() => startDownload(sector.id)}
      onOpenSheet={(initialView) => setSheetProps({ sector, initialView })}
    />
  );

  return (
    <>
      {localSectors.length > 0 && <SectionTitle title={t('offline.onThisPhone')} />}
      {localSectors.map(renderCard)}
      {remoteSectors.length > 0 && <SectionTitle title={t('offline.available')} />}
      {remoteSectors.map(renderCard)}
      {downloadableSectors.length > 1 && (
        <Button
          variant="outline"
          icon={faDownload}
          title={t('offline.downloadAll', { size: formatBytes(downloadableBytes) })}
          onPress={() => startDownload(...downloadableSectors.map(({ id }) => id))}
        />
      )}
      {sheetProps && <SectorSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
      {storageMessage && (
        <Sheet isVisible onClose={() => setStorageMessage(null)}>
          <MessageState
            icon={faHardDrive}
            title={t('offline.storageTitle')}
            message={storageMessage}
          >
            <Button title={t('offline.dismiss')} onPress={() => setStorageMessage(null)} />
          </MessageState>
        </Sheet>
      )}
    </>
  );
}

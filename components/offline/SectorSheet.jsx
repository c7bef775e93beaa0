import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';

import { COLORS } from '../../assets/styles/tokens';
import useShowOnMap from '../../hooks/useShowOnMap';
import { deleteSector, verifySector } from '../../store/downloads/thunks';
import Button from '../ui/Button';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import MessageState from '../ui/MessageState';
import Sheet from '../ui/Sheet';
import { showToast } from '../ui/ToastHost';

/**
 * The options of a saved sector and the confirmation of its deletion, open while it is mounted.
 * They share one sheet because iOS cannot present a modal while it dismisses another.
 * @param {{ initialView: 'options' | 'delete' }} props
 */
export default function SectorSheet({ sector, initialView, onClose }) {
  const [view, setView] = useState(initialView);
  return (
    <Sheet isVisible title={view === 'options' ? sector.name : null} onClose={onClose}>
      {view === 'options' ? (
        <SectorOptions sector={sector} onDelete={() => setView('delete')} onClose={onClose} />
      ) : (
        <DeleteConfirmation sector={sector} onClose={onClose} />
      )}
    </Sheet>
  );
}

function SectorOptions({ sector, onDelete, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showOnMap = useShowOnMap();
  const [isVerifying, setIsVerifying] = useState(false);

  function handleShowOnMap() {
    onClose();
    showOnMap({ sectorId: sector.id });
  }

  async function handleVerify() {
    setIsVerifying(true);
    const isIntact = await dispatch(verifySector(sector.id));
    onClose();
    showToast(t(isIntact ? 'offline.options.intact' : 'offline.options.damaged'));
  }

  return (
    <ListCard>
      <ListRow icon={faMap} title={t('common.showOnMap')} onPress={handleShowOnMap} />
      <ListRow
        icon={faListCheck}
        title={t('offline.options.verify')}
        subtitle={t('offline.options.verifyHint')}
        trailing={isVerifying ? <ActivityIndicator color={COLORS.accent} /> : null}
        disabled={isVerifying}
        onPress={handleVerify}
      />
      <ListRow icon={faTrashCan} title={t('offline.options.delete')} onPress={onDelete} />
    </ListCard>
  );
}

function DeleteConfirmation({ sector, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function handleConfirm() {
    onClose();
    dispatch(deleteSector(sector.id));
  }

  return (
    <MessageState
      icon={faTrashCan}
      title={t('offline.confirmDelete.title', { name: sector.name })}
      message={t('offline.confirmDelete.message')}
    >
      <Button title={t('offline.confirmDelete.confirm')} onPress={handleConfirm} />
      <Button variant="text" title={t('offline.confirmDelete.keep')} onPress={onClose} />
    </MessageState>
  );
}

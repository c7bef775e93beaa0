import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faSignal } from '@fortawesome/free-solid-svg-icons/faSignal';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

import { isSectorDownloadable } from '../../domain/downloads';
import { selectActiveSectorId, selectSectorDownload } from '../../store/downloads/selectors';

export const CARD_ACTIONS = {
  download: { icon: faDownload, variant: 'tinted' },
  update: { icon: faArrowsRotate, variant: 'tinted' },
  cancel: { icon: faXmark, variant: 'muted' },
  delete: { icon: faTrashCan, variant: 'muted' },
};

/** `action` is a key of CARD_ACTIONS. A state with `status` has the text offline.status.<key>. */
export const CARD_STATES = {
  unavailable: { status: { color: 'textSecondary' } },
  available: { action: 'download' },
  waiting: { action: 'cancel', status: { icon: faClock, color: 'textSecondary' } },
  waitingForSignal: { action: 'cancel', status: { icon: faSignal } },
  downloading: { action: 'cancel' },
  ready: { action: 'delete', status: { icon: faCircleCheck, color: 'accentText' } },
  updateAvailable: { action: 'update', status: {} },
  failed: { action: 'cancel', status: { icon: faCircleExclamation }, hasProblem: true },
  updateFailed: { action: 'cancel', status: { icon: faCircleExclamation }, hasProblem: true },
  damaged: { action: 'delete', status: { icon: faCircleExclamation }, hasProblem: true },
};

/** Returns a key of CARD_STATES. */
export function selectCardStateName(state, sector) {
  const { status, isUsable, isUpdateAvailable } = selectSectorDownload(state, sector.id);
  switch (status) {
    case 'none':
      return isSectorDownloadable(sector) ? 'available' : 'unavailable';
    case 'queued':
      return selectActiveSectorId(state) === null ? 'waitingForSignal' : 'waiting';
    case 'ready':
      return isUpdateAvailable ? 'updateAvailable' : 'ready';
    case 'failed':
      return isUsable ? 'updateFailed' : 'failed';
    default:
      return status;
  }
}

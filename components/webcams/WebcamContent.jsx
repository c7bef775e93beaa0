import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faVideoSlash } from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { buildHistory, isObservationStale } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import { selectNowMs } from '../../store/device';
import { selectHasPremiumAccess } from '../../store/entitlement';
import StaleNotice from '../conditions/StaleNotice';
import LockedCard from '../subscription/LockedCard';
import MessageState from '../ui/MessageState';
import WebcamFrame from './WebcamFrame';
import WebcamPlayer from './WebcamPlayer';

/** @param {{ webcam: import('../../services/api/schema').SchemaWebcam }} props */
export default function WebcamContent({ webcam }) {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const nowMs = useSelector(selectNowMs);
  const hasPremiumAccess = useSelector(selectHasPremiumAccess);
  const latestImage = webcam.images.at(-1);
  if (!latestImage) {
    return (
      <MessageState
        icon={faVideoSlash}
        title={t('webcams.noImage')}
        message={t('webcams.noImageMessage')}
      />
    );
  }

  const history = buildHistory(webcam.images, 'taken_at', nowMs);
  return (
    <>
      {hasPremiumAccess && history.records.length > 0 ? (
        <WebcamPlayer webcam={webcam} history={history} />
      ) : (
        <WebcamFrame name={webcam.name} frame={latestImage} />
      )}
      {isObservationStale(latestImage.taken_at, nowMs) && (
        <StaleNotice
          title={t('webcams.stale.title', { age: formatAge(latestImage.taken_at, nowMs) })}
          message={t('webcams.stale.message')}
        />
      )}
      {!hasPremiumAccess && (
        <LockedCard
          features={[
            { icon: faImages, label: t('webcams.locked.history') },
            { icon: faPlay, label: t('webcams.locked.playback') },
          ]}
          actionTitle={t('webcams.locked.action')}
        />
      )}
    </>
  );
}

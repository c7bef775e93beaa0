import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { hasExpired } from '../../domain/bulletin';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import Notice from '../ui/Notice';
import SpecialWarning from './SpecialWarning';

/** The expiry, special warning and amendment of `bulletin`, where they apply. */
export default function BulletinNotices({ bulletin, showsExpiry = true }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { nowMs, formatDayTime } = useRelativeTime();
  const specialWarning = localizeField(bulletin, 'special_warning');
  const isExpired = hasExpired(bulletin, nowMs);
  return (
    <>
      {showsExpiry && isExpired && (
        <Notice
          variant="warning"
          icon={faTriangleExclamation}
          title={t('bulletin.expired.title')}
          message={t('bulletin.expired.message', { time: formatDayTime(bulletin.valid_until) })}
        />
      )}
      {Boolean(specialWarning) && (
        <SpecialWarning
          title={t(isExpired ? 'bulletin.expiredSpecialWarning' : 'bulletin.specialWarning')}
          message={specialWarning}
        />
      )}
      {bulletin.amended_at !== null && (
        <Notice
          icon={faPenToSquare}
          title={t('bulletin.amended', { time: formatDayTime(bulletin.amended_at) })}
          message={localizeField(bulletin, 'amendment')}
        />
      )}
    </>
  );
}

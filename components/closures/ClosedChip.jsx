import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isRouteClosed } from '../../domain/closures';
import useClosures from '../../hooks/useClosures';
import { selectToday } from '../../store/calendar';
import Chip from '../ui/Chip';

/** Renders nothing unless `route` is closed today. */
export default function ClosedChip({ route }) {
  const { t } = useTranslation();
  const isClosed = isRouteClosed(useClosures(), route, useSelector(selectToday));
  return isClosed && <Chip variant="dark" icon={faBan} label={t('closures.closed')} />;
}

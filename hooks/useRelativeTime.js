import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createRelativeTimeFormatters } from '../domain/relativeTime';
import { selectToday } from '../store/calendar';
import { selectNowMs } from '../store/device';
import { selectTimeZone } from '../store/resources/selectors';
import useFormat from './useFormat';

/** Returns `nowMs`, `today` and the formatters that depend on them. Renders again every minute. */
export default function useRelativeTime() {
  const { t } = useTranslation();
  const formatters = useFormat();
  const nowMs = useSelector(selectNowMs);
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);
  return {
    nowMs,
    today,
    ...createRelativeTimeFormatters({ t, formatters, nowMs, today, timeZone }),
  };
}

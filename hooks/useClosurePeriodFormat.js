import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isClosureActive } from '../domain/closures';
import { selectToday } from '../store/calendar';
import useFormat from './useFormat';

/** Returns a function that states a closure's dates relative to today. */
export default function useClosurePeriodFormat() {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const today = useSelector(selectToday);

  return (closure) => {
    const status = isClosureActive(closure, today) ? 'active' : 'upcoming';
    return t(`closures.${status}.${closure.ends_on ? 'withEnd' : 'withoutEnd'}`, {
      start: formatCalendarDate(closure.starts_on, 'monthDay'),
      end: closure.ends_on && formatCalendarDate(closure.ends_on, 'monthDay'),
    });
  };
}

import { useTranslation } from 'react-i18next';

import { isClosureActive } from '../domain/closures';
import useRelativeTime from './useRelativeTime';

/** Returns a function that states a closure's dates relative to today. */
export default function useClosurePeriodFormat() {
  const { t } = useTranslation();
  const { today, formatAbsoluteDate } = useRelativeTime();

  return (closure) => {
    const status = isClosureActive(closure, today) ? 'active' : 'upcoming';
    return t(`closures.${status}.${closure.ends_on ? 'withEnd' : 'withoutEnd'}`, {
      start: formatAbsoluteDate(closure.starts_on, 'monthDay'),
      end: closure.ends_on && formatAbsoluteDate(closure.ends_on, 'monthDay'),
    });
  };
}

import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getCalendarDate } from '../domain/time';
import { selectNowMs } from './device';
import { selectTimeZone } from './resources/selectors';

/** Today's calendar date in the range's time zone. */
export const selectToday = createSelector([selectNowMs, selectTimeZone], getCalendarDate, {
  // The default cache would keep an entry for every minute.
  memoize: lruMemoize,
});

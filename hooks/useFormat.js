import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { formatCoordinates } from '../domain/coordinates';
import { getLocalizedField } from '../domain/language';
import { createTimeFormatters } from '../domain/timeFormat';
import { createUnitFormatters } from '../domain/units';
import { selectTimeZone } from '../store/resources/selectors';
import { selectLanguage, selectUnits } from '../store/settings';

const selectFormatters = createSelector(
  [selectLanguage, selectUnits, selectTimeZone],
  (language, units, timeZone) => ({
    ...createTimeFormatters(language, timeZone),
    ...createUnitFormatters(language, units),
    formatCoordinates: (point) => formatCoordinates(point, language),
    localizeField: (record, fieldName) => getLocalizedField(record, fieldName, language),
  }),
);

/** Returns formatters for the user's language and units and the range's time zone. */
export default function useFormat() {
  return useSelector(selectFormatters);
}

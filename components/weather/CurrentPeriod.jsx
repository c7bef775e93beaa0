import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TILE_COLORS } from '../../assets/styles/tokens';
import { getCalendarDate } from '../../domain/time';
import useFormat from '../../hooks/useFormat';
import { selectToday } from '../../store/calendar';
import { selectTimeZone } from '../../store/resources/selectors';
import IllustratedHero from '../conditions/IllustratedHero';
import StatTiles from '../ui/StatTiles';
import { getSkyIllustration } from './skyGraphics';
import { getPeriodName, getPrecipitationStats, getTemperatureLabel } from './weatherText';

export default function CurrentPeriod({ forecast, period }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { formatCalendarDate, formatTemperature, formatTime, localizeField } = formatters;
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);

  const name = getPeriodName(t, formatCalendarDate, period, today);
  const sunStats = [
    { label: t('weather.sunrise'), instant: forecast.sunrise_at },
    { label: t('weather.sunset'), instant: forecast.sunset_at },
  ]
    .filter(({ instant }) => instant !== null && getCalendarDate(instant, timeZone) >= today)
    .map(({ label, instant }) => ({ label, value: formatTime(instant) }));
  const stats = [...getPrecipitationStats(t, formatters, period), ...sunStats];

  return (
    <>
      <IllustratedHero
        color={TILE_COLORS.weather}
        illustration={getSkyIllustration(period)}
        label={`${name} · ${getTemperatureLabel(t, period)}`}
        figure={formatTemperature(period.temp_c)}
        text={localizeField(period, 'text')}
      />
      {stats.length > 0 && <StatTiles stats={stats} />}
    </>
  );
}

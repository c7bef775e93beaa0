import { faRulerVertical } from '@fortawesome/free-solid-svg-icons/faRulerVertical';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasExpired } from '../../domain/bulletin';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import useResourceData from '../../hooks/useResourceData';
import useResourceSummary from '../../hooks/useResourceSummary';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import { describeRidgeWind } from '../weather/weatherText';

/** Summaries of the alpine forecast and the snow report, each a link to its screen. */
export default function PublicationLinks() {
  return (
    <ListCard>
      <AlpineForecastRow />
      <SnowReportRow />
    </ListCard>
  );
}

function AlpineForecastRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSpeed, localizeField } = useFormat();
  const { nowMs, formatDayTime } = useRelativeTime();

  const summary = useResourceSummary('alpineForecast', ({ forecast }) => {
    if (!forecast) return t('weather.alpine.none');
    if (hasExpired(forecast, nowMs)) {
      return t('weather.alpine.expiredSummary', { time: formatDayTime(forecast.valid_until) });
    }
    const wind = describeRidgeWind(t, formatSpeed, forecast);
    return [
      localizeField(forecast, 'summary'),
      wind && t('weather.alpine.ridgeWindSummary', { wind }),
    ]
      .filter(Boolean)
      .join(' · ');
  });

  return (
    <ListRow
      icon={faWind}
      title={t('weather.tabs.alpine')}
      subtitle={summary}
      onPress={() => navigation.navigate('Weather', { tab: 'alpine' })}
    />
  );
}

function SnowReportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDepth } = useFormat();
  const { today, formatAbsoluteDate, formatDateAge } = useRelativeTime();
  const report = useResourceData('snowReport')?.report;
  // An earlier day's snowfall is not new snow.
  const hasNewSnow = report?.date === today && report.new24_cm > 0;

  const summary = useResourceSummary('snowReport', () => {
    if (!report) return t('snowReport.none');
    const date = formatAbsoluteDate(report.date);
    if (report.date < today) return `${date} · ${formatDateAge(report.date)}`;
    return [
      hasNewSnow ? t('snowReport.summary', { date }) : date,
      report.base_cm !== null &&
        t('snowReport.baseSummary', { depth: formatDepth(report.base_cm) }),
    ]
      .filter(Boolean)
      .join(' · ');
  });

  return (
    <ListRow
      icon={faRulerVertical}
      title={
        hasNewSnow
          ? t('snowReport.newSnow', { depth: formatDepth(report.new24_cm) })
          : t('snowReport.title')
      }
      subtitle={summary}
      onPress={() => navigation.navigate('SnowReport')}
    />
  );
}

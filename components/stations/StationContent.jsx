import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faRulerVertical } from '@fortawesome/free-solid-svg-icons/faRulerVertical';
import { faTemperatureHalf } from '@fortawesome/free-solid-svg-icons/faTemperatureHalf';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { buildHistory, isObservationStale } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import { selectHasPremiumAccess } from '../../store/entitlement';
import Footnote from '../conditions/Footnote';
import StaleNotice from '../conditions/StaleNotice';
import LockedCard from '../subscription/LockedCard';
import MessageState from '../ui/MessageState';
import SectionTitle from '../ui/SectionTitle';
import StatTiles from '../ui/StatTiles';
import { CHARTS } from './chartDefinitions';
import StationChart from './StationChart';
import { describeGaps, getReadingStats } from './stationText';

/** @param {{ station: import('../../services/api/schema').SchemaStation }} props */
export default function StationContent({ station }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { nowMs, formatTimeAndAge } = useRelativeTime();
  const hasPremiumAccess = useSelector(selectHasPremiumAccess);
  const reading = station.readings.at(-1);
  if (!reading) {
    return (
      <MessageState
        icon={faTemperatureHalf}
        title={t('stations.noReadings.title')}
        message={t('stations.noReadings.message')}
      />
    );
  }

  return (
    <>
      {isObservationStale(reading.time, nowMs) && (
        <StaleNotice
          title={t('stations.lastReading', { age: formatters.formatAge(reading.time, nowMs) })}
          message={t('stations.staleMessage')}
        />
      )}
      <SectionTitle title={t('stations.latest')} detail={formatTimeAndAge(reading.time)} />
      <StatTiles stats={getReadingStats(t, formatters, reading)} />
      {hasPremiumAccess ? (
        <StationHistory history={buildHistory(station.readings, 'time', nowMs)} />
      ) : (
        <LockedCard
          features={[
            { icon: faTemperatureHalf, label: t('stations.locked.temperature') },
            { icon: faWind, label: t('stations.locked.wind') },
            { icon: faRulerVertical, label: t('stations.locked.snow') },
          ]}
          actionTitle={t('stations.locked.action')}
        />
      )}
    </>
  );
}

function StationHistory({ history }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  if (history.records.length === 0) {
    return (
      <MessageState
        icon={faChartLine}
        title={t('stations.noHistory.title')}
        message={t('stations.noHistory.message')}
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('stations.history')} detail={describeGaps(t, formatTime, history)} />
      {CHARTS.map((chart) => (
        <StationChart key={chart.name} chart={chart} stationHistory={history} />
      ))}
      <Footnote>{t('stations.historyHint')}</Footnote>
    </>
  );
}

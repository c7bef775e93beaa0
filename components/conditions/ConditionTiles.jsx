import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import { getRemainingPeriods, hasWarningExpired, isForecastStale } from '../../domain/forecast';
import { isObservationStale } from '../../domain/history';
import { getDayOffset } from '../../domain/relativeTime';
import { getEpochMs } from '../../domain/time';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import useResourceSummary from '../../hooks/useResourceSummary';
import { describeWind } from '../stations/stationText';
import IllustratedTile from './IllustratedTile';

const RECENT_REPORT_DAY_COUNT = 7;

/** The four tiles of the Conditions screen. A stale value gives way to its age. */
export default function ConditionTiles() {
  return (
    <View style={styles.grid}>
      <WeatherTile />
      <WebcamsTile />
      <StationsTile />
      <ReportsTile />
    </View>
  );
}

function WeatherTile() {
  const { t } = useTranslation();
  const { formatAge, formatTemperature, localizeField } = useFormat();
  const { nowMs } = useRelativeTime();
  const summary = useResourceSummary('publicForecast', ({ forecast }) => {
    const [period] = getRemainingPeriods(forecast, nowMs);
    if (!period) return t('weather.empty.title');
    if (isForecastStale(forecast, nowMs)) {
      return t('weather.issued', { time: formatAge(forecast.issued_at, nowMs) });
    }
    const warning = forecast.warnings.find((item) => !hasWarningExpired(item, nowMs));
    return [
      period.temp_c !== null && formatTemperature(period.temp_c),
      warning ? localizeField(warning, 'title') : localizeField(period, 'summary'),
    ]
      .filter(Boolean)
      .join(' · ');
  });
  return (
    <IllustratedTile
      topic="weather"
      title={t('weather.title')}
      summary={summary}
      screenName="Weather"
    />
  );
}

function WebcamsTile() {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { nowMs } = useRelativeTime();
  const summary = useResourceSummary('webcams', ({ webcams }) => {
    if (webcams.length === 0) return t('webcams.empty.title');
    const latestImages = webcams.flatMap(({ images }) => images.slice(-1));
    if (latestImages.length === 0) return t('webcams.noImage');
    const latestMs = Math.max(...latestImages.map((image) => getEpochMs(image.taken_at)));
    return `${t('webcams.count', { count: webcams.length })} · ${formatAge(latestMs, nowMs)}`;
  });
  return (
    <IllustratedTile
      topic="webcams"
      title={t('webcams.title')}
      summary={summary}
      screenName="Webcams"
    />
  );
}

function StationsTile() {
  const { t } = useTranslation();
  const { formatAge, formatSpeed, formatTemperature } = useFormat();
  const { nowMs } = useRelativeTime();
  const summary = useResourceSummary('stations', ({ stations }) => {
    if (stations.length === 0) return t('stations.empty.title');
    const latestReadings = stations.flatMap(({ readings }) => readings.slice(-1));
    if (latestReadings.length === 0) return t('stations.noReadings.title');
    // The API lists the highest station first.
    const reading = latestReadings.find(
      ({ time, temp_c: temperature }) => temperature !== null && !isObservationStale(time, nowMs),
    );
    if (reading) {
      return [formatTemperature(reading.temp_c), describeWind(t, formatSpeed, reading)]
        .filter(Boolean)
        .join(' · ');
    }
    const latestMs = Math.max(...latestReadings.map(({ time }) => getEpochMs(time)));
    return t('stations.lastReading', { age: formatAge(latestMs, nowMs) });
  });
  return (
    <IllustratedTile
      topic="stations"
      title={t('stations.shortTitle')}
      summary={summary}
      screenName="Stations"
    />
  );
}

function ReportsTile() {
  const { t } = useTranslation();
  const { today } = useRelativeTime();
  const summary = useResourceSummary('reports', ({ reports }) => {
    const count = reports.filter(
      (report) => getDayOffset(report.observed_on, today) > -RECENT_REPORT_DAY_COUNT,
    ).length;
    return count > 0 ? t('reports.recent', { count }) : t('reports.noneRecent');
  });
  return (
    <IllustratedTile
      topic="reports"
      title={t('reports.shortTitle')}
      summary={summary}
      screenName="Reports"
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});

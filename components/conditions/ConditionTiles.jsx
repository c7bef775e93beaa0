import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import { getRemainingPeriods, hasWarningExpired, isForecastStale } from '../../domain/forecast';
import { isObservationStale } from '../../domain/history';
import { capitalizeText, getDayOffset } from '../../domain/relativeTime';
import { getEpochMs } from '../../domain/time';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import useResourceData from '../../hooks/useResourceData';
import useResourceSummary from '../../hooks/useResourceSummary';
import { describeWind } from '../stations/stationText';
import { getTemperatureLabel } from '../weather/weatherText';
import IllustratedTile from './IllustratedTile';

const RECENT_REPORT_DAY_COUNT = 7;

function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}

function hasCurrentTemperature(reading, nowMs) {
  return Boolean(reading) && reading.temp_c !== null && !isObservationStale(reading.time, nowMs);
}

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
    const temperature = `${getTemperatureLabel(t, period)} ${formatTemperature(period.temp_c)}`;
    return joinLines(period.temp_c !== null && temperature, localizeField(period, 'summary'));
  });
  const warnings = useResourceData('publicForecast')?.forecast?.warnings ?? [];
  const hasWarning = warnings.some((warning) => !hasWarningExpired(warning, nowMs));
  return (
    <IllustratedTile
      topic="weather"
      title={t('weather.title')}
      summary={summary}
      warning={hasWarning && t('weather.warning')}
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
    return joinLines(
      t('webcams.count', { count: webcams.length }),
      capitalizeText(formatAge(latestMs, nowMs)),
    );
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
  const { formatAge, formatElevation, formatSpeed, formatTemperature } = useFormat();
  const { nowMs } = useRelativeTime();
  const summary = useResourceSummary('stations', ({ stations }) => {
    if (stations.length === 0) return t('stations.empty.title');
    const latestReadings = stations.flatMap(({ readings }) => readings.slice(-1));
    if (latestReadings.length === 0) return t('stations.noReadings.title');
    // The API lists the highest station first.
    const station = stations.find(({ readings }) => hasCurrentTemperature(readings.at(-1), nowMs));
    if (station) {
      const reading = station.readings.at(-1);
      const temperature = t('stations.temperatureAt', {
        temperature: formatTemperature(reading.temp_c),
        elevation: formatElevation(station.elevation_m),
      });
      return joinLines(temperature, describeWind(t, formatSpeed, reading));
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
  const { today, formatDateAge } = useRelativeTime();
  const summary = useResourceSummary('reports', ({ reports }) => {
    const recentReports = reports.filter(
      (report) => getDayOffset(report.observed_on, today) > -RECENT_REPORT_DAY_COUNT,
    );
    if (recentReports.length === 0) return t('reports.noneRecent');
    const latestDate = recentReports
      .map((report) => report.observed_on)
      .sort()
      .at(-1);
    return joinLines(
      t('reports.recent', { count: recentReports.length }),
      t('reports.latest', { age: formatDateAge(latestDate) }),
    );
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

import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import { isObservationStale } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import useIsLargeText from '../../hooks/useIsLargeText';
import useRelativeTime from '../../hooks/useRelativeTime';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import { getReadingStats } from './stationText';

/** @param {{ station: import('../../services/api/schema').SchemaStation }} props */
export default function StationSummary({ station }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { nowMs, formatTimeAndAge } = useRelativeTime();
  const isLargeText = useIsLargeText();
  const reading = station.readings.at(-1);
  const isStale = Boolean(reading) && isObservationStale(reading.time, nowMs);

  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="heading">{station.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {reading ? formatTimeAndAge(reading.time) : t('stations.noReadings.title')}
          </AppText>
        </View>
        <Chip
          variant="accent"
          icon={faMountain}
          label={formatters.formatElevation(station.elevation_m)}
        />
      </View>
      {isStale && <Chip variant="dark" icon={faClockRotateLeft} label={t('stations.notCurrent')} />}
      {reading && (
        <View style={[styles.stats, !isLargeText && styles.statsInRow]}>
          {getReadingStats(t, formatters, reading).map(({ label, value }) => (
            <View key={label} style={!isLargeText && styles.statInRow}>
              <AppText variant="title" color={isStale ? 'textSecondary' : 'text'}>
                {value}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  titles: { flexShrink: 1 },
  stats: { paddingTop: 10, borderTopWidth: 1, borderTopColor: COLORS.border, gap: 4 },
  statsInRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  statInRow: { minWidth: '30%' },
});

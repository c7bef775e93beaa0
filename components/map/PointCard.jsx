import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SLOPE_CLASSES } from '../../assets/styles/tokens';
import { findAtesClass } from '../../domain/mapQueries';
import useAndroidBackButton from '../../hooks/useAndroidBackButton';
import useFormat from '../../hooks/useFormat';
import useMapChannel from '../../hooks/useMapChannel';
import useResourceData from '../../hooks/useResourceData';
import AtesSymbol from '../routes/AtesSymbol';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import { ColorSwatch } from './legends';
import MapCard from './MapCard';

const PENDING_VALUE = '…';
const UNKNOWN_SAMPLE = { elevationMeters: null, slopeMinDegrees: null };

/** Returns the page's `{ elevationMeters, slopeMinDegrees }` at `point`, or null until it answers. */
function useTerrainSample(point) {
  const channel = useMapChannel();
  const [result, setResult] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    channel
      ?.sendRequest('sampleTerrain', { point })
      .catch(() => UNKNOWN_SAMPLE)
      .then((sample) => {
        if (isCurrent) setResult({ point, sample });
      });
    return () => {
      isCurrent = false;
    };
  }, [channel, point]);
  return result?.point === point ? result.sample : null;
}

function formatSlopeClass(t, minDegrees) {
  if (minDegrees === null) return t('map.noData');
  const nextClass = SLOPE_CLASSES.find((slopeClass) => slopeClass.minDegrees > minDegrees);
  if (!nextClass) return t('map.slope.atLeast', { min: minDegrees });
  const limits = { min: minDegrees, max: nextClass.minDegrees };
  return t(minDegrees === 0 ? 'map.slope.under' : 'map.slope.between', limits);
}

function PointValue({ label, symbol, value }) {
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {symbol}
        <AppText variant="heading">{value}</AppText>
      </View>
    </View>
  );
}

/** The coordinates, elevation, slope class and ATES class under a long press. */
export default function PointCard({ point, onClose }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatElevation } = useFormat();
  const sample = useTerrainSample(point);
  const ates = useResourceData('ates');
  const rating = useMemo(() => ates && findAtesClass(point, ates.zones), [ates, point]);
  const slopeClass = SLOPE_CLASSES.find(({ minDegrees }) => minDegrees === sample?.slopeMinDegrees);
  const missingRatingKey = ates ? 'map.point.notRated' : 'map.noData';

  useAndroidBackButton(onClose);

  return (
    <MapCard contentStyle={styles.content}>
      <View style={styles.header}>
        <AppText selectable variant="bodyBold" style={styles.coordinates}>
          {formatCoordinates(point)}
        </AppText>
        <IconButton icon={faXmark} label={t('common.close')} onPress={onClose} />
      </View>
      <View style={styles.values}>
        <PointValue
          label={t('map.point.elevation')}
          value={sample ? formatElevation(sample.elevationMeters) : PENDING_VALUE}
        />
        <PointValue
          label={t('map.slope.name')}
          symbol={slopeClass && <ColorSwatch color={slopeClass.color} />}
          value={sample ? formatSlopeClass(t, sample.slopeMinDegrees) : PENDING_VALUE}
        />
        <PointValue
          label={t('map.ates.name')}
          symbol={rating && <AtesSymbol rating={rating} />}
          value={t(rating ? `terms.ates.${rating}` : missingRatingKey)}
        />
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingRight: 0, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  coordinates: { flex: 1 },
  values: {
    paddingRight: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 10,
    rowGap: 6,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAP_COLORS, SLOPE_CLASSES } from '../../assets/styles/tokens';
import { ATES_CLASSES } from '../../domain/routeTerrain';
import AtesSymbol from '../routes/AtesSymbol';
import AppText from '../ui/AppText';
import { MAX_MAP_FONT_SCALE } from './MapPill';

export function ColorSwatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

function LegendItem({ symbol, label }) {
  return (
    <View style={styles.item}>
      {symbol}
      <AppText variant="captionBold" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE} style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

export function AtesLegend() {
  const { t } = useTranslation();
  return (
    <View style={styles.items}>
      {ATES_CLASSES.map((rating) => (
        <LegendItem
          key={rating}
          symbol={<AtesSymbol rating={rating} size={9} />}
          label={t(`terms.ates.${rating}`)}
        />
      ))}
    </View>
  );
}

export function CompactSlopeLegend() {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.slope.legendLabel')} style={styles.items}>
      {SLOPE_CLASSES.map(({ minDegrees, color }) => (
        <LegendItem
          key={minDegrees}
          symbol={<ColorSwatch color={color} />}
          label={`${minDegrees}°+`}
        />
      ))}
    </View>
  );
}

export function SlopeLegend() {
  const { t } = useTranslation();
  const steps = [
    ...SLOPE_CLASSES.map(({ minDegrees, color }) => ({ color, label: `${minDegrees}°+` })),
    { color: MAP_COLORS.slopeNoData, label: t('map.noData') },
  ];
  return (
    <View accessible role="img" aria-label={t('map.slope.legendLabel')} style={styles.steps}>
      {steps.map(({ color, label }) => (
        <View key={color} style={styles.step}>
          <View style={[styles.bar, { backgroundColor: color }]} />
          <AppText variant="captionBold">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { fontSize: 11.5 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  step: { flexGrow: 1, minWidth: 44, gap: 2 },
  bar: { height: 9, borderRadius: 3 },
});

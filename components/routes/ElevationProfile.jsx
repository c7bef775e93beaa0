import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, MAP_COLORS, SLOPE_CLASSES } from '../../assets/styles/tokens';
import { splitProfileBySlope } from '../../domain/routeTerrain';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

const CHART_HEIGHT = 92;
// Keeps the colour of the lowest section visible.
const BASE_HEIGHT = 10;

function getSlopeColor(slopeDegrees) {
  if (slopeDegrees === null) return MAP_COLORS.slopeNoData;
  const slopeClass = SLOPE_CLASSES.findLast(({ minDegrees }) => slopeDegrees >= minDegrees);
  return slopeClass?.color ?? COLORS.border;
}

export default function ElevationProfile({ profile }) {
  const { t } = useTranslation();
  const { formatElevation, formatDistance } = useFormat();
  const [chartWidth, handleLayout] = useLayoutWidth();

  const elevations = profile.map(([, elevation]) => elevation);
  const [minElevation, maxElevation] = [Math.min(...elevations), Math.max(...elevations)];
  const [lengthMeters] = profile.at(-1);
  const scaleX = scaleLinear([0, lengthMeters], [0, chartWidth]);
  const scaleY = scaleLinear([minElevation, maxElevation], [CHART_HEIGHT - BASE_HEIGHT, 9]);
  const getX = ([distance]) => scaleX(distance);
  const getY = ([, elevation]) => scaleY(elevation);

  return (
    <Card
      accessible
      role="img"
      aria-label={t('routes.profile.description', {
        start: formatElevation(elevations[0]),
        end: formatElevation(elevations.at(-1)),
        length: formatDistance(lengthMeters),
      })}
    >
      <View style={styles.chartRow}>
        <View style={styles.elevationAxis}>
          <AxisLabel text={formatElevation(maxElevation)} />
          <AxisLabel text={formatElevation(minElevation)} />
        </View>
        <View style={styles.chart} onLayout={handleLayout}>
          <Svg width={chartWidth} height={CHART_HEIGHT}>
            {splitProfileBySlope(profile, getSlopeColor).map(({ slopeClass, samples }, index) => (
              <Path key={index} d={area(getX, CHART_HEIGHT, getY)(samples)} fill={slopeClass} />
            ))}
            <Path d={line(getX, getY)(profile)} fill="none" stroke={COLORS.text} strokeWidth={2} />
          </Svg>
          <View style={styles.distanceAxis}>
            <AxisLabel text="0" />
            <AxisLabel text={formatDistance(lengthMeters)} />
          </View>
        </View>
      </View>
      <View style={styles.legend}>
        <AxisLabel text={t('routes.profile.slope')} />
        {SLOPE_CLASSES.map(({ minDegrees, color }) => (
          <LegendItem key={color} color={color} text={`${minDegrees}°+`} />
        ))}
        {profile.some(([, , slope]) => slope === null) && (
          <LegendItem color={MAP_COLORS.slopeNoData} text={t('routes.profile.noData')} />
        )}
      </View>
    </Card>
  );
}

function AxisLabel({ text }) {
  return (
    <AppText
      variant="captionBold"
      color="textSecondary"
      maxFontSizeMultiplier={1.5}
      style={styles.axisLabel}
    >
      {text}
    </AppText>
  );
}

function LegendItem({ color, text }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AxisLabel text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  chartRow: { flexDirection: 'row', gap: 10 },
  elevationAxis: { height: CHART_HEIGHT, justifyContent: 'space-between' },
  chart: { flex: 1, gap: 2 },
  distanceAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  axisLabel: { fontSize: 11 },
  legend: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

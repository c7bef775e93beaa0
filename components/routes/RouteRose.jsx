import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import AspectRose from '../bulletin/AspectRose';
import { describeCells } from '../bulletin/problemText';
import AppText from '../ui/AppText';

/** The cells of a route, of the slopes above it and of `problem` on one rose, with a legend. */
export default function RouteRose({ route, problem }) {
  const { t } = useTranslation();
  const problemCells = problem?.cells ?? [];
  const layers = [
    { name: t('routes.rose.problem'), cells: problemCells, style: styles.problemSwatch },
    { name: t('routes.rose.route'), cells: route.cells, style: styles.routeSwatch },
    { name: t('routes.rose.overhead'), cells: route.overhead_cells, style: styles.overheadSwatch },
  ].filter(({ cells }) => cells.length > 0);

  return (
    <View style={styles.figure}>
      <AspectRose
        cells={problemCells}
        outlinedCells={route.cells}
        dashedCells={route.overhead_cells}
        size={168}
        label={layers.map(({ name, cells }) => `${name}, ${describeCells(t, cells)}`).join(' ')}
      />
      <View aria-hidden style={styles.legend}>
        {layers.map(({ name, style }) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, style]} />
            <AppText variant="captionBold" style={styles.legendText}>
              {name}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="textSecondary">
          {t('bulletin.roseLegend')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
  },
  legend: { maxWidth: '100%', gap: 8 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  legendText: { flexShrink: 1 },
  swatch: { width: 16, height: 16, borderRadius: 4, borderColor: COLORS.text },
  problemSwatch: { backgroundColor: COLORS.accent },
  routeSwatch: { borderWidth: 2 },
  overheadSwatch: { borderWidth: 2, borderStyle: 'dashed' },
});

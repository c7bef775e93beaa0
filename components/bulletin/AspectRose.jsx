import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { COLORS, FONTS } from '../../assets/styles/tokens';
import { ALL_CELLS, ASPECT_LABELS, buildBoundaryPath, buildCellsPath } from './roseGeometry';

const LABEL_FONT_SIZE = 10.5;

/**
 * Fills `cells` on the aspect × band rose, and draws a solid boundary around `outlinedCells` and a
 * dashed one around `dashedCells`. `label` states the content for screen readers.
 */
export default function AspectRose({
  cells,
  outlinedCells = [],
  dashedCells = [],
  size = 144,
  label,
}) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="-70 -70 140 140">
        <G stroke={COLORS.surface} strokeWidth={1.5} strokeLinejoin="round">
          <Path d={buildCellsPath(ALL_CELLS)} fill={COLORS.surfaceMuted} />
          {cells.length > 0 && <Path d={buildCellsPath(cells)} fill={COLORS.accent} />}
        </G>
        <CellBoundary cells={dashedCells} dashArray="2.5 4.5" />
        <CellBoundary cells={outlinedCells} />
        {ASPECT_LABELS.map(({ aspect, x, y }) => (
          <Text
            key={aspect}
            x={x}
            y={y + LABEL_FONT_SIZE * 0.36}
            textAnchor="middle"
            fontFamily={FONTS.bold}
            fontSize={LABEL_FONT_SIZE}
            fill={COLORS.textSecondary}
          >
            {t(`terms.aspect.${aspect}`)}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

function CellBoundary({ cells, dashArray }) {
  if (cells.length === 0) return null;
  const path = buildBoundaryPath(cells);
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={path} stroke={COLORS.surface} strokeWidth={4.5} />
      <Path d={path} stroke={COLORS.text} strokeWidth={2.25} strokeDasharray={dashArray} />
    </G>
  );
}

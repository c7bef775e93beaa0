import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MISSING_VALUE } from '../../domain/units';
import AppText from '../ui/AppText';
import { getDangerColors } from './dangerColors';

const VIEW_BOX = '0 0 168 46';
const BASELINE_Y = 45;

// Each tree is [x, height].
const SHAPES = {
  alpine: { outline: 'M54 45 67 19l5 4L84 1l12 19 5-4 14 29Z', trees: [] },
  treeline: {
    outline: 'M52 1h65l10 21 4 1 11 22H27l12-25 4 1Z',
    trees: [
      [47, 11],
      [112, 9],
      [123, 13],
    ],
  },
  below: {
    outline: 'M25 1h119l23 44H1l12-25 4 1Z',
    trees: [
      [22, 16],
      [38, 25],
      [55, 18],
      [112, 17],
      [129, 26],
      [146, 17],
    ],
  },
};

function buildTreePath([x, height]) {
  const halfWidth = height * 0.34;
  const middleY = BASELINE_Y - height * 0.45;
  const points = [
    [x - halfWidth, BASELINE_Y],
    [x - halfWidth * 0.35, middleY],
    [x - halfWidth * 0.7, middleY],
    [x, BASELINE_Y - height],
    [x + halfWidth * 0.7, middleY],
    [x + halfWidth * 0.35, middleY],
    [x + halfWidth, BASELINE_Y],
  ];
  return `M${points.join(' ')}Z`;
}

/** One elevation band of the mountain graphic. It stretches to the height of its row. */
export default function MountainBand({ band, rating, isOnDark }) {
  const { fill, numeral, outline } = getDangerColors(rating, isOnDark);
  const shape = SHAPES[band];
  return (
    <View style={styles.band}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
          <Path
            testID={`mountain-band-${band}`}
            d={shape.outline}
            fill={fill}
            stroke={outline}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {shape.trees.map((tree) => (
            <Path key={tree[0]} d={buildTreePath(tree)} fill={numeral} fillOpacity={0.17} />
          ))}
        </Svg>
      </View>
      <AppText variant="title" style={[band === 'alpine' && styles.alpine, { color: numeral }]}>
        {rating ?? MISSING_VALUE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    width: '48%',
    maxWidth: 190,
    marginVertical: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The triangle's centroid is below the middle of its row.
  alpine: { marginTop: 10 },
});

import { Circle, Path } from 'react-native-svg';

import { COLORS } from '../../assets/styles/tokens';
import { buildLinePath } from './chartLayout';

const VARIANTS = {
  solid: { stroke: COLORS.accent, strokeWidth: 2.5 },
  dashed: { stroke: COLORS.iconMuted, strokeWidth: 1.5, strokeDasharray: '3 4' },
};

/** An SVG line through `points`, or a dot if there is only one. */
export default function SeriesLine({ points, variant, testID }) {
  const strokeProps = VARIANTS[variant];
  if (points.length === 1) {
    const [[x, y]] = points;
    return <Circle testID={testID} cx={x} cy={y} r={2} fill={strokeProps.stroke} />;
  }
  return (
    <Path
      testID={testID}
      d={buildLinePath(points)}
      fill="none"
      strokeLinecap="round"
      {...strokeProps}
    />
  );
}

import { Path } from 'react-native-svg';

import { COLORS } from '../../assets/styles/tokens';

// Points south, as for a wind from the north.
const ARROW_PATH = 'M0 7-5-6 0-3 5-6Z';

/** An SVG arrow at (`x`, `y`) that points downwind. `bearing` is where the wind comes from. */
export default function WindArrow({ x, y, bearing, testID }) {
  return (
    <Path
      testID={testID}
      d={ARROW_PATH}
      fill={COLORS.text}
      transform={`translate(${x} ${y}) rotate(${bearing})`}
    />
  );
}

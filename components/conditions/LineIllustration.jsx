import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ILLUSTRATION_HEIGHT, ILLUSTRATION_WIDTH } from '../../assets/illustrations';
import { COLORS } from '../../assets/styles/tokens';

const STROKE_WIDTH = 1.8;

/** A decorative drawing of assets/illustrations.js. Its stroke is the same at every `width`. */
export default function LineIllustration({ paths, width, color = 'textOnDark', style }) {
  const scale = width / ILLUSTRATION_WIDTH;
  return (
    <View aria-hidden style={style}>
      <Svg
        width={width}
        height={ILLUSTRATION_HEIGHT * scale}
        viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
      >
        <Path
          d={paths.join('')}
          fill="none"
          stroke={COLORS[color]}
          strokeOpacity={0.75}
          strokeWidth={STROKE_WIDTH / scale}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

import { View } from 'react-native';

import { ATES_COLORS, RADII } from '../../assets/styles/tokens';

const SHAPES = {
  simple: { borderRadius: RADII.full },
  challenging: { borderRadius: 1.5 },
  complex: { borderRadius: 1, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
};

export default function AtesSymbol({ rating, size = 10 }) {
  return (
    <View
      style={[SHAPES[rating], { width: size, height: size, backgroundColor: ATES_COLORS[rating] }]}
    />
  );
}

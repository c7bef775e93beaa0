import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../assets/styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of { value, label }. */
export default function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="bodyBold"
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: COLORS.surfaceMuted,
  },
  touchArea: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 8,
    borderRadius: RADII.card,
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: COLORS.surface, ...SHADOWS.card },
  label: { textAlign: 'center' },
});

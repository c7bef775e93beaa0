import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  neutral: { text: COLORS.text, background: COLORS.surfaceSubtle },
  accent: { text: COLORS.accentText, background: COLORS.accentBackground },
  dark: { text: COLORS.textOnDark, background: COLORS.surfaceDark },
  onPhoto: { text: COLORS.textOnDark, background: COLORS.photoLabel },
};

/** A static label. `colors` ({ text, background }) replaces the variant's colours. */
export default function Chip({ label, icon, leading, variant = 'neutral', colors, style }) {
  const { text, background } = colors ?? VARIANTS[variant];
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon ? <Icon icon={icon} size={12} color={text} /> : leading}
      <AppText variant="captionBold" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});

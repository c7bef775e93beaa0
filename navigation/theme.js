import { DefaultTheme } from '@react-navigation/native';

import { COLORS } from '../assets/styles/tokens';

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.accent, background: COLORS.background },
};

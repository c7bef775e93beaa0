// Design tokens. This module imports nothing, so the map page can bundle it too.

export const COLORS = {
  background: '#F3F5F7',
  surface: '#FFFFFF',
  surfaceSubtle: '#EDF0F3',
  surfaceMuted: '#E3E8ED',
  surfaceDark: '#12202E',
  surfaceDarkRaised: '#20344A',
  border: '#DDE3E9',
  borderOnDark: '#3A4B5C',
  backdrop: 'rgba(18, 32, 46, 0.35)',
  photoLabel: 'rgba(18, 32, 46, 0.78)',

  text: '#14212E',
  textSecondary: '#4C5B69',
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#A9BCCB',
  iconMuted: '#7A8896',

  accent: '#0B7290',
  accentText: '#095C74',
  accentBackground: '#E1F2F7',
  accentOnDark: '#8FE0F7',
  headerLine: '#2FA9CC',
};

export const TILE_COLORS = {
  weather: '#2C62A8',
  webcams: '#0B7290',
  stations: '#4A5F78',
  reports: '#6543B5',
};

// Green, yellow, orange and red are reserved for hazard.
export const DANGER_COLORS = {
  1: { fill: '#50B848', numeral: '#000000' },
  2: { fill: '#FFF200', numeral: '#000000' },
  3: { fill: '#F7941E', numeral: '#000000' },
  4: { fill: '#ED1C24', numeral: '#000000' },
  5: { fill: '#231F20', numeral: '#FFFFFF' },
  unrated: { fill: COLORS.surfaceMuted, numeral: COLORS.text },
};

export const ATES_COLORS = { simple: '#2E8B3D', challenging: '#1C5FC4', complex: '#111111' };

export const ROUTE_COLORS = {
  ascent: { line: '#5B34B8', text: '#4F2BA6', background: '#ECE6FA' },
  descent: { line: '#D11A6B', text: '#A81255', background: '#FCE4EE' },
};

export const SLOPE_CLASSES = [
  { minDegrees: 30, color: '#F2E50A' },
  { minDegrees: 35, color: '#F46F24' },
  { minDegrees: 40, color: '#DE055B' },
  { minDegrees: 45, color: '#8A4FB0' },
];

export const MAP_COLORS = {
  ground: '#FBFDFF',
  forest: '#E3ECE0',
  shadow: '#334D6E',
  contour: '#6B5B4A',
  water: '#BFE0F2',
  waterLine: '#5AA9D6',
  slopeNoData: '#9AA5B1',
  position: '#1677FF',
};

// Android cannot synthesize a weight for a custom font, so each weight is its own family.
export const FONTS = {
  display: 'BarlowCondensed_700Bold',
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.display, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 24 },
  reading: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12.5, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12.5, lineHeight: 18 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};

export const RADII = { hero: 28, card: 20, thumbnail: 13, full: 999 };

export const SPACING = { page: 16, gap: 12 };

// Skiers wear gloves.
export const MIN_TOUCH_SIZE = 48;

export const SHADOWS = {
  card: { boxShadow: '0 2px 6px rgba(18, 32, 46, 0.06)' },
  floating: { boxShadow: '0 4px 12px rgba(18, 32, 46, 0.22)' },
};

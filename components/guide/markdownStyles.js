import { StyleSheet } from 'react-native';

import { COLORS, FONTS, RADII, TEXT_STYLES } from '../../assets/styles/tokens';

const BODY_TEXT = { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 25, color: COLORS.text };
const MAJOR_HEADING = { ...TEXT_STYLES.title, marginTop: 10, marginBottom: -4 };
const MINOR_HEADING = { ...TEXT_STYLES.heading, marginTop: 4, marginBottom: -6 };
const CODE_BLOCK = {
  padding: 12,
  borderRadius: RADII.thumbnail,
  backgroundColor: COLORS.background,
};

/** Keys in snake case are the node types of react-native-markdown-display. */
export const markdownStyles = StyleSheet.create({
  body: { ...BODY_TEXT, gap: 14 },
  paragraph: {},
  heading1: MAJOR_HEADING,
  heading2: MAJOR_HEADING,
  heading3: MINOR_HEADING,
  heading4: MINOR_HEADING,
  heading5: MINOR_HEADING,
  heading6: MINOR_HEADING,
  strong: { fontFamily: FONTS.extraBold },
  // Manrope has no italic.
  em: { fontFamily: FONTS.bold },
  link: { color: COLORS.accentText, textDecorationLine: 'underline' },
  blockquote: {
    ...TEXT_STYLES.reading,
    padding: 16,
    gap: 8,
    borderRadius: RADII.card,
    backgroundColor: COLORS.accentBackground,
    color: COLORS.accentText,
    fontFamily: FONTS.bold,
  },
  hr: { height: 1, backgroundColor: COLORS.border },
  bullet_list: { gap: 8 },
  ordered_list: { gap: 8 },
  list_item: { flexDirection: 'row', gap: 6 },
  listMarker: { ...BODY_TEXT, minWidth: 18, color: COLORS.accent, fontFamily: FONTS.extraBold },
  listContent: { flex: 1, gap: 8 },
  code_inline: { backgroundColor: COLORS.surfaceSubtle },
  code_block: CODE_BLOCK,
  fence: CODE_BLOCK,
  tableContainer: { flexGrow: 1 },
  table: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.background,
  },
  thead: { backgroundColor: COLORS.surfaceDark },
  tr: { flexDirection: 'row', borderBottomWidth: 2, borderColor: COLORS.surface },
  th: { ...TEXT_STYLES.body, color: COLORS.textOnDark, fontFamily: FONTS.bold },
  td: TEXT_STYLES.body,
  cell: { flex: 3, paddingRight: 12, paddingVertical: 9 },
  firstCell: { flex: 2, paddingLeft: 12 },
});

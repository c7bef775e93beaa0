// Manrope draws "<-", "->", "--", " <3 ", "(c)" and "(>)" as one symbol, so "<-10" would lose its
// sign. React Native's renderer does not implement the font variant 'no-common-ligatures'.
const LIGATURE_START_PATTERN = /<(?=[-3])|-(?=[->])|\((?=[c>]\))/g;
const ZERO_WIDTH_NON_JOINER = '\u200C';

export function preventSymbolLigatures(text) {
  return text.replace(LIGATURE_START_PATTERN, `$&${ZERO_WIDTH_NON_JOINER}`);
}

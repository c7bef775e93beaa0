/** @typedef {{ text: string, isMatch: boolean }} Segment A word, or the text between two words. */

const TERM_PATTERN = /[a-z0-9]+(?:'[a-z0-9]+)*/g;
const WORD_PATTERN = /([\w\u00C0-\u036F\uFB00-\uFB06'’]+)/;
const MIN_PREFIX_LENGTH = 3;
const EXCERPT_LEADING_SEGMENT_COUNT = 8;
const EXCERPT_SEGMENT_COUNT = 39;
const ELLIPSIS = { text: '…', isMatch: false };

/** Returns `text` in lower case, without accents or ligatures, and with one apostrophe style. */
export function normalizeText(text) {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae');
}

/**
 * Returns one pattern for each term of `query`, longest first, to be tested on normalized text.
 * A term matches the start of a word. A short one, such as "à", matches a whole word unless it is
 * the last and may be incomplete.
 */
export function parseQuery(query) {
  const terms = normalizeText(query).match(TERM_PATTERN) ?? [];
  const isPrefix = (term) => term.length >= MIN_PREFIX_LENGTH || term === terms.at(-1);
  return [...terms]
    .sort((first, second) => second.length - first.length)
    .map((term) => new RegExp(isPrefix(term) ? `\\b${term}` : `\\b${term}\\b`));
}

/** @returns {Segment[]} */
export function markMatches(text, patterns) {
  return text.split(WORD_PATTERN).map((part) => {
    const normalizedPart = normalizeText(part);
    return { text: part, isMatch: patterns.some((pattern) => pattern.test(normalizedPart)) };
  });
}

/** @returns {Segment[]} The words around the longest term's first match, or else the first words. */
export function buildExcerpt(text, patterns) {
  const parts = text.split(WORD_PATTERN);
  const matchIndex = parts.findIndex((part) => patterns[0].test(normalizeText(part)));
  // Words have odd indexes, and the excerpt starts and ends with one.
  const startIndex = Math.max(1, matchIndex - EXCERPT_LEADING_SEGMENT_COUNT);
  const endIndex = startIndex + EXCERPT_SEGMENT_COUNT;
  return [
    ...(startIndex > 1 ? [ELLIPSIS] : []),
    ...markMatches(parts.slice(startIndex, endIndex).join(''), patterns),
    ...(endIndex < parts.length ? [ELLIPSIS] : []),
  ];
}

import en from '../locales/en.json';
import fr from '../locales/fr.json';

/** Returns a map from each dotted key to its text. */
function flattenMessages(node, path = []) {
  if (typeof node === 'string') return { [path.join('.')]: node };
  const children = Object.entries(node).map(([key, child]) =>
    flattenMessages(child, [...path, key]),
  );
  return Object.assign({}, ...children);
}

function listPlaceholders(messages) {
  return Object.entries(messages)
    .flatMap(([key, text]) => (text.match(/{{.+?}}/g) ?? []).map((name) => `${key} ${name}`))
    .sort();
}

const ENGLISH_MESSAGES = flattenMessages(en);
const FRENCH_MESSAGES = flattenMessages(fr);

const listMatches = (messages, pattern) =>
  Object.values(messages).filter((text) => pattern.test(text));

it('has the same keys in both languages', () => {
  expect(Object.keys(FRENCH_MESSAGES).sort()).toEqual(Object.keys(ENGLISH_MESSAGES).sort());
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(FRENCH_MESSAGES)).toEqual(listPlaceholders(ENGLISH_MESSAGES));
});

it('has a no-break space before each French colon', () => {
  expect(listMatches(FRENCH_MESSAGES, /[^\u00A0]:(\s|$)/)).toEqual([]);
});

it('uses typographic apostrophes', () => {
  expect([...listMatches(ENGLISH_MESSAGES, /'/), ...listMatches(FRENCH_MESSAGES, /'/)]).toEqual([]);
});

it.each([
  ['English', en.routes, /\bsafe|recommend/i],
  ['French', fr.routes, /sécuritaire|\bsûre?s?\b|recommand/i],
])('never calls a route safe or recommended in %s', (_language, messages, pattern) => {
  expect(listMatches(flattenMessages(messages), pattern)).toEqual([]);
});

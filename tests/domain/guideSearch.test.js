import { buildSearchIndex, searchPages } from '../../domain/guide';
import { extractPlainText } from '../../domain/markdown';
import { buildExcerpt, parseQuery } from '../../domain/textSearch';
import { buildGuidePage } from '../builders/guide';

function searchIds(pages, query) {
  const searchIndex = buildSearchIndex(pages.map(buildGuidePage), 'fr');
  return searchPages(searchIndex, parseQuery(query)).map(({ id }) => id);
}

function formatExcerpt(source, query) {
  return buildExcerpt(source, parseQuery(query))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

describe.each([
  ['crete', 'Crête'],
  ['coeur', 'Cœur'],
  ["l'est", 'l’Est'],
  ['l’est', "l'Est"],
  ['est', 'l’Est'],
  ['CRÊTE', 'cre\u0302tes'],
  ['fissure', '\uFB01ssure'],
  ['(corn', 'corniche'],
])('the query "%s"', (query, word) => {
  it(`finds "${word}"`, () => {
    expect(searchIds([{ body_fr: `Voir ${word}.` }], query)).toEqual(['access']);
  });

  it(`highlights "${word}"`, () => {
    expect(formatExcerpt(`Voir ${word}.`, query)).toBe(`Voir [${word}].`);
  });
});

it.each([
  ['the middle of a word', 'ouest', 'est'],
  ['a page with only one of two terms', 'Une plaque.', 'plaque vent'],
  ['a word that merely starts with a short term', 'Plaque avec vent', 'plaque à vent'],
  ['the address of an image', '![Refuge](/files/hut.webp)', 'webp'],
])('does not match %s', (_description, body, query) => {
  expect(searchIds([{ title_fr: 'Neige', body_fr: body }], query)).toEqual([]);
});

it('lists title matches first', () => {
  const pages = [
    { id: 'body', body_fr: 'Du vent' },
    { id: 'title', title_fr: 'Le vent' },
  ];

  expect(searchIds(pages, 'vent')).toEqual(['title', 'body']);
});

it('searches the other language of a page that is not translated', () => {
  expect(searchIds([{ body_fr: '', body_en: 'Wind' }], 'wind')).toEqual(['access']);
});

it('cuts an excerpt to 20 words around the match', () => {
  const text = Array.from({ length: 40 }, (_value, index) => index).join(' ');

  expect(formatExcerpt(text, '14')).toBe(
    '…10 11 12 13 [14] 15 16 17 18 19 20 21 22 23 24 25 26 27 28 29…',
  );
});

it('removes the Markdown syntax from an excerpt', () => {
  const markdown = '## Wind\n\n![A *hut*](/files/a.webp)\n\nOne **two**\n[three](a).\n\n- Four';

  expect(extractPlainText(markdown)).toBe('Wind · A hut · One two three. Four');
});

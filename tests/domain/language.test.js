import { getLocalizedField, getSupportedLanguage } from '../../domain/language';

it.each([
  ['fr', 'fr'],
  ['en', 'en'],
  ['de', 'en'],
  [null, 'en'],
])('device language %p selects %s', (deviceLanguageCode, expected) => {
  expect(getSupportedLanguage(deviceLanguageCode)).toBe(expected);
});

it.each(['', '  ', null])('shows the other language in place of %p', (blankValue) => {
  expect(getLocalizedField({ name_en: blankValue, name_fr: 'Crête' }, 'name', 'en')).toBe('Crête');
});

export const LANGUAGES = ['fr', 'en'];

export function getSupportedLanguage(deviceLanguageCode) {
  return deviceLanguageCode === 'fr' ? 'fr' : 'en';
}

export function getOtherLanguage(language) {
  return language === 'fr' ? 'en' : 'fr';
}

/** Returns `<fieldName>_<language>` of `record`, or the other language's field if it is blank. */
export function getLocalizedField(record, fieldName, language) {
  return (
    record[`${fieldName}_${language}`]?.trim() ||
    record[`${fieldName}_${getOtherLanguage(language)}`]?.trim() ||
    ''
  );
}

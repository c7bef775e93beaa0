export const LANGUAGES = ['fr', 'en'];

export function getSupportedLanguage(deviceLanguageCode) {
  return deviceLanguageCode === 'fr' ? 'fr' : 'en';
}

/** Returns `<fieldName>_<language>` of `record`, or the other language's field if it is blank. */
export function getLocalizedField(record, fieldName, language) {
  const fallbackLanguage = language === 'fr' ? 'en' : 'fr';
  return (
    record[`${fieldName}_${language}`]?.trim() ||
    record[`${fieldName}_${fallbackLanguage}`]?.trim() ||
    ''
  );
}

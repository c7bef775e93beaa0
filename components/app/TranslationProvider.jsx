// Hermes has no Intl.PluralRules. The polyfill must load before i18next.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import en from '../../locales/en.json';
import fr from '../../locales/fr.json';
import { selectLanguage } from '../../store/settings';

function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export default function TranslationProvider({ children }) {
  const language = useSelector(selectLanguage);
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

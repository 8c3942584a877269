import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

/** Completes synchronously, because the resources are bundled. */
export function initI18n(languageTag: string): void {
  void i18next.use(initReactI18next).init({
    lng: languageTag,
    fallbackLng: 'en',
    resources,
    ns: Object.keys(resources.en),
    defaultNS: 'common',
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
}

import * as ar from './locales/ar';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';

/** Settings lists the languages in this order. `app.config.ts` declares them to the system. */
export const resources = {
  en: { ...en },
  fr: { ...fr },
  es: { ...es },
  de: { ...de },
  ar: { ...ar },
};

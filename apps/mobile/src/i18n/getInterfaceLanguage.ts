import i18next from 'i18next';

import type { resources } from './resources';

type InterfaceLanguage = keyof typeof resources;

/** Returns the displayed language: `fr` for `fr-CA`, and `en` for one without a translation. */
export function getInterfaceLanguage(): InterfaceLanguage {
  return i18next.resolvedLanguage as InterfaceLanguage;
}

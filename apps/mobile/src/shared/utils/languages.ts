import type { Account } from '../services/api';

export type LanguageCode = Account['caption_language'];

/** Each language in its own name, so that its speakers find it in any interface language. */
const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  az: 'Azərbaycanca',
  id: 'Bahasa Indonesia',
  ms: 'Bahasa Melayu',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  et: 'Eesti',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  gl: 'Galego',
  it: 'Italiano',
  lv: 'Latviešu',
  lt: 'Lietuvių',
  hu: 'Magyar',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  sq: 'Shqip',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  fi: 'Suomi',
  sv: 'Svenska',
  tl: 'Tagalog',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  bg: 'Български',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ur: 'اردو',
  ar: 'العربية',
  fa: 'فارسی',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

/** The 44 caption languages, in display order. */
export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as LanguageCode[];

export function getLanguageName(code: string): string {
  return LANGUAGE_NAMES[code as LanguageCode] ?? code;
}

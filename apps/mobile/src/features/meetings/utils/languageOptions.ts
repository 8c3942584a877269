import { t } from 'i18next';

import type { Schemas } from '@/shared/services/api';
import { getLanguageName, LANGUAGE_CODES, type LanguageCode } from '@/shared/utils';

export type LanguageCoverage = Schemas['LanguageCoverage'];
export const LANGUAGE_FIELDS = ['caption_lang', 'spoken_lang', 'interpret_lang'] as const;
export type LanguageField = (typeof LANGUAGE_FIELDS)[number];

interface LanguageOption {
  value: LanguageCode;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

const INTERPRETATION_LANGUAGES: LanguageCoverage['interpretation_languages'] = [
  'en',
  'fr',
  'es',
  'de',
  'it',
  'pt',
  'nl',
  'pl',
  'ru',
  'zh-Hans',
];

const COVERAGE_KEYS = {
  caption_lang: 'caption_languages',
  spoken_lang: 'spoken_languages',
  interpret_lang: 'interpretation_languages',
} as const;

/** Lists the languages that the server covers, then the others, marked as unavailable. */
export function getLanguageOptions(
  field: LanguageField,
  coverage: LanguageCoverage | undefined,
): LanguageOption[] {
  const codes = field === 'interpret_lang' ? INTERPRETATION_LANGUAGES : LANGUAGE_CODES;
  const coveredCodes: LanguageCode[] = coverage?.[COVERAGE_KEYS[field]] ?? codes;
  const options = codes.map((value) => ({ value, label: getLanguageName(value) }));
  // An uncovered spoken language stays selectable: it stops the speaker being misrecognised.
  const unavailability =
    field === 'spoken_lang'
      ? { description: t('speech:languages.notRecognised') }
      : { description: t('speech:languages.unavailable'), isDisabled: true };
  return [
    ...options.filter(({ value }) => coveredCodes.includes(value)),
    ...options
      .filter(({ value }) => !coveredCodes.includes(value))
      .map((option) => ({ ...option, ...unavailability })),
  ];
}

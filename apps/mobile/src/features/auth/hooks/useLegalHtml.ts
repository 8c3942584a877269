import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TERMS_VERSION } from '@/shared/services/session/terms';
import { useTheme } from '@/theme';

import { renderLegalHtml } from '../utils/renderLegalHtml';

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export function useLegalHtml(name: LegalDocumentName): string {
  const { t, i18n } = useTranslation('legal');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return renderLegalHtml({
    title: t(`${name}.title`),
    sections: t(`${name}.sections`, { returnObjects: true }),
    footnote: t('version', { version: TERMS_VERSION }),
    language: i18n.resolvedLanguage ?? i18n.language,
    direction: i18n.dir(),
    colors,
    fontScale,
  });
}

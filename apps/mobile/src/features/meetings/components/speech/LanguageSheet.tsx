import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/shared/components';
import { useToast } from '@/shared/hooks';

import { useLanguageCoverage } from '../../hooks/useSpeech';
import { getLanguageOptions, type LanguageField } from '../../utils/languageOptions';
import type { RoomSheetProps } from '../Room';

export function LanguageSheet({
  field,
  session,
  snapshot,
  isOpen,
  onClose,
}: RoomSheetProps & { field: LanguageField }): ReactNode {
  const { t } = useTranslation('speech');
  const { showError } = useToast();
  const options = getLanguageOptions(field, useLanguageCoverage(session.context.address));
  const offOption = { value: '' as const, label: t('languages.originalAudio') };
  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`languages.${field}.title`)}
      description={t(`languages.${field}.description`)}
      options={field === 'interpret_lang' ? [offOption, ...options] : options}
      value={snapshot.self[field]}
      onSelect={(language) => session.updateSelf({ [field]: language }).catch(showError)}
    />
  );
}

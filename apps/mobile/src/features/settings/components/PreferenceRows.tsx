import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/shared/components';
import { useAccount, useToast } from '@/shared/hooks';
import { getLanguageName, LANGUAGE_CODES } from '@/shared/utils';
import { appearanceAtom, APPEARANCES } from '@/theme';

import { useAppLockSetting } from '../hooks/useAppLock';
import { useInterfaceLanguage } from '../hooks/useInterfaceLanguage';
import { useUpdateAccount } from '../hooks/useUpdateAccount';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((code) => ({
  value: code,
  label: getLanguageName(code),
}));

export function MeetingLanguageRows(): ReactNode {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  return (
    <>
      <ChoiceRow
        icon="language-outline"
        title={t('captionLanguage.title')}
        description={t('captionLanguage.description')}
        options={LANGUAGE_OPTIONS}
        value={account.caption_language}
        onSelect={(language) => updateAccount({ caption_language: language })}
      />
      <ChoiceRow
        icon="mic-outline"
        title={t('spokenLanguage.title')}
        description={t('spokenLanguage.description')}
        options={LANGUAGE_OPTIONS}
        value={account.spoken_language}
        onSelect={(language) => updateAccount({ spoken_language: language })}
      />
    </>
  );
}

export function InterfaceLanguageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { languages, language, selectLanguage } = useInterfaceLanguage();
  const options = [
    { value: null, label: t('interfaceLanguage.system') },
    ...languages.map((code) => ({ value: code, label: getLanguageName(code) })),
  ];
  return (
    <ChoiceRow
      icon="globe-outline"
      title={t('interfaceLanguage.title')}
      options={options}
      value={language}
      onSelect={selectLanguage}
    />
  );
}

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useAtom(appearanceAtom);
  const options = APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }));
  return (
    <ChoiceRow
      icon="contrast-outline"
      title={t('appearance.title')}
      options={options}
      value={appearance}
      onSelect={async (value) => setAppearance(value)}
    />
  );
}

export function AppLockRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { showError } = useToast();
  const { isEnabled, setEnabled } = useAppLockSetting();
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title={t('appLock.title')}
      value={isEnabled}
      onValueChange={(value) => void setEnabled(value).catch(showError)}
    />
  );
}

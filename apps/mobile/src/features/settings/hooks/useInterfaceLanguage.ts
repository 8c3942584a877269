import { getLocales, useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager } from 'react-native';

import { useConfirm, usePlatform } from '@/shared/hooks';
import { createPreferenceAtom } from '@/shared/state/createPreferenceAtom';

/** `null` follows the phone's language. */
const interfaceLanguageAtom = createPreferenceAtom<string | null>('interfaceLanguage', null);

interface InterfaceLanguageSetting {
  languages: string[];
  language: string | null;
  selectLanguage: (language: string | null) => Promise<void>;
}

function getRegisteredLanguages(): string[] {
  return Object.keys(i18next.store.data);
}

/** A language without a translation falls back to English, so it reads left to right. */
function getLayoutDirection(languageTag: string): 'ltr' | 'rtl' {
  const isRegistered = getRegisteredLanguages().includes(languageTag.replace(/-.*/, ''));
  return isRegistered ? i18next.dir(languageTag) : 'ltr';
}

/** Keeps i18next and the layout direction in line with the preference. Call it once, at the root. */
export function useAppliedLanguage(): void {
  const { layoutDirection } = usePlatform();
  const [systemLocale] = useLocales();
  const languageTag = useAtomValue(interfaceLanguageAtom) ?? systemLocale.languageTag;

  useEffect(() => {
    void i18next.changeLanguage(languageTag);
    layoutDirection.set(getLayoutDirection(languageTag));
  }, [languageTag, layoutDirection]);
}

export function useInterfaceLanguage(): InterfaceLanguageSetting {
  const { t } = useTranslation('settings');
  const { layoutDirection } = usePlatform();
  const confirm = useConfirm();
  const [language, setLanguage] = useAtom(interfaceLanguageAtom);

  async function selectLanguage(newLanguage: string | null): Promise<void> {
    const direction = getLayoutDirection(newLanguage ?? getLocales()[0].languageTag);
    if (direction === (I18nManager.isRTL ? 'rtl' : 'ltr')) return setLanguage(newLanguage);

    const isConfirmed = await confirm({
      title: t('interfaceLanguage.restartTitle'),
      message: t('interfaceLanguage.restartMessage'),
      confirmLabel: t('interfaceLanguage.restartConfirm'),
    });
    if (!isConfirmed) return;
    await setLanguage(newLanguage);
    layoutDirection.set(direction);
    await layoutDirection.restartApp();
  }

  return { languages: getRegisteredLanguages(), language, selectLanguage };
}

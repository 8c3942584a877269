import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useConfirm } from './useConfirm';

/** Returns a function that explains a denied permission and offers the system settings. */
export function useSettingsPrompt(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (title, message) => {
    if (await confirm({ title, message, confirmLabel: t('actions.openSettings') })) {
      await Linking.openSettings();
    }
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useConfirm';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks for confirmation before back navigation while `hasUnsavedInput` is true. `replace` and
 * `popTo` are not intercepted, so a form can use them after saving.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const isAllowed =
      !BACK_ACTION_TYPES.includes(action.type) ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (isAllowed) navigation.dispatch(action);
  });
}

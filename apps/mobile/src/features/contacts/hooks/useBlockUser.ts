import { useTranslation } from 'react-i18next';

import { useConfirm, useMessaging, useToast } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';

type Person = Pick<Profile, 'id' | 'displayName'>;

interface BlockActions {
  /** Asks for confirmation first. */
  blockUser: (person: Person) => Promise<void>;
  unblockUser: (person: Person) => Promise<void>;
}

/** Both actions report their result in a toast and never reject. */
export function useBlockUser(): BlockActions {
  const { t } = useTranslation('contacts');
  const { contacts } = useMessaging();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();

  const setBlocked = ({ id, displayName: name }: Person, isBlocked: boolean): Promise<void> =>
    contacts
      .setBlocked(id, isBlocked)
      .then(
        () => showToast(t(isBlocked ? 'block.blocked' : 'block.unblocked', { name })),
        showError,
      );

  return {
    blockUser: async (person) => {
      const isConfirmed = await confirm({
        title: t('block.title', { name: person.displayName }),
        message: t('block.message'),
        confirmLabel: t('block.action'),
        isDestructive: true,
      });
      if (isConfirmed) await setBlocked(person, true);
    },
    unblockUser: (person) => setBlocked(person, false),
  };
}

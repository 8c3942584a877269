import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountServices, usePlatform } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';
import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';
import { toProfile } from '@/shared/utils/toProfile';

import { extractEmailAddress } from '../utils/people';

const LOOKUP_BATCH_SIZE = 500;

/** Finds the accounts of the addresses in the phone's address book. */
export function usePhoneContacts(): UseMutationResult<Profile[] | 'denied', Error, void> {
  const { contacts } = usePlatform();
  const { api, userId } = useAccountServices();

  return useMutation({
    mutationFn: async () => {
      if (!(await contacts.requestPermission())) return 'denied';
      const entries = await contacts.listEmailAddresses();
      const emails = [...new Set(entries.flatMap((entry) => extractEmailAddress(entry) ?? []))];
      const profiles: Profile[] = [];
      for (const batch of splitIntoBatches(emails, LOOKUP_BATCH_SIZE)) {
        const users = await api.users.lookUpUsers(batch);
        profiles.push(...users.filter(({ id }) => id !== userId).map(toProfile));
      }
      return profiles.sort((first, second) => first.displayName.localeCompare(second.displayName));
    },
  });
}

import type { ContactsProvider } from '@/platform/contacts';

import { isPermissionGranted } from './permissions';

/** An address book with two seeded users and one address that has no account. */
export const contacts: ContactsProvider = {
  requestPermission: async () => isPermissionGranted('contacts'),
  listEmailAddresses: async () => [
    'Priya.Nair@agency.example',
    'kenji.sato@agency.example',
    'reception@dentist.example',
  ],
};

import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { ContactsProvider } from '../contacts';

export const contacts: ContactsProvider = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,

  async listEmailAddresses() {
    const entries = await Contact.getAllDetails([ContactField.EMAILS]);
    return entries.flatMap(({ emails }) => emails ?? []).flatMap(({ address }) => address ?? []);
  },
};

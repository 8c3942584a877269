import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ContactField: { EMAILS: 'emails' },
  Contact: {
    getAllDetails: async () => [
      { emails: [{ address: 'ana@example.org' }, { label: 'work' }] },
      { emails: null },
    ],
  },
  requestPermissionsAsync: async () => ({ granted: false }),
}));

describe('native contacts', () => {
  it('skips entries without an address', async () => {
    expect(await contacts.listEmailAddresses()).toEqual(['ana@example.org']);
  });

  it('reports a denied permission', async () => {
    expect(await contacts.requestPermission()).toBe(false);
  });
});

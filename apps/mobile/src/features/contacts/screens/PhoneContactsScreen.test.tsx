import { screen } from '@testing-library/react-native';

import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/pressButton';
import { PhoneContactsScreen } from './PhoneContactsScreen';

async function checkContacts(addresses: string[], isGranted = true) {
  const lookUpUsers = jest.fn().mockResolvedValue([]);
  await renderScreen(PhoneContactsScreen, {
    platform: {
      contacts: {
        requestPermission: async () => isGranted,
        listEmailAddresses: async () => addresses,
      },
    },
    services: { messaging: createMockMessaging(), api: { users: { lookUpUsers } } },
  });
  await pressButton('Check my contacts');
  await screen.findByText(isGranted ? 'No matches' : 'Contacts access is off');
  return lookUpUsers;
}

describe('PhoneContactsScreen', () => {
  it('sends each valid address once', async () => {
    const lookUpUsers = await checkContacts([' Ana@Example.org', 'ana@example.org', 'no address']);

    expect(lookUpUsers.mock.calls).toEqual([[['ana@example.org']]]);
  });

  it('sends at most 500 addresses a request', async () => {
    const lookUpUsers = await checkContacts(
      Array.from({ length: 501 }, (_, index) => `user${index}@example.org`),
    );

    expect(lookUpUsers.mock.calls.map(([emails]) => emails.length)).toEqual([500, 1]);
  });

  it('sends nothing without permission', async () => {
    const lookUpUsers = await checkContacts(['ana@example.org'], false);

    expect(lookUpUsers).not.toHaveBeenCalled();
  });
});

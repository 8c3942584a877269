import { screen, userEvent } from '@testing-library/react-native';

import { createTestGroup, createTestMember } from '../../../../testing/chatFactories';
import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/pressButton';
import { GroupInfoScreen } from './GroupInfoScreen';

async function renderGroupInfo({ isAdministrator = true } = {}) {
  const messaging = createMockMessaging({
    conversations: [createTestGroup({ isAdministrator })],
    members: [
      createTestMember(),
      createTestMember({
        id: 'user-elodie',
        displayName: 'Élodie Marchand',
        email: 'em@agency.example',
      }),
    ],
  });
  await renderScreen(GroupInfoScreen, {
    params: { conversationId: 'conversation-1' },
    services: { messaging },
  });
  return messaging.groups;
}

describe('GroupInfoScreen', () => {
  it('offers no administration to an ordinary member', async () => {
    await renderGroupInfo({ isAdministrator: false });

    await pressButton(/Kenji Sato/);

    expect(
      screen.queryByRole('button', { name: /Rename|Add members|Remove|administrator/ }),
    ).toBeNull();
  });

  it('promotes a member', async () => {
    const groups = await renderGroupInfo();

    await pressButton(/Kenji Sato/);
    await pressButton('Make administrator');

    expect(groups.setAdministrator).toHaveBeenCalledWith('conversation-1', 'user-kenji', true);
  });

  it('keeps a member whose removal is cancelled', async () => {
    const groups = await renderGroupInfo();

    await pressButton(/Kenji Sato/);
    await pressButton('Remove from group');
    await pressButton('Cancel');

    expect(groups.removeMember).not.toHaveBeenCalled();
  });

  it('reports a failure to leave', async () => {
    const groups = await renderGroupInfo();
    groups.leaveGroup.mockRejectedValue({ code: 'network_error' });

    await pressButton('Leave group');
    await pressButton('Leave');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });

  it('finds a member without accents', async () => {
    await renderGroupInfo();

    await pressButton('Search members');
    await userEvent.paste(screen.getByLabelText('Search members'), 'elodie');

    expect(screen.getByText('Élodie Marchand')).toBeOnTheScreen();
    expect(screen.queryByText('Kenji Sato')).toBeNull();
  });
});

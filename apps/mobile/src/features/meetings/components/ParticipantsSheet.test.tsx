import { screen, waitFor } from '@testing-library/react-native';

import type { Participant } from '@/shared/services/meetings';

import { createTestParticipant } from '../../../../testing/meetings';
import { pressButton } from '../../../../testing/pressButton';
import { renderMeetingRoom } from '../../../../testing/renderMeetingRoom';

const MEMBER = createTestParticipant({
  id: 'member',
  user_id: 'user-2',
  display_name: 'Priya Nair',
});

function createGuest(letter: string, state: Participant['state'] = 'admitted') {
  return createTestParticipant({
    id: letter,
    kind: 'guest',
    user_id: null,
    display_name: `Guest ${letter}`,
    state,
  });
}

function getActionPath(participantId: string) {
  return `/meetings/meeting-1/participants/${participantId}/actions`;
}

describe('a member who is not the host', () => {
  async function openOptions(name: string) {
    const meeting = { host_id: 'user-2' };
    const room = await renderMeetingRoom({ meeting, roster: [MEMBER, createGuest('A')] });
    await pressButton('Participants');
    await pressButton(`Options for ${name}`);
    return room;
  }

  it.each([
    ['Priya Nair', 'Report', { userId: 'user-2', displayName: 'Priya Nair' }],
    ['Guest A', 'ReportGuest', { meetingId: 'meeting-1', participantId: 'A', name: 'Guest A' }],
  ])('reports %s', async (name, expectedRoute, expectedParams) => {
    const { onNavigate } = await openOptions(name);

    await pressButton('Report');

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
  });

  it('blocks a member after confirming', async () => {
    const { messaging } = await openOptions('Priya Nair');

    await pressButton('Block');
    await pressButton('Block');

    expect(messaging.contacts.setBlocked).toHaveBeenCalledWith('user-2', true);
  });

  it('has none of the actions of the host', async () => {
    await openOptions('Priya Nair');

    expect(screen.queryByRole('button', { name: /Mute microphone|Make host|Remove/ })).toBeNull();
  });
});

describe('the host', () => {
  async function openHostControls(roster: Participant[]) {
    const room = await renderMeetingRoom({ roster });
    await pressButton('Host controls');
    return room;
  }

  it('denies a waiting guest', async () => {
    const { http } = await openHostControls([createGuest('A', 'awaiting_approval')]);

    await pressButton('Deny Guest A');

    expect(http.post).toHaveBeenCalledWith(getActionPath('A'), { action: 'deny' });
  });

  it('admits everyone who is waiting', async () => {
    const guests = ['A', 'B'].map((letter) => createGuest(letter, 'awaiting_approval'));
    const { http } = await openHostControls(guests);

    await pressButton('Admit all');

    await waitFor(() =>
      expect(http.post.mock.calls.slice(-2)).toEqual(
        guests.map(({ id }) => [getActionPath(id), { action: 'admit' }]),
      ),
    );
  });

  it('mutes one participant', async () => {
    const { http } = await openHostControls([MEMBER]);

    await pressButton('Options for Priya Nair');
    await pressButton('Mute microphone');

    expect(http.post).toHaveBeenCalledWith(getActionPath('member'), { action: 'mute' });
  });

  it('expands a long list', async () => {
    await openHostControls([...'ABCDEF'].map((letter) => createGuest(letter)));
    expect(screen.queryByText('Guest F')).toBeNull();

    await pressButton('Show everyone');

    expect(screen.getByText('Guest F')).toBeOnTheScreen();
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';

import {
  createTestContact,
  createTestConversation,
  createTestGroup,
  createTestMember,
  createTestMessage,
} from '../../../../testing/chatFactories';
import { pressButton } from '../../../../testing/pressButton';
import { renderConversation } from '../../../../testing/renderConversation';
import * as permissionsModule from '../utils/getMessagePermissions';

const keyChangeNotice = createTestMessage({
  content: { kind: 'system', notice: { type: 'keyChanged' } },
});

describe('ConversationScreen', () => {
  it.each([
    ['queued', 'Queued'],
    ['sent', 'Sent'],
    ['delivered', 'Delivered'],
    ['read', 'Read'],
    ['failed', 'Not sent'],
  ] as const)('labels the %s state', async (state, expectedLabel) => {
    await renderConversation({ messages: [createTestMessage({ isOwn: true, state })] });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('retries a failed message', async () => {
    const { messaging } = await renderConversation({
      messages: [createTestMessage({ isOwn: true, state: 'failed' })],
    });

    await pressButton(/Tap to try again/);

    expect(messaging.messages.retryMessage).toHaveBeenCalledWith('message-1');
  });

  it('retries a refused update to a delivered message', async () => {
    const { messaging } = await renderConversation({
      messages: [createTestMessage({ state: 'delivered', failureCode: 'not_member' })],
    });

    await pressButton(/Your change wasn’t sent/);

    expect(messaging.messages.retryMessage).toHaveBeenCalledWith('message-1');
  });

  it('retries a refused timer change from its notice', async () => {
    const notice = { type: 'timerChanged', disappearSeconds: 3600 } as const;
    const { messaging } = await renderConversation({
      messages: [
        createTestMessage({ isOwn: true, state: 'failed', content: { kind: 'system', notice } }),
      ],
    });

    await pressButton(/Your timer change wasn’t sent/);

    expect(messaging.messages.retryMessage).toHaveBeenCalledWith('message-1');
  });

  it('shows the offline banner while the socket is disconnected', async () => {
    const realtime = { getStatus: () => 'disconnected' as const, onStatusChange: () => () => {} };

    await renderConversation({}, { services: { realtime } });

    expect(screen.getByText('Offline. Messages send when you reconnect.')).toBeOnTheScreen();
  });

  it('explains why messages wait for a peer without keys', async () => {
    await renderConversation({
      conversations: [createTestConversation({ isPeerWithoutKeys: true })],
    });

    expect(screen.getByText(/Kenji hasn’t set up Conclave/)).toBeOnTheScreen();
  });

  it('offers no verification of a deleted account', async () => {
    const peer = createTestContact({ isDeleted: true });

    await renderConversation({
      conversations: [createTestConversation({ peer })],
      contacts: [peer],
      messages: [keyChangeNotice],
    });

    expect(screen.queryByText(/verif/i)).toBeNull();
  });

  it('shows the unread divider', async () => {
    await renderConversation({
      messages: [createTestMessage()],
      firstUnreadMessageId: 'message-1',
    });

    expect(screen.getByText('Unread messages')).toBeOnTheScreen();
  });

  it('replaces the quote of an expired message', async () => {
    await renderConversation({
      messages: [createTestMessage({ quote: { messageId: 'expired', original: null } })],
    });

    expect(screen.getByText('Original message not available')).toBeOnTheScreen();
  });

  it.each(['blocked', 'peerDeleted', 'notMember', 'awaitingApproval'] as const)(
    'has no composer under the %s restriction',
    async (sendRestriction) => {
      await renderConversation({ conversations: [createTestConversation({ sendRestriction })] });

      expect(screen.queryByLabelText('Message')).toBeNull();
    },
  );

  it('accepts the key change of a verified contact', async () => {
    const peer = createTestContact({ verification: 'changed' });
    const { messaging } = await renderConversation({
      conversations: [createTestConversation({ peer })],
    });

    await pressButton('Accept change');

    expect(messaging.contacts.acceptKeyChange).toHaveBeenCalledWith(peer.id);
  });

  it('opens Verify contact from a key-change notice', async () => {
    const { onNavigate } = await renderConversation({ messages: [keyChangeNotice] });

    await pressButton(/Your safety number with Kenji changed/);

    expect(onNavigate).toHaveBeenCalledWith('VerifyContact', { userId: 'user-kenji' });
  });

  it('lets a group administrator approve a changed key from its notice', async () => {
    const { messaging } = await renderConversation({
      conversations: [createTestGroup({ isAdministrator: true })],
      members: [createTestMember({ isAwaitingApproval: true })],
      messages: [keyChangeNotice],
    });

    await pressButton(/Approve/);

    expect(messaging.groups.approveMemberKey).toHaveBeenCalledWith('conversation-1', 'user-kenji');
  });

  it('changes a vote', async () => {
    const poll = createTestMessage({
      content: {
        kind: 'poll',
        question: 'Where?',
        options: ['Depot', 'Mill'],
        isMultipleChoice: false,
      },
      pollResults: { voterIds: [['user-1'], []], voterCount: 1, ownOptionIndexes: [0] },
    });
    const { messaging } = await renderConversation({ messages: [poll] });

    await userEvent.press(screen.getByRole('radio', { name: 'Mill, 0 votes' }));

    expect(messaging.messages.castVote).toHaveBeenCalledWith(poll.id, [1]);
  });

  it('sets the disappearing timer', async () => {
    const { messaging } = await renderConversation();

    await pressButton('More options');
    await pressButton(/Disappearing messages/);
    await userEvent.press(screen.getByRole('radio', { name: '7 days' }));

    expect(messaging.conversations.setTimer).toHaveBeenCalledWith('conversation-1', 604_800);
  });

  it('deletes for everyone after confirmation', async () => {
    const { messaging } = await renderConversation({
      messages: [createTestMessage({ isOwn: true })],
    });

    await pressButton(/Message options/);
    await pressButton('Delete for everyone');
    await pressButton('Delete');

    expect(messaging.messages.deleteForEveryone).toHaveBeenCalledWith('message-1');
  });

  it('removes a reaction that is chosen again', async () => {
    const reactions = [{ emoji: '👍', userIds: ['user-1'], isOwn: true }];
    const { messaging } = await renderConversation({
      messages: [createTestMessage({ reactions })],
    });

    await userEvent.longPress(screen.getByText('The gauge is steady'));
    await userEvent.press(screen.getByRole('checkbox', { name: 'React with 👍' }));

    expect(messaging.messages.setReaction).toHaveBeenCalledWith('message-1', null);
  });
});

describe('ConversationScreen rendering', () => {
  // MessageRow calls getMessagePermissions once per render.
  function trackRenderedMessageIds() {
    const spy = jest.spyOn(permissionsModule, 'getMessagePermissions').mockClear();
    return () => [...new Set(spy.mock.calls.map(([message]) => message.id))];
  }

  it('renders no message on a keystroke', async () => {
    await renderConversation({ messages: [createTestMessage()] });
    const getRenderedIds = trackRenderedMessageIds();

    await userEvent.type(screen.getByLabelText('Message'), 'Hi');

    expect(getRenderedIds()).toEqual([]);
  });

  it('renders only the new message when one arrives', async () => {
    const messages = [createTestMessage(), createTestMessage({ id: 'message-2' })];
    const { messaging } = await renderConversation({ messages: messages.slice(0, 1) });
    const getRenderedIds = trackRenderedMessageIds();

    await act(async () =>
      messaging.updateData(
        { messages, conversations: [createTestConversation({ unreadCount: 1 })] },
        'messageList:conversation-1',
        'conversation:conversation-1',
      ),
    );

    expect(getRenderedIds()).toEqual(['message-2']);
  });
});

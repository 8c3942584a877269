import { screen, userEvent } from '@testing-library/react-native';

import {
  createTestConversation,
  createTestGroup,
  createTestMessage,
} from '../../../../testing/chatFactories';
import {
  connectedRealtime,
  createMockMessaging,
  type MockMessagingData,
} from '../../../../testing/mockMessaging';
import { renderScreen } from '../../../../testing/render';
import { pressButton } from '../../../../testing/pressButton';
import { ChatsScreen } from './ChatsScreen';

async function renderChats(data: Partial<MockMessagingData> = {}) {
  const messaging = createMockMessaging(data);
  const { onNavigate } = await renderScreen(ChatsScreen, {
    services: { messaging, realtime: connectedRealtime },
  });
  return { messaging, onNavigate };
}

describe('ChatsScreen', () => {
  it('shows the empty state without conversations', async () => {
    await renderChats({ conversations: [] });

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
  });

  it.each([
    [{ unreadCount: 3 }, '3 unread messages'],
    [{ disappearSeconds: 3600 }, 'Disappearing messages'],
    [{ isMuted: true }, 'Muted'],
    [{ isPinned: true }, 'Pinned'],
  ])('labels the badge of %j', async (overrides, expectedLabel) => {
    await renderChats({ conversations: [createTestConversation(overrides)] });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('names the sender in a group preview', async () => {
    await renderChats({ conversations: [createTestGroup({ lastMessage: createTestMessage() })] });

    expect(screen.getByText('Kenji:')).toBeOnTheScreen();
  });

  it('previews a draft', async () => {
    await renderChats({ conversations: [createTestConversation({ draft: 'About the visit' })] });

    expect(screen.getByText('Draft: About the visit')).toBeOnTheScreen();
  });

  it('previews a voice draft', async () => {
    const attachment = { id: 'attachment-1', name: '', mimeType: 'audio/mp4', sizeBytes: 1 };
    const voiceDraft = { kind: 'voice' as const, attachment, durationMs: 20_000, waveform: [] };

    await renderChats({ conversations: [createTestConversation({ voiceDraft })] });

    expect(screen.getByText('Draft: Voice message · 0:20')).toBeOnTheScreen();
  });

  it('shows who is typing in a group', async () => {
    await renderChats({ conversations: [createTestGroup()], typingUserIds: ['user-kenji'] });

    expect(screen.getByText('Kenji is typing…')).toBeOnTheScreen();
  });

  it('applies the selected filter', async () => {
    const { messaging } = await renderChats();

    await userEvent.press(screen.getByRole('radio', { name: 'Unread' }));

    expect(messaging.queries.listConversationIds).toHaveBeenLastCalledWith(
      expect.objectContaining({ filter: 'unread' }),
    );
  });

  it('opens a search result at its message', async () => {
    const { onNavigate } = await renderChats({ messages: [createTestMessage()] });

    await userEvent.paste(screen.getByLabelText('Search'), 'gauge');
    await pressButton(/The gauge is steady/);

    expect(onNavigate).toHaveBeenCalledWith('Conversation', {
      conversationId: 'conversation-1',
      messageId: 'message-1',
    });
  });

  it('opens the archive from the end of the list', async () => {
    const { onNavigate } = await renderChats({
      conversations: [createTestConversation(), createTestGroup({ id: 'group', isArchived: true })],
    });

    await pressButton('Archived chats');

    expect(onNavigate).toHaveBeenCalledWith('ArchivedChats', undefined);
  });

  it('archives a conversation from its menu', async () => {
    const { messaging } = await renderChats();

    await userEvent.longPress(screen.getByText('Kenji Sato'));
    await pressButton('Archive');

    expect(messaging.conversations.setArchived).toHaveBeenCalledWith('conversation-1', true);
  });

  it('deletes a conversation after confirmation', async () => {
    const { messaging } = await renderChats();

    await userEvent.longPress(screen.getByText('Kenji Sato'));
    await pressButton('Delete chat');
    await pressButton('Delete');

    expect(messaging.conversations.deleteConversation).toHaveBeenCalledWith('conversation-1');
  });

  it('keeps a group that could not be left', async () => {
    const { messaging } = await renderChats({ conversations: [createTestGroup()] });
    messaging.groups.leaveGroup.mockRejectedValue({ code: 'network_error' });

    await userEvent.longPress(screen.getByText('Flood response'));
    await pressButton('Leave and delete');
    await pressButton('Leave and delete');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(messaging.conversations.deleteConversation).not.toHaveBeenCalled();
  });

  it('pins a conversation from its menu', async () => {
    const { messaging } = await renderChats();

    await userEvent.longPress(screen.getByText('Kenji Sato'));
    await pressButton('Pin to top');

    expect(messaging.conversations.setPinned).toHaveBeenCalledWith('conversation-1', true);
  });
});

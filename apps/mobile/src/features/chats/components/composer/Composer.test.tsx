import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MessagingError } from '@/shared/services/messaging/errors';

import { createTestConversation, createTestMessage } from '../../../../../testing/chatFactories';
import { pressButton } from '../../../../../testing/pressButton';
import { renderConversation } from '../../../../../testing/renderConversation';

function getInput() {
  return screen.getByLabelText('Message');
}

async function chooseMessageAction(name: string) {
  await pressButton(/Message options/);
  await pressButton(name);
}

describe('Composer', () => {
  it('sends the trimmed text', async () => {
    const { messaging } = await renderConversation();

    await userEvent.paste(getInput(), '  Hello \n');
    await pressButton('Send');

    expect(messaging.messages.sendMessage).toHaveBeenCalledWith(
      'conversation-1',
      { kind: 'text', text: 'Hello' },
      {},
    );
    expect(getInput()).toHaveDisplayValue('');
  });

  it('offers no Send button for blank text', async () => {
    await renderConversation();

    await userEvent.paste(getInput(), '   ');

    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('keeps refused text and names the cause', async () => {
    const { messaging } = await renderConversation();
    messaging.messages.sendMessage.mockRejectedValue(new MessagingError('message_too_long', ''));

    await userEvent.paste(getInput(), 'Report');
    await pressButton('Send');

    expect(getInput()).toHaveDisplayValue('Report');
    expect(screen.getByText(/over the 64 KB limit/)).toBeOnTheScreen();
  });

  it('starts with the saved draft', async () => {
    await renderConversation({
      conversations: [createTestConversation({ draft: 'About the visit' })],
    });

    expect(getInput()).toHaveDisplayValue('About the visit');
  });

  it('saves the text as a draft', async () => {
    const { messaging } = await renderConversation();

    await userEvent.paste(getInput(), 'About');

    await waitFor(
      () => expect(messaging.drafts.saveText).toHaveBeenCalledWith('conversation-1', 'About'),
      { timeout: 5000 },
    );
  });

  it('sends a reply', async () => {
    const { messaging } = await renderConversation({ messages: [createTestMessage()] });

    await chooseMessageAction('Reply');
    await userEvent.paste(getInput(), 'Thanks');
    await pressButton('Send');

    expect(messaging.messages.sendMessage).toHaveBeenCalledWith(
      'conversation-1',
      expect.anything(),
      { replyToId: 'message-1' },
    );
  });

  it('removes the reply preview when its message expires', async () => {
    const { messaging } = await renderConversation({ messages: [createTestMessage()] });
    await chooseMessageAction('Reply');

    await act(async () => messaging.updateData({ messages: [] }, 'message:message-1'));

    expect(screen.queryByText('The gauge is steady')).toBeNull();
  });

  it('saves an edit', async () => {
    const { messaging } = await renderConversation({
      messages: [createTestMessage({ isOwn: true })],
    });

    await chooseMessageAction('Edit');
    await userEvent.type(getInput(), '!');
    await pressButton('Save');

    expect(messaging.messages.editMessage).toHaveBeenCalledWith(
      'message-1',
      'The gauge is steady!',
    );
  });

  it('restores the draft after a cancelled edit', async () => {
    await renderConversation({
      conversations: [createTestConversation({ draft: 'Unsent' })],
      messages: [createTestMessage({ isOwn: true })],
    });

    await chooseMessageAction('Edit');
    await pressButton('Cancel');

    expect(getInput()).toHaveDisplayValue('Unsent');
  });
});

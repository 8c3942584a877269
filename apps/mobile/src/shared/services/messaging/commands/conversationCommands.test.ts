import { createTestContext, createTestConversation } from '../../../../../testing/messagingContext';
import { Outbox } from '../delivery/Outbox';
import { findOutboxEntry } from '../delivery/outboxEntries';
import { createQueries } from '../queries';
import { updateConversation } from '../store/conversations';
import { createConversationCommands } from './conversationCommands';

async function createChat() {
  const context = await createTestContext();
  context.attachments.delete = jest.fn();
  const { conversationId, addText } = createTestConversation(context);
  const messageId = addText('gauge', { senderId: context.userId });
  updateConversation(context, conversationId, { cursor: 1 });
  const outbox = new Outbox(context, {} as never, jest.fn());
  const queries = createQueries(context);
  const listIds = (filter: 'all' | 'any' | 'archived' | 'muted') =>
    queries.listConversationIds({ filter, limit: 5 });
  const commands = createConversationCommands(context, outbox);
  return { context, conversationId, messageId, addText, outbox, commands, queries, listIds };
}

describe('setArchived', () => {
  it('moves the conversation from the Chats list to the archive', async () => {
    const { conversationId, commands, listIds } = await createChat();

    commands.setArchived(conversationId, true);

    expect(listIds('all')).toEqual([]);
    expect(listIds('archived')).toEqual([conversationId]);
  });

  it('is undone by sending a message', async () => {
    const { conversationId, commands, outbox, listIds } = await createChat();
    commands.setArchived(conversationId, true);

    await outbox.enqueue(conversationId, { type: 'content', content: { kind: 'text', text: 'a' } });

    expect(listIds('all')).toEqual([conversationId]);
  });
});

describe('deleteConversation', () => {
  it('removes the conversation from the lists and from search', async () => {
    const { conversationId, commands, queries, listIds } = await createChat();

    await commands.deleteConversation(conversationId);

    expect(listIds('any')).toEqual([]);
    expect(queries.searchMessages({ text: 'gauge', limit: 5 })).toEqual([]);
  });

  it('deletes the files of its messages', async () => {
    const { context, conversationId, commands, addText } = await createChat();
    const attachment = { id: 'attachment-1', name: 'a.pdf', mimeType: '', sizeBytes: 1 };
    addText('', { content: { kind: 'file', attachment, caption: '' } });

    await commands.deleteConversation(conversationId);

    expect(context.attachments.delete).toHaveBeenCalledWith(attachment.id);
  });

  it('cancels a queued message', async () => {
    const { context, conversationId, commands, outbox } = await createChat();
    const content = { kind: 'text', text: 'a' } as const;
    const queuedId = await outbox.enqueue(conversationId, { type: 'content', content });

    await commands.deleteConversation(conversationId);

    expect(findOutboxEntry(context, queuedId)).toBeUndefined();
  });

  it('is refused while a deletion for everyone is queued', async () => {
    const { conversationId, messageId, commands, outbox } = await createChat();
    await outbox.enqueue(conversationId, { type: 'delete', messageId });

    await expect(commands.deleteConversation(conversationId)).rejects.toMatchObject({
      code: 'deletion_pending',
    });
  });

  it('keeps the conversation muted', async () => {
    const { conversationId, commands, listIds } = await createChat();
    commands.setMuted(conversationId, true);

    await commands.deleteConversation(conversationId);

    expect(listIds('muted')).toEqual([conversationId]);
  });

  it('lists the conversation again with its next message', async () => {
    const { conversationId, commands, addText, listIds } = await createChat();
    commands.setArchived(conversationId, true);
    await commands.deleteConversation(conversationId);

    addText('later');

    expect(listIds('all')).toEqual([conversationId]);
  });
});

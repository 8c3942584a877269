import { createTestContext, createTestConversation } from '../../../../../testing/messagingContext';
import { ApiError } from '../../api/ApiError';
import { outbox as outboxTable } from '../../database/schema';
import { createMessageCommands } from '../commands/messageCommands';
import { getConversation } from '../queries/conversations';
import { getMessage } from '../queries/messageDetails';
import { updateConversation } from '../store/conversations';
import { applyTimer } from '../store/timer';
import { applyUpdate } from '../store/updates';
import { Outbox } from './Outbox';
import { findOutboxEntry } from './outboxEntries';

jest.mock('./encryptEntry', () => ({ encryptEntry: () => new Uint8Array(1) }));

const REFUSAL = new ApiError({ code: 'not_member', status: 403 });

beforeEach(() => jest.useFakeTimers());

/** Creates an own message. The server refuses the first send, and acknowledges later ones. */
async function createSender() {
  const context = await createTestContext();
  const { conversationId, addText } = createTestConversation(context);
  updateConversation(context, conversationId, { recipientVersion: 1 });
  const request = jest
    .fn(async (_type: string, { id }: { id: string }) => ({
      type: 'message.ack',
      data: { messages: [{ id, sequence: 2, state: 'sent', sent_at: new Date().toISOString() }] },
    }))
    .mockRejectedValueOnce(REFUSAL);
  Object.assign(context.realtime, { request, getStatus: () => 'connected' });
  const outbox = new Outbox(context, { skipOwnMessage: jest.fn() } as never, jest.fn());
  const messageId = addText('original', { senderId: context.userId });
  const commands = createMessageCommands(context, outbox);
  return { context, conversationId, messageId, outbox, commands, request };
}

describe.each([
  { type: 'edit' as const, text: 'changed' },
  { type: 'reaction' as const, emoji: '👍' },
  { type: 'vote' as const, optionIndexes: [0] },
  { type: 'delete' as const },
])('a refused $type', (update) => {
  it('sets the failure code of its target', async () => {
    const { context, conversationId, messageId, outbox } = await createSender();

    await outbox.enqueue(conversationId, { ...update, messageId });
    await jest.runAllTimersAsync();

    expect(getMessage(context, messageId)).toMatchObject({
      state: 'read',
      failureCode: 'not_member',
    });
  });

  it('is sent again by retryMessage', async () => {
    const { context, conversationId, messageId, outbox, commands, request } = await createSender();
    const updateId = await outbox.enqueue(conversationId, { ...update, messageId });
    await jest.runAllTimersAsync();

    await commands.retryMessage(messageId);
    await jest.runAllTimersAsync();

    expect(request.mock.calls.map(([, { id }]) => id)).toEqual([updateId, updateId]);
    expect(getMessage(context, messageId)).toMatchObject({ state: 'read', failureCode: null });
  });

  it('is sent again by retryMessage after a restore, which has no outbox', async () => {
    const { context, conversationId, messageId, outbox, commands } = await createSender();
    await outbox.enqueue(conversationId, { ...update, messageId });
    await jest.runAllTimersAsync();
    context.sql.delete(outboxTable).run();

    await commands.retryMessage(messageId);
    await jest.runAllTimersAsync();

    expect(context.sql.select().from(outboxTable).all()).toMatchObject([
      { payload: { ...update, messageId }, sequence: 2 },
    ]);
    expect(getMessage(context, messageId)!.failureCode).toBeNull();
  });
});

describe('a timer change', () => {
  const TIMER_CHANGE = { type: 'timer', disappearSeconds: 3600 } as const;

  it('applies to the next message while it is queued', async () => {
    const { context, conversationId, outbox, commands } = await createSender();
    context.realtime.getStatus = () => 'disconnected';
    await outbox.enqueue(conversationId, TIMER_CHANGE);

    const messageId = await commands.sendMessage(conversationId, { kind: 'text', text: 'code' });

    expect(findOutboxEntry(context, messageId)!.disappearSeconds).toBe(3600);
  });

  it('is undone when the server refuses it', async () => {
    const { context, conversationId, outbox } = await createSender();

    await outbox.enqueue(conversationId, TIMER_CHANGE);
    await jest.runAllTimersAsync();

    expect(getConversation(context, conversationId)!.disappearSeconds).toBeNull();
  });

  it('falls back to a change that arrived while it was queued', async () => {
    const { context, conversationId, outbox } = await createSender();
    await outbox.enqueue(conversationId, TIMER_CHANGE);

    applyTimer(context, conversationId, 1, 86_400);
    await jest.runAllTimersAsync();

    expect(getConversation(context, conversationId)!.disappearSeconds).toBe(86_400);
  });

  it('applies after a successful retry', async () => {
    const { context, conversationId, outbox, commands } = await createSender();
    const noticeId = await outbox.enqueue(conversationId, TIMER_CHANGE);
    await jest.runAllTimersAsync();

    await commands.retryMessage(noticeId);
    await jest.runAllTimersAsync();

    expect(getConversation(context, conversationId)!.disappearSeconds).toBe(3600);
  });
});

it('retries only the later of two refused edits', async () => {
  const { conversationId, messageId, outbox, commands, request } = await createSender();
  request.mockRejectedValueOnce(REFUSAL);
  await commands.editMessage(messageId, 'earlier');
  const laterId = await outbox.enqueue(conversationId, { type: 'edit', messageId, text: 'later' });
  await jest.runAllTimersAsync();
  request.mockClear();

  await commands.retryMessage(messageId);
  await jest.runAllTimersAsync();

  expect(request.mock.calls.map(([, { id }]) => id)).toEqual([laterId]);
});

it('keeps the failure code of an edit after a reaction is sent', async () => {
  const { context, messageId, commands } = await createSender();
  await commands.editMessage(messageId, 'changed');
  await jest.runAllTimersAsync();

  await commands.setReaction(messageId, '👍');
  await jest.runAllTimersAsync();

  expect(getMessage(context, messageId)!.failureCode).toBe('not_member');
});

it('clears the failure code when another own device supersedes the edit', async () => {
  const { context, conversationId, messageId, commands } = await createSender();
  await commands.editMessage(messageId, 'refused');
  await jest.runAllTimersAsync();
  const origin = { id: 'update', conversationId, senderId: context.userId, position: 5 };

  applyUpdate(context, origin, { type: 'edit', messageId, text: 'accepted' });

  expect(getMessage(context, messageId)!.failureCode).toBeNull();
});

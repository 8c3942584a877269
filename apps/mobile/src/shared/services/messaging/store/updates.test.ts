import { createTestContext, createTestConversation } from '../../../../../testing/messagingContext';
import type { MessageContent } from '../models';
import { getMessage } from '../queries/messageDetails';
import { applyUpdate } from './updates';

async function createTarget(content: MessageContent = { kind: 'text', text: 'original' }) {
  const context = await createTestContext();
  const { conversationId, peerId, addText } = createTestConversation(context);
  const origin = { id: 'update', conversationId, senderId: peerId, position: 5 };
  return { context, origin, messageId: addText('', { content }) };
}

describe.each([{ type: 'edit', text: 'changed' }, { type: 'delete' }] as const)(
  '$type',
  (update) => {
    it.each([{ senderId: 'other' }, { conversationId: 'other' }])(
      'is ignored from %p',
      async (overrides) => {
        const { context, origin, messageId } = await createTarget();

        applyUpdate(context, { ...origin, ...overrides }, { ...update, messageId });

        expect(getMessage(context, messageId)!.content).toEqual({ kind: 'text', text: 'original' });
      },
    );
  },
);

it('keeps the later edit when an earlier one is resent', async () => {
  const { context, origin, messageId } = await createTarget();

  applyUpdate(context, origin, { type: 'edit', messageId, text: 'later' });
  applyUpdate(context, { ...origin, position: 4 }, { type: 'edit', messageId, text: 'earlier' });

  expect(getMessage(context, messageId)!.content).toMatchObject({ text: 'later' });
});

it('does not revive a deleted message', async () => {
  const { context, origin, messageId } = await createTarget();

  applyUpdate(context, origin, { type: 'delete', messageId });
  applyUpdate(context, origin, { type: 'edit', messageId, text: 'revived' });

  expect(getMessage(context, messageId)!.content).toEqual({ kind: 'deleted' });
});

it('removes a withdrawn reaction', async () => {
  const { context, origin, messageId } = await createTarget();

  for (const emoji of ['👍', null])
    applyUpdate(context, origin, { type: 'reaction', messageId, emoji });

  expect(getMessage(context, messageId)!.reactions).toEqual([]);
});

it.each([
  [true, [0, 1], 1],
  [false, [0, 1], 0],
  [true, [2], 0],
])(
  'with isMultipleChoice %p counts the vote %p %i times',
  async (isMultipleChoice, optionIndexes, expectedCount) => {
    const { context, origin, messageId } = await createTarget({
      kind: 'poll',
      question: '?',
      options: ['A', 'B'],
      isMultipleChoice,
    });

    applyUpdate(context, origin, { type: 'vote', messageId, optionIndexes });

    expect(getMessage(context, messageId)!.pollResults!.voterCount).toBe(expectedCount);
  },
);

import { createTestContext, createTestConversation } from '../../../../../testing/messagingContext';
import { updateConversation } from '../store/conversations';
import { PENDING_POSITION } from '../store/messages';
import { createQueries } from '.';

async function createHistory(texts: string[]) {
  const context = await createTestContext();
  const conversation = createTestConversation(context);
  const ids = texts.map((text) => conversation.addText(text));
  return { context, queries: createQueries(context), ids, ...conversation };
}

describe('getMessageWindow', () => {
  it('returns the newest messages, with unsent ones last', async () => {
    const { queries, conversationId, addText } = await createHistory(['a']);
    const queuedId = addText('queued', { position: PENDING_POSITION });
    const receivedId = addText('received');

    expect(queries.getMessageWindow(conversationId, { olderCount: 2 })).toMatchObject({
      entries: [{ id: receivedId }, { id: queuedId }],
      hasOlder: true,
      hasNewer: false,
    });
  });

  it('returns the messages around an anchor', async () => {
    const { queries, conversationId, ids } = await createHistory(['a', 'b', 'c', 'd']);

    const window = queries.getMessageWindow(conversationId, {
      anchorMessageId: ids[1],
      olderCount: 1,
      newerCount: 1,
    });

    expect(window).toMatchObject({
      entries: ids.slice(0, 3).map((id) => ({ id })),
      hasOlder: false,
      hasNewer: true,
    });
  });
});

describe('searchMessages', () => {
  it.each([
    ['The résumé is ready', 'RESU', true],
    ['The north gauge', ' gauge  nor ', true],
    ['明日の会議は十時です', '会議', true],
    ['कल बैठक है', 'बैठक', true],
    ['Say "stop" OR go', '"stop" OR', true],
    ['north - gauge', 'north - gau', true],
    ['The north gauge', 'north OR south', false],
    ['The north gauge', 'search_text:* (', false],
    ['The north gauge', '"', false],
    ['The north gauge', ' ', false],
  ])('in %p for %p finds it: %p', async (messageText, text, isExpected) => {
    const { queries, ids } = await createHistory([messageText]);

    expect(queries.searchMessages({ text, limit: 5 }).map(({ id }) => id)).toEqual(
      isExpected ? ids : [],
    );
  });

  it('returns the newest matches of one conversation', async () => {
    const { context, queries, conversationId, ids } = await createHistory(['pump', 'pump']);
    createTestConversation(context).addText('pump');

    expect(queries.searchMessages({ text: 'pump', conversationId, limit: 1 })).toMatchObject([
      { id: ids[1] },
    ]);
  });
});

describe('listConversationIds', () => {
  it('puts pinned conversations first and omits empty ones', async () => {
    const { context, queries, conversationId } = await createHistory(['old']);
    const recent = createTestConversation(context);
    recent.addText('new', { sentAt: 100 });
    createTestConversation(context);

    updateConversation(context, conversationId, { isPinned: true });

    expect(queries.listConversationIds({ filter: 'all', limit: 5 })).toEqual([
      conversationId,
      recent.conversationId,
    ]);
  });

  it('matches titles without case or accents', async () => {
    const { context, queries } = await createHistory(['a']);
    const { conversationId, addText } = createTestConversation(context, 'Élodie Marchand');
    addText('a');

    expect(queries.listConversationIds({ filter: 'all', search: ' march elo', limit: 5 })).toEqual([
      conversationId,
    ]);
  });
});

it('opens the Chats list and a conversation without a table scan or a sort', async () => {
  const { context, queries, conversationId, ids } = await createHistory(['a', 'b']);
  const planSteps: unknown[] = [];
  context.hooks.beforeStatement = (sql, parameters) =>
    planSteps.push(
      ...context.connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters).map((row) => row[3]),
    );

  queries.listConversationIds({ filter: 'all', limit: 20 });
  queries.countUnreadConversations();
  queries.getConversation(conversationId);
  queries.getFirstUnreadMessageId(conversationId);
  queries.getMessageWindow(conversationId, { olderCount: 50 });
  queries.getMessageWindow(conversationId, {
    anchorMessageId: ids[0],
    olderCount: 25,
    newerCount: 25,
  });

  expect(planSteps).not.toHaveLength(0);
  expect(planSteps.filter((step) => !String(step).startsWith('SEARCH'))).toEqual([]);
});

it('notifies only the scopes of a new message, once per transaction', async () => {
  const { context, conversationId, ids, addText } = await createHistory(['a']);
  const otherId = createTestConversation(context).conversationId;
  const expectedScopes = [
    `messageList:${conversationId}`,
    `conversation:${conversationId}`,
    'conversationList',
  ] as const;
  const notifiedScopes: string[] = [];
  for (const scope of [
    ...expectedScopes,
    `message:${ids[0]}`,
    `conversation:${otherId}`,
  ] as const) {
    context.transactions.subscribe(scope, () => notifiedScopes.push(scope));
  }

  context.transactions.run(() => ['b', 'c'].forEach((text) => addText(text)));

  expect(notifiedScopes).toEqual(expectedScopes);
});

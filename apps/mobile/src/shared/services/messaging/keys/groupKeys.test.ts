import { createTestContext } from '../../../../../testing/messagingContext';
import { decodeGroupMessage } from '../../crypto/senderKeys';
import { conversations, ownSenderKeys } from '../../database/schema';
import { getConversationRow } from '../store/conversations';
import { distributeSenderKey, encryptForGroup } from './groupKeys';

const GROUP_ID = 'group';

async function createSender(sentMessageCount: number) {
  const context = await createTestContext();
  context.sql.insert(conversations).values({ id: GROUP_ID, type: 'group' }).run();
  await distributeSenderKey(context, GROUP_ID);
  const { state } = context.sql.select().from(ownSenderKeys).get()!;
  state.chain.index = sentMessageCount;
  context.sql.update(ownSenderKeys).set({ state }).run();

  function encryptMessage() {
    const group = getConversationRow(context, GROUP_ID);
    const message = encryptForGroup(context, group, Uint8Array.of(1), Uint8Array.of(2));
    return message && decodeGroupMessage(message);
  }
  return { context, encryptMessage, firstKeyId: state.chain.id };
}

it('encrypts at most 1,000 messages with one sender key', async () => {
  const { encryptMessage, firstKeyId } = await createSender(999);

  const messages = [encryptMessage(), encryptMessage()];

  expect(messages).toMatchObject([{ keyId: firstKeyId, index: 999 }, null]);
});

it('replaces the sender key after 1,000 messages', async () => {
  const { context, encryptMessage, firstKeyId } = await createSender(1000);

  await distributeSenderKey(context, GROUP_ID);

  const message = encryptMessage();
  expect(message?.index).toBe(0);
  expect(message?.keyId).not.toBe(firstKeyId);
});

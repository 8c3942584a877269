import { createTestContext, createTestConversation } from '../../../../testing/messagingContext';
import { encodeBase64, stringifyWithBytes } from '../crypto/encoding';
import { members } from '../database/schema';
import { createQueries } from '../messaging/queries';
import { importRecord, readRecords } from './records';

it('omits disappearing and unsent messages and the device key', async () => {
  const context = await createTestContext();
  const { addText } = createTestConversation(context);
  addText('permanent');
  addText('short-lived', { disappearSeconds: 3600 });
  addText('unsent', { state: 'queued' });

  const archive = stringifyWithBytes([...readRecords(context)]);

  expect(archive).toContain('permanent');
  expect(archive).not.toMatch(/short-lived|unsent/);
  expect(archive).not.toContain(encodeBase64(context.keyStore.getStoredKeys().deviceSeed!));
});

it('completes an interrupted import without duplicates', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const { conversationId, addText } = createTestConversation(source);
  const expectedIds = source.transactions.run(() =>
    Array.from({ length: 250 }, () => addText('text')),
  );
  const records = [...readRecords(source)].filter((record) => record.type !== 'account');

  for (const batch of [records.slice(0, 100), records]) {
    target.transactions.run(() => batch.forEach((record) => importRecord(target, record)));
  }

  const { entries } = createQueries(target).getMessageWindow(conversationId, { olderCount: 1000 });
  expect(entries.map(({ id }) => id)).toEqual(expectedIds);
});

it('does not bring a removed member back from an older backup', async () => {
  const context = await createTestContext();
  const { conversationId, peerId } = createTestConversation(context);
  const member = {
    conversationId,
    userId: peerId,
    keyHash: '',
    isAdministrator: false,
    joinIndex: 0,
    keySequence: 1,
  };
  context.sql.insert(members).values(member).run();
  const records = [...readRecords(context)].filter((record) => record.type !== 'account');
  context.sql.delete(members).run();

  for (const record of records) importRecord(context, record);

  expect(context.sql.select().from(members).all()).toEqual([]);
});

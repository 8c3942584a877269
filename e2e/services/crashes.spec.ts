import fc from 'fast-check';

import type { PlatformServices } from '@/platform';
import { outbox } from '@/shared/services/database/schema';

import {
  createPair,
  expect,
  expectConversation,
  expectSoon,
  expectTexts,
  getMessage,
  openConversation,
  queueText,
  test,
} from '../support/messaging';

const STEPS = fc.sample(
  fc.record({
    clientIndex: fc.nat(1),
    conversationIndex: fc.nat(1),
    fault: fc.constantFrom('none', 'write', 'write', 'write', 'disconnect', 'restart'),
    writeIndex: fc.nat(16),
  }),
  { seed: 1, numRuns: 30 },
);

/** Fails one chosen write, as a full disk does. Its transaction rolls back, as after a crash. */
class FaultyDisk {
  remainingWriteCount = Infinity;
  failureCount = 0;

  overridePlatform = ({ database }: PlatformServices): Partial<PlatformServices> => ({
    database: {
      ...database,
      open: async (name, key) => {
        const connection = await database.open(name, key);
        return {
          ...connection,
          execute: (sql, parameters) => {
            if (/^(insert|update|delete|commit)/.test(sql) && this.remainingWriteCount-- === 0) {
              this.failureCount++;
              throw new Error('database or disk is full');
            }
            return connection.execute(sql, parameters);
          },
        };
      },
    },
  });
}

const { warn } = console;
test.beforeEach(() => (console.warn = () => undefined));
test.afterEach(() => (console.warn = warn));

test('failed writes, cut sockets and restarts lose, repeat and reorder nothing', async ({
  clients,
}) => {
  const disks = [new FaultyDisk(), new FaultyDisk()];
  const { sender, recipient, conversationId } = await createPair(clients, {
    sender: disks[0],
    recipient: disks[1],
  });
  const groupId = await sender.messaging.groups.createGroup('Pumps', [recipient.profile.id]);
  await expectConversation(recipient, groupId, { memberCount: 2 });
  openConversation(recipient, sender);
  const [phones, conversationIds] = [
    [sender, recipient],
    [conversationId, groupId],
  ];
  const expectedTexts: string[][] = [[], []];

  for (const [index, { clientIndex, conversationIndex, fault, writeIndex }] of STEPS.entries()) {
    const phone = phones[clientIndex]!;
    disks[clientIndex]!.remainingWriteCount = Infinity;
    const messageId = await queueText(phone, conversationIds[conversationIndex]!, `${index}`);
    expectedTexts[conversationIndex]!.push(`${index}`);
    if (fault === 'write') for (const disk of disks) disk.remainingWriteCount = writeIndex;
    if (fault === 'disconnect') for (const isOnline of [false, true]) phone.setOnline(isOnline);
    if (fault === 'restart') await phone.restart();
    await expectSoon(() => getMessage(phone, messageId)!.state).not.toBe('queued');
  }

  for (const phone of phones) {
    for (const [index, id] of conversationIds.entries())
      await expectTexts(phone, id, expectedTexts[index]!);
    // A resend would mean that a message was undecryptable at first.
    expect(
      phone.services.database
        .select()
        .from(outbox)
        .all()
        .flatMap((entry) => entry.resentDeviceIds),
    ).toEqual([]);
  }
  for (const disk of disks) expect(disk.failureCount).toBeGreaterThan(0);
});

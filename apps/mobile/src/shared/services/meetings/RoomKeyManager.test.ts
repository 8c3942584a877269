import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { nodeCrypto } from '../../../../dev/node/crypto';
import type { MediaCommand } from '../media';
import { MessagingError } from '../messaging/errors';
import type { ReceivedSecret, SecretService } from '../messaging/secretTypes';
import { signAdmissionList } from './admissionList';
import { ROOM_KEY_SECRET, RoomKeyManager } from './RoomKeyManager';

const MEETING_ID = randomUUID();
const [HOST, INVITEE, OTHER_INVITEE, OUTSIDER] = [
  randomUUID(),
  randomUUID(),
  randomUUID(),
  randomUUID(),
];

/** Phones in one room. The test plays the server, which decides what each of them is told. */
class TestRoom {
  readonly phones = new Map<
    string,
    { manager: RoomKeyManager; keys: string[]; execute: jest.Mock }
  >();
  readonly replacedKeyHashes = new Map<string, string>();
  /** Users whose changed key the other users have not accepted. */
  readonly unacceptedUserIds = new Set<string>();
  private readonly secretHandlers = new Map<string, (secret: ReceivedSecret<never>) => void>();
  meeting = {
    host_id: HOST,
    admission_statement: this.signList(HOST, [HOST, INVITEE, OTHER_INVITEE]),
  };

  createSecrets(userId: string): SecretService {
    const getKeyHash = (id: string) => this.replacedKeyHashes.get(id) ?? `hash-${id}`;
    const fetchKeyHashes = async (ids: string[]) => new Map(ids.map((id) => [id, getKeyHash(id)]));
    return {
      sendSecret: async (_type, recipients, value) => {
        const secret = { value, senderId: userId, senderKeyHash: getKeyHash(userId) };
        for (const recipient of recipients.filter(
          ({ userId: id, keyHash }) => !keyHash || keyHash === getKeyHash(id),
        )) {
          this.secretHandlers.get(recipient.userId)?.(secret as ReceivedSecret<never>);
        }
      },
      onSecret: (_type, handler) => {
        this.secretHandlers.set(userId, handler);
        return () => this.secretHandlers.delete(userId);
      },
      fetchKeyHashes,
      fetchAcceptedKeyHashes: async (ids) => {
        if (ids.some((id) => id !== userId && this.unacceptedUserIds.has(id)))
          throw new MessagingError('key_changed', 'The new key has not been accepted');
        return fetchKeyHashes(ids);
      },
      signStatement: (label, fields) => JSON.stringify([userId, label, fields]),
      verifyStatement: async (signerId, label, fields, signature) =>
        signature === JSON.stringify([signerId, label, fields]),
    };
  }

  signList(signerId: string, userIds: string[], { version = 0, meetingId = MEETING_ID } = {}) {
    const keyHashes = Object.fromEntries(userIds.map((id) => [id, `hash-${id}`]));
    return signAdmissionList(this.createSecrets(signerId), meetingId, {
      signerId,
      version,
      keyHashes,
    });
  }

  async join(...userIds: string[]) {
    for (const userId of userIds) {
      const keys: string[] = [];
      const execute = jest.fn(async (command: MediaCommand) => {
        if (command.type === 'setFrameKey')
          keys.push(Buffer.from(command.keyBytes).toString('base64'));
      });
      const manager = new RoomKeyManager({
        meetingId: MEETING_ID,
        userId,
        crypto: nodeCrypto,
        secrets: this.createSecrets(userId),
        media: { execute },
        publishStatement: async (admission_statement) =>
          (this.meeting = { ...this.meeting, admission_statement }),
      });
      this.phones.set(userId, { manager, keys, execute });
      await this.broadcast();
    }
  }

  async leave(userId: string) {
    this.getManager(userId).stop();
    this.phones.delete(userId);
    await this.broadcast();
  }

  async broadcast(changes: Partial<TestRoom['meeting']> = {}) {
    this.meeting = { ...this.meeting, ...changes };
    for (const [localId, { manager }] of this.phones) {
      const attendees = [...this.phones.keys()].map((userId) => ({
        userId,
        sessionId: userId,
        isLocal: userId === localId,
      }));
      manager.updateRoom(this.meeting, attendees);
    }
    await setImmediate();
  }

  async sendKey(senderId: string, recipientId: string, sessionIds: string[], epoch = 9) {
    const value = {
      meetingId: MEETING_ID,
      epoch,
      sessionIds,
      key: Buffer.alloc(32).toString('base64'),
    };
    await this.createSecrets(senderId).sendSecret(
      ROOM_KEY_SECRET,
      [{ userId: recipientId }],
      value,
    );
    await setImmediate();
  }

  getManager = (userId: string) => this.phones.get(userId)!.manager;

  getKey = (userId: string) => this.phones.get(userId)!.keys.at(-1);
}

async function createRoom(...userIds: string[]) {
  const room = new TestRoom();
  await room.join(...userIds);
  return room;
}

it('gives a newcomer a key that was not in use before', async () => {
  const room = await createRoom(HOST);
  const previousKey = room.getKey(HOST);

  await room.join(INVITEE);

  expect(room.phones.get(INVITEE)?.keys).toEqual([room.getKey(HOST)]);
  expect(room.getKey(HOST)).not.toBe(previousKey);
});

it('has the longest-present participant rotate the key when the host leaves', async () => {
  const room = await createRoom(HOST, INVITEE, OTHER_INVITEE);
  const previousKey = room.getKey(HOST);

  await room.leave(HOST);

  expect(room.getKey(OTHER_INVITEE)).toBe(room.getKey(INVITEE));
  expect(room.getKey(INVITEE)).not.toBe(previousKey);
});

it('sets the frame key again after the media session rejects it', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const room = await createRoom(HOST, INVITEE, OTHER_INVITEE);
  room.phones.get(INVITEE)!.execute.mockRejectedValueOnce(new Error('setKey failed'));
  await room.leave(OTHER_INVITEE);

  await room.broadcast();
  room.getManager(INVITEE).stop();

  expect(room.getKey(INVITEE)).toBe(room.getKey(HOST));
});

it('keeps the key while nobody joins or leaves', async () => {
  const room = await createRoom(HOST, INVITEE);
  const previousKey = room.getKey(HOST);

  await room.broadcast();

  expect(room.getKey(HOST)).toBe(previousKey);
});

it('rotates the key on a change of host', async () => {
  const room = await createRoom(HOST, INVITEE);
  const previousKey = room.getKey(HOST);

  await room.broadcast({ host_id: INVITEE });

  expect(room.getKey(HOST)).toBe(room.getKey(INVITEE));
  expect(room.getKey(HOST)).not.toBe(previousKey);
});

it('gives no key to an account that only the server admitted', async () => {
  const room = await createRoom(HOST, OUTSIDER);

  expect(room.getKey(OUTSIDER)).toBeUndefined();
});

it('gives the key to an account that the host admits', async () => {
  const room = await createRoom(HOST, OUTSIDER);

  await room.getManager(HOST).addUser(OUTSIDER);
  await room.broadcast();

  expect(room.getKey(OUTSIDER)).toBe(room.getKey(HOST));
});

it('asks the host again about an invitee whose account key changed', async () => {
  const room = await createRoom(HOST);
  room.replacedKeyHashes.set(INVITEE, 'new-hash');

  await room.join(INVITEE);

  expect(room.getKey(INVITEE)).toBeUndefined();
  expect(room.getManager(HOST).isUnlisted(INVITEE)).toBe(true);
});

it('excludes a removed account although the server restores the older list', async () => {
  const room = await createRoom(HOST, INVITEE, OTHER_INVITEE);
  const { admission_statement } = room.meeting;
  await room.getManager(HOST).removeUser(OTHER_INVITEE);
  await room.broadcast();

  await room.broadcast({ admission_statement });
  await room.leave(HOST);

  expect(room.getKey(OTHER_INVITEE)).not.toBe(room.getKey(INVITEE));
});

it('refuses the list of an unlisted account that the server names as host', async () => {
  const room = await createRoom(INVITEE, OUTSIDER);
  const admission_statement = room.signList(OUTSIDER, [INVITEE, OUTSIDER], { version: 5 });

  await room.broadcast({ host_id: OUTSIDER, admission_statement });

  expect(room.getManager(INVITEE).isUnlisted(OUTSIDER)).toBe(true);
  expect(room.getKey(OUTSIDER)).not.toBe(room.getKey(INVITEE));
});

it.each([
  ['is malformed', () => '{'],
  [
    'was signed for another meeting',
    (room: TestRoom) => room.signList(HOST, [INVITEE], { meetingId: randomUUID() }),
  ],
])('makes no key from a list that %s', async (_description, createStatement) => {
  const room = new TestRoom();
  room.meeting.admission_statement = createStatement(room);

  await room.join(INVITEE);

  expect(room.getKey(INVITEE)).toBeUndefined();
});

it('refuses the room of a verified host whose key changed', async () => {
  const room = await createRoom(HOST);
  room.unacceptedUserIds.add(HOST);

  await room.join(INVITEE);

  expect(room.getKey(INVITEE)).toBeUndefined();
  expect(room.getManager(INVITEE).getSnapshot().hasHostKeyChanged).toBe(true);
});

it('ignores a key from anyone but the distributor', async () => {
  const room = await createRoom(HOST, INVITEE);

  await room.sendKey(OUTSIDER, INVITEE, [HOST, INVITEE]);

  expect(room.getKey(INVITEE)).toBe(room.getKey(HOST));
});

it('ignores a delayed key that a departed participant holds', async () => {
  const room = await createRoom(HOST, INVITEE);

  await room.sendKey(HOST, INVITEE, [HOST, INVITEE, OTHER_INVITEE]);

  expect(room.getKey(INVITEE)).toBe(room.getKey(HOST));
});

it('ignores a resent key that arrives after its successor', async () => {
  const room = await createRoom(HOST, INVITEE, OTHER_INVITEE);

  await room.sendKey(HOST, INVITEE, [HOST, INVITEE], 1);

  expect(room.getKey(INVITEE)).toBe(room.getKey(HOST));
});

describe('chat', () => {
  it('decrypts a message that was sent just before a rotation', async () => {
    const room = await createRoom(HOST, INVITEE);
    const payload = room.getManager(HOST).chatCipher.encryptText('sender', 'Gate 4');

    await room.join(OTHER_INVITEE);

    expect(room.getManager(INVITEE).chatCipher.decryptText('sender', payload)).toBe('Gate 4');
    expect(room.getManager(OTHER_INVITEE).chatCipher.decryptText('sender', payload)).toBeNull();
  });

  it('drops plaintext, and a message that the relay attributes to another sender', async () => {
    const { chatCipher } = (await createRoom(HOST)).getManager(HOST);

    expect(chatCipher.decryptText('sender', 'Gate 4!')).toBeNull();
    expect(chatCipher.decryptText('other', chatCipher.encryptText('sender', 'Gate 4'))).toBeNull();
  });
});

import { createTestContext, type TestContext } from '../../../../../testing/messagingContext';
import { flipBit } from '../../../../../testing/sessions';
import { ProtocolError } from '../../crypto/primitives';
import { handshakes, prekeys, sessions } from '../../database/schema';
import { createPrekeyUpload } from './prekeys';
import { decryptFromDevice, encryptToDevice, startSessions } from './sessions';

const CONTEXT = Uint8Array.of(1);
const PLAINTEXT = Uint8Array.of(2);

function readKeyTables({ sql }: TestContext) {
  return [sessions, prekeys, handshakes].map((table) => sql.select().from(table).all());
}

async function createPair() {
  const [sender, recipient] = [await createTestContext(), await createTestContext()];
  const { localDevice, device } = recipient.keyStore.getOwnKeys();
  const encrypt = () => encryptToDevice(sender, localDevice, CONTEXT, PLAINTEXT);
  const decrypt = (message: Uint8Array) =>
    recipient.transactions.run(() =>
      decryptFromDevice(recipient, sender.keyStore.getOwnKeys().localDevice, CONTEXT, message),
    );
  async function encryptInNewSession(oneTimePrekeyCount = 1) {
    const { signed_prekey, one_time_prekeys } = createPrekeyUpload(
      recipient,
      device,
      oneTimePrekeyCount,
    );
    const bundle = {
      device_id: recipient.deviceId,
      signed_prekey,
      one_time_prekey: one_time_prekeys[0] ?? null,
    };
    sender.api.keys.claimPrekeys = async () => [bundle];
    await startSessions(sender, [localDevice]);
    return encrypt();
  }
  return { recipient, encrypt, decrypt, encryptInNewSession };
}

it('deletes the one-time prekey with the first message', async () => {
  const { recipient, decrypt, encryptInNewSession } = await createPair();

  decrypt(await encryptInNewSession());

  expect(recipient.sql.select().from(prekeys).all()).toMatchObject([{ type: 'signed' }]);
});

it('changes nothing when a first message fails to decrypt', async () => {
  const { recipient, decrypt, encryptInNewSession } = await createPair();
  const message = await encryptInNewSession();
  const expectedTables = readKeyTables(recipient);

  expect(() => decrypt(flipBit(message, message.length - 1))).toThrow(ProtocolError);

  expect(readKeyTables(recipient)).toEqual(expectedTables);
});

it('decrypts a first message after a crash at each of its statements', async () => {
  const { recipient, decrypt, encryptInNewSession } = await createPair();
  const message = await encryptInNewSession();

  for (let crashIndex = 0, crashedSql = ''; crashedSql !== 'commit'; crashIndex++) {
    let statementIndex = 0;
    recipient.hooks.beforeStatement = (sql) => {
      if (statementIndex++ !== crashIndex) return;
      crashedSql = sql;
      throw new Error('database or disk is full');
    };
    expect(() => decrypt(message)).toThrow(/disk is full|Failed to run/);
  }
  delete recipient.hooks.beforeStatement;

  expect(decrypt(message)).toEqual(PLAINTEXT);
});

it('refuses a replayed last-resort handshake whose session is gone', async () => {
  const { recipient, decrypt, encryptInNewSession } = await createPair();
  const message = await encryptInNewSession(0);
  decrypt(message);

  recipient.sql.delete(sessions).run();

  expect(() => decrypt(message)).toThrow(/replay/);
});

it('keeps five old sessions for late messages', async () => {
  const { encrypt, decrypt, encryptInNewSession } = await createPair();
  const lateMessages = [];

  for (let index = 0; index < 7; index++) {
    decrypt(await encryptInNewSession());
    lateMessages.push(encrypt());
  }

  expect(() => decrypt(lateMessages[0]!)).toThrow(ProtocolError);
  expect(decrypt(lateMessages[1]!)).toEqual(PLAINTEXT);
});

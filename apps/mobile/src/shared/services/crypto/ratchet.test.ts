import fc from 'fast-check';

import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { createSessionPair, flipBit } from '../../../../testing/sessions';
import { decodeUtf8, encodeUtf8, parseWithBytes, stringifyWithBytes } from './encoding';
import { generateHybridKey } from './prekeys';
import { ProtocolError } from './primitives';
import { decodePairwiseMessage, decryptPairwise, encryptPairwise, type Session } from './ratchet';

const CONTEXT = encodeUtf8('context');
const sessions = createSessionPair();

/** Keeps its session serialised, as the database does. Without a commit, a step is a crash. */
class Party {
  private storedSession: string;

  constructor(session: Session) {
    this.storedSession = stringifyWithBytes(session);
  }

  get session() {
    return parseWithBytes<Session>(this.storedSession);
  }

  encrypt(text: string, isCommitted = true) {
    const { session, message } = encryptPairwise(crypto, this.session, CONTEXT, encodeUtf8(text));
    if (isCommitted) this.storedSession = stringifyWithBytes(session);
    return message;
  }

  decrypt(message: Uint8Array, isCommitted = true) {
    const { session, plaintext } = decryptPairwise(
      crypto,
      this.session,
      CONTEXT,
      decodePairwiseMessage(message),
    );
    if (isCommitted) this.storedSession = stringifyWithBytes(session);
    return decodeUtf8(plaintext);
  }
}

function createParties() {
  const [initiator, responder] = [new Party(sessions.initiator), new Party(sessions.responder)];
  responder.decrypt(initiator.encrypt('first'));
  return { initiator, responder };
}

it('decrypts each delivered message once, despite loss, reordering, duplication and crashes', () => {
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom('send', 'send', 'send', 'deliver', 'deliver', 'duplicate', 'lose'),
      isInitiator: fc.boolean(),
      index: fc.nat(),
      crashesFirst: fc.boolean(),
    }),
    { minLength: 30, maxLength: 50 },
  );
  const property = fc.property(steps, (schedule) => {
    const { initiator, responder } = createParties();
    const inFlight: { recipient: Party; text: string; message: Uint8Array }[] = [];
    const delivered: typeof inFlight = [];
    for (const [stepIndex, { action, isInitiator, index, crashesFirst }] of schedule.entries()) {
      if (action === 'send') {
        const [sender, recipient] = isInitiator ? [initiator, responder] : [responder, initiator];
        if (crashesFirst) sender.encrypt('never transmitted', false);
        inFlight.push({ recipient, text: `${stepIndex}`, message: sender.encrypt(`${stepIndex}`) });
      } else if (action === 'duplicate') {
        const packet = delivered[index % delivered.length];
        if (packet) expect(() => packet.recipient.decrypt(packet.message)).toThrow(ProtocolError);
      } else {
        const [packet] = inFlight.splice(index % inFlight.length, 1);
        if (!packet || action === 'lose') continue;
        if (crashesFirst) packet.recipient.decrypt(packet.message, false);
        expect(packet.recipient.decrypt(packet.message)).toBe(packet.text);
        delivered.push(packet);
      }
    }
    for (const { recipient, text, message } of inFlight)
      expect(recipient.decrypt(message)).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 8 });
});

it('repeats the handshake until the responder has replied', () => {
  const { initiator, responder } = createParties();
  expect(decodePairwiseMessage(initiator.encrypt('second')).handshake).toEqual(
    sessions.initiator.handshake,
  );

  initiator.decrypt(responder.encrypt('reply'));

  expect(decodePairwiseMessage(initiator.encrypt('third')).handshake).toHaveLength(0);
});

it('refuses a message with any byte changed', () => {
  const { initiator, responder } = createParties();
  const message = responder.encrypt('reply');
  const byteIndexes = fc.oneof(
    fc.nat(120),
    fc.nat(message.length - 1),
    fc.nat(80).map((offset) => message.length - 1 - offset),
  );

  fc.assert(
    fc.property(byteIndexes, (index) =>
      expect(() => initiator.decrypt(flipBit(message, index))).toThrow(ProtocolError),
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('refuses a message in another context, and leaves the session unchanged', () => {
  const { initiator, responder } = createParties();
  const message = decodePairwiseMessage(responder.encrypt('reply'));
  const { session } = initiator;

  expect(() => decryptPairwise(crypto, session, encodeUtf8('other'), message)).toThrow(
    ProtocolError,
  );
  expect(session).toEqual(initiator.session);
});

it.each(['dhPrivateKey', 'kemPrivateKey'] as const)(
  'needs the %s for each ratchet step',
  (name) => {
    const { initiator, responder } = createParties();
    const localKey = { ...initiator.session.localKey!, [name]: generateHybridKey(crypto)[name] };

    expect(() =>
      new Party({ ...initiator.session, localKey }).decrypt(responder.encrypt('reply')),
    ).toThrow(ProtocolError);
  },
);

it('locks a copied session out after one round trip', () => {
  const { initiator, responder } = createParties();
  const copy = new Party(responder.session);

  initiator.decrypt(responder.encrypt('reply'));
  copy.encrypt('reply');

  expect(() => copy.decrypt(initiator.encrypt('after'))).toThrow(ProtocolError);
});

import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { createTestDevice } from '../../../../testing/sessions';
import { acceptSession, decodeHandshake, initiateSession } from './handshake';
import { ProtocolError } from './primitives';

const [initiator, responder, otherDevice] = [
  createTestDevice(),
  createTestDevice(),
  createTestDevice(),
];
const session = initiateSession(crypto, initiator, responder, responder.bundle);
const handshake = decodeHandshake(session.handshake);

it('derives the same root key on both sides', () => {
  expect(acceptSession(crypto, responder, initiator, handshake, responder.prekeys).rootKey).toEqual(
    session.rootKey,
  );
});

it('agrees on the last-resort prekey when no one-time prekey is left', () => {
  const initiated = initiateSession(crypto, initiator, responder, {
    ...responder.bundle,
    oneTimePrekey: null,
  });
  const prekeys = { ...responder.prekeys, oneTimePrekey: null };

  const accepted = acceptSession(
    crypto,
    responder,
    initiator,
    decodeHandshake(initiated.handshake),
    prekeys,
  );

  expect(accepted.rootKey).toEqual(initiated.rootKey);
});

it.each(['dhPrivateKey', 'kemPrivateKey'] as const)('needs the %s of the prekey', (name) => {
  const oneTimePrekey = {
    ...responder.prekeys.oneTimePrekey,
    [name]: otherDevice.prekeys.oneTimePrekey[name],
  };

  const accepted = acceptSession(crypto, responder, initiator, handshake, {
    ...responder.prekeys,
    oneTimePrekey,
  });

  expect(accepted.rootKey).not.toEqual(session.rootKey);
});

it.each(['userId', 'deviceId', 'keyHash', 'identityKey'] as const)(
  'binds the %s of the initiator',
  (name) => {
    const claimedInitiator = { ...initiator, [name]: otherDevice[name] };

    expect(
      acceptSession(crypto, responder, claimedInitiator, handshake, responder.prekeys).rootKey,
    ).not.toEqual(session.rootKey);
  },
);

it.each([
  ['the signed prekey of another device', { signedPrekey: otherDevice.bundle.signedPrekey }],
  ['the one-time prekey of another device', { oneTimePrekey: otherDevice.bundle.oneTimePrekey }],
  [
    'a signed prekey offered as a one-time prekey',
    { oneTimePrekey: responder.bundle.signedPrekey },
  ],
])('refuses %s', (_name, overrides) => {
  expect(() =>
    initiateSession(crypto, initiator, responder, { ...responder.bundle, ...overrides }),
  ).toThrow(ProtocolError);
});

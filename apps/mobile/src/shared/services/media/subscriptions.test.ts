import type { RemoteParticipant } from 'livekit-client';

import { updateSubscriptions, type SubscriptionRules } from './subscriptions';

const CAMERA = { kind: 'video', source: 'camera' };
const TILE = {
  identity: 'remote',
  source: 'camera',
  rectangle: { x: 0, y: 0, width: 100, height: 100 },
} as const;

function isSubscribed(track: object, rules: Partial<SubscriptionRules>, isAgent = false) {
  const publication = {
    kind: 'audio',
    source: 'microphone',
    isEncrypted: false,
    isDesired: false,
    setSubscribed: jest.fn(),
    setVideoQuality: jest.fn(),
    ...track,
  };
  const participant = {
    identity: 'remote',
    isAgent,
    trackPublications: new Map([['track', publication]]),
    getVolume: jest.fn(),
    setVolume: jest.fn(),
  };
  updateSubscriptions(participant as unknown as RemoteParticipant, {
    tiles: [],
    preloadedIdentities: [],
    pixelRatio: 3,
    agentTrackName: null,
    loweredIdentities: [],
    encryption: 'none',
    ...rules,
  });
  return publication.setSubscribed.mock.lastCall?.[0] ?? publication.isDesired;
}

it('subscribes to video only while it has a tile', () => {
  expect(isSubscribed(CAMERA, { tiles: [TILE] })).toBe(true);
  expect(isSubscribed({ ...CAMERA, isDesired: true }, { tiles: [] })).toBe(false);
});

it('subscribes to the video of a preloaded participant without a tile', () => {
  expect(isSubscribed(CAMERA, { preloadedIdentities: ['remote'] })).toBe(true);
});

it.each([
  ['none', false, true],
  ['awaiting_key', true, false],
  ['awaiting_key', false, false],
  ['active', true, true],
  ['active', false, false],
] as const)(
  'with encryption %s and isEncrypted %s, subscribes: %s',
  (encryption, isEncrypted, expected) => {
    expect(isSubscribed({ isEncrypted }, { encryption })).toBe(expected);
  },
);

it("subscribes only to the selected one of the agent's tracks", () => {
  expect(isSubscribed({ trackName: 'fr' }, { agentTrackName: 'fr' }, true)).toBe(true);
  expect(isSubscribed({ trackName: 'es' }, { agentTrackName: 'fr' }, true)).toBe(false);
});

import { createHmac, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type * as LiveKit from 'livekit-client';

import { createHttpClient } from '@/shared/services/api';

import type { OpenPhone } from './fixtures';
import { recordPeerConnections } from './media';
import { stackConfig } from './stack';

declare const LivekitClient: typeof LiveKit;

type ChromiumReceiver = RTCRtpReceiver & { createEncodedStreams(): TransformStream };

/** Opens a page with only livekit-client, which follows none of the app's rules. */
export async function openBareClient(openPhone: OpenPhone) {
  const page = await openPhone();
  await recordPeerConnections(page);
  await page.goto(`${stackConfig.serverUrl}/health`);
  await page.addScriptTag({ path: require.resolve('livekit-client') });
  return page;
}

function signRelayToken(grants: object) {
  const encodeJson = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const claims = {
    iss: stackConfig.relay.apiKey,
    sub: randomUUID(),
    exp: Math.floor(Date.now() / 1000) + 600,
    video: grants,
  };
  const body = `${encodeJson({ alg: 'HS256', typ: 'JWT' })}.${encodeJson(claims)}`;
  return `${body}.${createHmac('sha256', stackConfig.relay.apiSecret).update(body).digest('base64url')}`;
}

/** Returns the token of a hidden subscriber, as the operator of the relay could make it. */
export function createOperatorToken(roomName: string) {
  return signRelayToken({ room: roomName, roomJoin: true, hidden: true });
}

export async function findRelayParticipant(room: string, identity: string) {
  const http = createHttpClient(
    stackConfig.relay.apiUrl,
    signRelayToken({ room, roomAdmin: true }),
  );
  const { data } = await http.post('/twirp/livekit.RoomService/ListParticipants', { room });
  return data.participants.find((entry: { identity: string }) => entry.identity === identity);
}

/** Subscribes to and plays every track. Given `roomKey`, it tries that key at every key index. */
export function connectBareClient(page: Page, token: string, roomKey?: number[]) {
  const workerSource = readFileSync(require.resolve('livekit-client/e2ee-worker'), 'utf8');
  return page.evaluate(
    async (options) => {
      const { BaseKeyProvider, createKeyMaterialFromBuffer, Room, RoomEvent } = LivekitClient;
      class KeyProvider extends BaseKeyProvider {
        async fillKeyRing(keyBytes: number[]) {
          const key = await createKeyMaterialFromBuffer(Uint8Array.from(keyBytes).buffer);
          for (let index = 0; index < 16; index++) this.onSetEncryptionKey(key, undefined, index);
        }
      }
      const keyProvider = new KeyProvider({
        sharedKey: true,
        keySize: 256,
        ratchetWindowSize: 0,
        failureTolerance: -1,
      });
      const worker = new Worker(URL.createObjectURL(new Blob([options.workerSource])));
      const room = new Room(options.roomKey ? { encryption: { keyProvider, worker } } : {});
      if (options.roomKey) await keyProvider.fillKeyRing(options.roomKey);
      room.on(RoomEvent.TrackSubscribed, (track) => document.body.append(track.attach()));
      await room.connect(options.url, options.token);
    },
    { url: stackConfig.relay.url, token, roomKey, workerSource },
  );
}

/** Returns the first video keyframe, exactly as the relay forwards it. */
export async function captureKeyframe(page: Page, token: string) {
  const bytes = await page.evaluate(
    (options) =>
      new Promise<number[]>((resolve, reject) => {
        const room = new LivekitClient.Room();
        room.on(LivekitClient.RoomEvent.TrackSubscribed, ({ receiver }) => {
          const write = ({ type, data }: RTCEncodedVideoFrame) => {
            if (type === 'key') resolve([...new Uint8Array(data)]);
          };
          const { readable } = (receiver as ChromiumReceiver).createEncodedStreams();
          readable.pipeTo(new WritableStream({ write })).catch(reject);
        });
        const rtcConfig = { encodedInsertableStreams: true } as RTCConfiguration;
        room.connect(options.url, options.token, { rtcConfig }).catch(reject);
      }),
    { url: stackConfig.relay.url, token },
  );
  return Buffer.from(bytes);
}

import { FakeSocketServer } from '../../../../dev/FakeSocketServer';
import { REPLY_TIMEOUT_MS } from './Connection';
import { MAX_FRAME_BYTES } from './frames';
import {
  CLOSE_CODE_UNAUTHENTICATED,
  HEARTBEAT_INTERVAL_MS,
  RealtimeClient,
} from './RealtimeClient';

let server: FakeSocketServer;
let client: RealtimeClient;
let setOnline: (isOnline: boolean) => void;

beforeEach(async () => {
  jest.useFakeTimers();
  let accessToken = 'first-token';
  server = new FakeSocketServer();
  const network = {
    isOnline: async () => true,
    onChange(handler) {
      setOnline = handler;
      return jest.fn();
    },
  };
  client = new RealtimeClient({
    platform: { socket: server, network },
    serverUrl: 'https://conclave.test',
    tokens: {
      getAccessToken: () => accessToken,
      refresh: async () => (accessToken = 'refreshed-token'),
    },
  });
  client.start();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  client.stop();
  jest.useRealTimers();
});

describe('events', () => {
  it('passes event data to a subscriber', () => {
    const handler = jest.fn();
    client.on('ok', handler);

    server.replayFrames({ type: 'ok', data: {} });

    expect(handler).toHaveBeenCalledWith({});
  });

  it('ignores an event type that it does not know', () => {
    server.sendText('{"type": "future.event", "data": {}}');

    expect(client.getStatus()).toBe('connected');
  });
});

describe('requests', () => {
  it('resolves with the reply', async () => {
    await expect(client.request('heartbeat', {})).resolves.toMatchObject({ type: 'ok' });
  });

  it('rejects a refusal as permanent', async () => {
    const data = { status: 403, code: 'permission_denied', detail: 'Denied.' };
    server.createReply = () => ({ type: 'error', data });

    await expect(client.request('heartbeat', {})).rejects.toMatchObject({
      code: 'permission_denied',
      isTransient: false,
    });
  });

  it('rejects as transient when the socket drops before the reply', async () => {
    const reply = client.request('heartbeat', {});

    server.dropConnections();

    await expect(reply).rejects.toMatchObject({ isTransient: true });
  });

  it('rejects an oversized frame without sending it', async () => {
    const reply = client.request('heartbeat', { text: 'é'.repeat(MAX_FRAME_BYTES / 2) });

    await expect(reply).rejects.toMatchObject({ code: 'frame_too_large' });
    expect(server.receivedFrames).toEqual([]);
  });
});

describe('reconnection', () => {
  it('reconnects after the socket drops', async () => {
    const statuses = [];
    client.onStatusChange((status) => statuses.push(status));

    server.dropConnections();
    await jest.advanceTimersByTimeAsync(1000);

    expect(statuses).toEqual(['disconnected', 'connected']);
  });

  it('reconnects after a malformed frame', async () => {
    server.sendText('<html>');
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.receivedTokens).toHaveLength(2);
  });

  it('reconnects when a heartbeat is not answered', async () => {
    server.createReply = () => null;

    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + 1000);

    expect(server.receivedTokens).toHaveLength(2);
  });

  it('backs off while the server is unreachable', async () => {
    server.checkToken = () => 1006;

    server.dropConnections();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.receivedTokens.length).toBeGreaterThan(5);
    expect(server.receivedTokens.length).toBeLessThan(15);
  });

  it('skips the backoff delay when the network returns', async () => {
    setOnline(false);

    setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(client.getStatus()).toBe('connected');
  });

  it('refreshes a token that the server refuses', async () => {
    server.dropConnections(CLOSE_CODE_UNAUTHENTICATED);
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.receivedTokens).toEqual(['first-token', 'refreshed-token']);
  });

  it('does not reconnect after stop', async () => {
    server.dropConnections();

    client.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.receivedTokens).toHaveLength(1);
  });
});

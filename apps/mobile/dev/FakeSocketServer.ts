import type { SocketConnection, SocketFactory, SocketOptions } from '@/platform/socket';
import type { ClientFrame, ServerFrame } from '@/shared/services/realtime';

const CLOSE_CODE_ABNORMAL = 1006;

/** An in-memory stand-in for the server's socket, which replays scripted events in tests. */
export class FakeSocketServer implements SocketFactory {
  readonly receivedFrames: ClientFrame[] = [];
  /** The token of each connection attempt. */
  readonly receivedTokens: string[] = [];
  /** Returns the close code with which to refuse a handshake, or null to accept it. */
  checkToken: (token: string) => number | null = () => null;
  /** Returns the reply to a request, or null to lose the reply. */
  createReply: (frame: ClientFrame) => ServerFrame | null = () => ({ type: 'ok', data: {} });

  private readonly clients = new Set<SocketOptions>();

  connect(client: SocketOptions): SocketConnection {
    this.receivedTokens.push(client.token);
    void Promise.resolve().then(() => this.completeHandshake(client));
    return {
      send: (text) => void Promise.resolve().then(() => this.receiveFrame(client, text)),
      close: () => this.clients.delete(client),
    };
  }

  /** Sends `frames` in order to every connected client. */
  replayFrames(...frames: ServerFrame[]): void {
    for (const frame of frames) this.sendText(JSON.stringify(frame));
  }

  sendText(text: string): void {
    for (const client of this.clients) client.onMessage(text);
  }

  dropConnections(closeCode = CLOSE_CODE_ABNORMAL): void {
    const clients = [...this.clients];
    this.clients.clear();
    for (const client of clients) client.onClose(closeCode);
  }

  private completeHandshake(client: SocketOptions): void {
    const closeCode = this.checkToken(client.token);
    if (closeCode !== null) return client.onClose(closeCode);
    this.clients.add(client);
    client.onMessage(JSON.stringify({ type: 'ready', data: {} }));
  }

  private receiveFrame(client: SocketOptions, text: string): void {
    const { ref, ...frame } = JSON.parse(text);
    this.receivedFrames.push(frame);
    const reply = ref === undefined ? null : this.createReply(frame);
    if (reply) client.onMessage(JSON.stringify({ ...reply, ref }));
  }
}

import type { SocketConnection, SocketFactory } from '@/platform/socket';

import { ApiError } from '../api/ApiError';
import { decodeFrame, encodeFrame, type ClientEvents, type ServerFrame } from './frames';

export const REPLY_TIMEOUT_MS = 20_000;

interface ConnectionOptions {
  url: string;
  token: string;
  /** Receives every frame that is not the reply to a request. */
  onFrame(frame: ServerFrame): void;
  /** Called at most once, and not after `close`. `code` is set if the socket reported one. */
  onFailure(code?: number): void;
}

interface PendingRequest {
  resolve(frame: ServerFrame): void;
  reject(error: ApiError): void;
  timer: ReturnType<typeof setTimeout>;
}

export function createDisconnectedError(): ApiError {
  return new ApiError({ code: 'network_error', message: 'The socket is not connected.' });
}

/** One socket. It matches replies to requests, and fails when the server stops answering. */
export class Connection {
  private readonly socket: SocketConnection;
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private readonly handshakeTimer = setTimeout(() => this.fail(), REPLY_TIMEOUT_MS);
  private nextRef = 1;
  private isClosed = false;

  constructor(
    socketFactory: SocketFactory,
    private readonly options: ConnectionOptions,
  ) {
    this.socket = socketFactory.connect({
      url: options.url,
      token: options.token,
      onMessage: (text) => this.handleMessage(text),
      onClose: (code) => this.fail(code),
    });
  }

  send(type: keyof ClientEvents, data: unknown): void {
    this.socket.send(encodeFrame(type, data));
  }

  request(type: keyof ClientEvents, data: unknown): Promise<ServerFrame> {
    return new Promise((resolve, reject) => {
      const ref = this.nextRef++;
      this.socket.send(encodeFrame(type, data, ref));
      const timer = setTimeout(() => this.fail(), REPLY_TIMEOUT_MS);
      this.pendingRequests.set(ref, { resolve, reject, timer });
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.handshakeTimer);
    this.socket.close();
    for (const { reject, timer } of this.pendingRequests.values()) {
      clearTimeout(timer);
      reject(createDisconnectedError());
    }
    this.pendingRequests.clear();
  }

  private fail(code?: number): void {
    if (this.isClosed) return;
    this.close();
    this.options.onFailure(code);
  }

  private handleMessage(text: string): void {
    if (this.isClosed) return;
    const frame = decodeFrame(text);
    // Reconnecting triggers a catch-up, which recovers whatever the unreadable frame carried.
    if (!frame) return this.fail();
    if (frame.type === 'ready') clearTimeout(this.handshakeTimer);
    if (frame.ref === undefined) this.options.onFrame(frame);
    else this.settleRequest(frame.ref, frame);
  }

  private settleRequest(ref: number, reply: ServerFrame): void {
    const request = this.pendingRequests.get(ref);
    if (!request) return;
    this.pendingRequests.delete(ref);
    clearTimeout(request.timer);
    if (reply.type !== 'error') return request.resolve(reply);
    const { code, status, detail } = reply.data;
    request.reject(new ApiError({ code, status, message: detail }));
  }
}

import EventEmitter from 'eventemitter3';

import type { Network } from '@/platform/network';
import type { SocketFactory } from '@/platform/socket';
import { getBackoffDelayMs } from '@/shared/utils/backoff';

import { Connection, createDisconnectedError } from './Connection';
import type { ClientEvents, ServerEvents, ServerFrame } from './frames';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const CLOSE_CODE_UNAUTHENTICATED = 4401;

/** `connecting` lasts until the first attempt ends; during later attempts it is `disconnected`. */
export type RealtimeStatus = 'connecting' | 'connected' | 'disconnected';

interface RealtimeOptions {
  platform: { socket: SocketFactory; network: Network };
  serverUrl: string;
  tokens: { getAccessToken(): string; refresh(): Promise<unknown> };
}

/** The socket to the server, which reconnects from `start` until `stop`. */
export class RealtimeClient {
  private readonly serverEvents = new EventEmitter();
  private readonly clientEvents = new EventEmitter<{ status: [RealtimeStatus]; heartbeat: [] }>();
  private status: RealtimeStatus = 'connecting';
  private connection: Connection | null = null;
  private failureCount = 0;
  /** Fires the next heartbeat while connected, and the next attempt while disconnected. */
  private timer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromNetwork: (() => void) | null = null;

  constructor(private readonly options: RealtimeOptions) {}

  start(): void {
    this.unsubscribeFromNetwork = this.options.platform.network.onChange((isOnline) => {
      if (isOnline) this.checkConnection();
      else this.handleFailure();
    });
    this.connect();
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.disconnect();
  }

  /** Skips the backoff delay, or probes the open socket, which a suspension may have broken. */
  checkConnection(): void {
    if (this.status === 'connected') this.sendHeartbeat();
    else this.connect();
  }

  getStatus = (): RealtimeStatus => this.status;

  onStatusChange = (handler: (status: RealtimeStatus) => void): (() => void) => {
    this.clientEvents.on('status', handler);
    return () => this.clientEvents.off('status', handler);
  };

  onHeartbeat(handler: () => void): () => void {
    this.clientEvents.on('heartbeat', handler);
    return () => this.clientEvents.off('heartbeat', handler);
  }

  on<Type extends keyof ServerEvents>(
    type: Type,
    handler: (data: ServerEvents[Type]) => void,
  ): () => void {
    this.serverEvents.on(type, handler);
    return () => this.serverEvents.off(type, handler);
  }

  /** Sends an event that may be lost, such as typing. It is dropped while disconnected. */
  send<Type extends keyof ClientEvents>(type: Type, data: ClientEvents[Type]): void {
    if (this.status === 'connected') this.connection?.send(type, data);
  }

  /** Resolves with the reply. Rejects with an `ApiError`, which is transient unless refused. */
  async request<Type extends keyof ClientEvents>(
    type: Type,
    data: ClientEvents[Type],
  ): Promise<ServerFrame> {
    if (this.status !== 'connected' || !this.connection) throw createDisconnectedError();
    return this.connection.request(type, data);
  }

  private connect(): void {
    const isStarted = this.unsubscribeFromNetwork !== null;
    if (!isStarted || this.connection) return;
    clearTimeout(this.timer);
    const { platform, serverUrl, tokens } = this.options;
    this.connection = new Connection(platform.socket, {
      url: `${serverUrl.replace(/^http/, 'ws')}/socket`,
      token: tokens.getAccessToken(),
      onFrame: (frame) => this.handleFrame(frame),
      onFailure: (code) => this.handleFailure(code),
    });
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = null;
    this.setStatus('disconnected');
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.failureCount = 0;
      this.scheduleHeartbeat();
      this.setStatus('connected');
    }
    this.serverEvents.emit(frame.type, frame.data);
  }

  private handleFailure(closeCode?: number): void {
    this.disconnect();
    const connect = (): void => this.connect();
    // A refused refresh ends the session, which stops this client before `connect` runs.
    const refreshAndConnect = (): void => void this.options.tokens.refresh().then(connect, connect);
    this.timer = setTimeout(
      closeCode === CLOSE_CODE_UNAUTHENTICATED ? refreshAndConnect : connect,
      getBackoffDelayMs(this.failureCount++),
    );
  }

  private scheduleHeartbeat(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  private sendHeartbeat(): void {
    this.scheduleHeartbeat();
    this.request('heartbeat', {}).then(
      () => this.clientEvents.emit('heartbeat'),
      // The connection has already reported the failure to `handleFailure`.
      () => undefined,
    );
  }

  private setStatus(status: RealtimeStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.clientEvents.emit('status', status);
  }
}

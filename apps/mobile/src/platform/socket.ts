export interface SocketOptions {
  url: string;
  token: string;
  onMessage(text: string): void;
  /** Also called when the connection cannot be opened. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface SocketFactory {
  connect(options: SocketOptions): SocketConnection;
}

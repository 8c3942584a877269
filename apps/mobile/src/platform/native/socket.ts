import type { SocketFactory } from '../socket';

// React Native's WebSocket takes a third argument, which the DOM type declarations lack.
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const socket: SocketFactory = {
  connect({ url, token, onMessage, onClose }) {
    const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
    const headers = { Authorization: `Bearer ${token}` };
    const webSocket = new NativeWebSocket(url, undefined, { headers });
    webSocket.onmessage = (event) => onMessage(String(event.data));
    webSocket.onclose = (event) => onClose(event.code);
    return webSocket;
  },
};

import type { SocketFactory } from '@/platform/socket';

/** A browser cannot set handshake headers; the development server reads these subprotocols. */
export const socket: SocketFactory = {
  connect({ url, token, onMessage, onClose }) {
    const webSocket = new WebSocket(url, ['bearer', token]);
    webSocket.onmessage = (event) => onMessage(String(event.data));
    webSocket.onclose = (event) => onClose(event.code);
    return webSocket;
  },
};

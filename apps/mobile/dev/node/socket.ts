import WebSocket from 'ws';

import type { SocketFactory } from '@/platform/socket';

export const socket: SocketFactory = {
  connect({ url, token, onMessage, onClose }) {
    const webSocket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    webSocket.on('message', (data) => onMessage(String(data)));
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('close', onClose);
    return webSocket;
  },
};

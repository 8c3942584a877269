import { socket } from './socket';

describe('socket', () => {
  it('sends the token in the Authorization header', () => {
    const WebSocketMock = jest.fn();
    Object.assign(globalThis, { WebSocket: WebSocketMock });

    socket.connect({
      url: 'wss://conclave.test/socket',
      token: 'access-token',
      onMessage: jest.fn(),
      onClose: jest.fn(),
    });

    expect(WebSocketMock).toHaveBeenCalledWith('wss://conclave.test/socket', undefined, {
      headers: { Authorization: 'Bearer access-token' },
    });
  });
});

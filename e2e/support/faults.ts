import type { PlatformServices } from '@/platform';
import type { ServerFrame } from '@/shared/services/realtime';

import type { NodeClient } from './messaging';

/** Sits between a client and its socket. Pass it to `clients.create` as the options. */
export class SocketProxy {
  /** Returns the frames that the client receives in place of `frame`. */
  transform: (frame: ServerFrame) => ServerFrame[] = (frame) => [frame];
  readonly sentFrames: { type: string; data: Record<string, unknown> }[] = [];
  readonly receivedFrames: ServerFrame[] = [];
  inject: (frame: ServerFrame) => void = () => undefined;
  disconnect: () => void = () => undefined;

  overridePlatform = ({ socket }: PlatformServices): Partial<PlatformServices> => ({
    socket: {
      connect: (options) => {
        this.inject = (frame) => options.onMessage(JSON.stringify(frame));
        this.disconnect = () => options.onClose(1006);
        const connection = socket.connect({
          ...options,
          onMessage: (text) => {
            const frame = JSON.parse(text);
            this.receivedFrames.push(frame);
            for (const result of this.transform(frame)) options.onMessage(JSON.stringify(result));
          },
        });
        return {
          close: () => connection.close(),
          send: (text) => {
            this.sentFrames.push(JSON.parse(text));
            connection.send(text);
          },
        };
      },
    },
  });
}

/** Rewrites the body of each HTTP response whose path contains `path`, until the client restarts. */
export function rewriteResponses<Body>(
  client: NodeClient,
  path: string,
  rewrite: (body: Body) => Body,
) {
  const { interceptors } = client.services.http;
  const interceptorId = interceptors.response.use((response) =>
    response.config.url?.includes(path) ? { ...response, data: rewrite(response.data) } : response,
  );
  return () => interceptors.response.eject(interceptorId);
}

export function flipLastBit(base64: string) {
  const bytes = Buffer.from(base64, 'base64');
  bytes[bytes.length - 1]! ^= 1;
  return bytes.toString('base64');
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface FakeRequest {
  route: string;
  query: Record<string, string>;
  authorization: string | undefined;
  body: Record<string, unknown>;
}

export type FakeResponse = { status?: number; body?: unknown } | 'disconnect';
type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createErrorResponse(status: number, code: string, attr: string | null = null) {
  return { status, body: { type: 'client_error', errors: [{ code, detail: code, attr }] } };
}

/** An HTTP server on loopback that records requests. A route is `METHOD /path`. */
export class FakeApiServer {
  url = '';
  readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, Handler>();
  private readonly server = createServer((request, response) => this.handle(request, response));

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  setRoute(route: string, response: FakeResponse | Handler) {
    this.handlers.set(route, typeof response === 'function' ? response : () => response);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  private async handle(message: IncomingMessage, response: ServerResponse) {
    const { pathname, searchParams } = new URL(message.url!, this.url);
    // `stop` aborts background requests that are still arriving.
    const [content] = await Promise.allSettled([text(message)]);
    if (content.status === 'rejected') return;
    const request = {
      route: `${message.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      authorization: message.headers.authorization,
      body: JSON.parse(content.value || '{}'),
    };
    this.requests.push(request);
    const result =
      (await this.handlers.get(request.route)?.(request)) ?? createErrorResponse(404, 'not_found');
    if (result === 'disconnect') return response.destroy();
    response.writeHead(result.status ?? 200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(result.body ?? {}));
  }
}

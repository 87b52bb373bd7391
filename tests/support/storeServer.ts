import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export type StoreServer = {
  origin: string;
  authorizationHeaders: string[];
  /** Sets the JSON response for `path`. Every other path returns status 404. */
  setResponse(path: string, status: number, body?: object): void;
  /** Closes each later connection without a response. */
  dropConnections(): void;
  stop(): void;
};

/** Starts an HTTP server on a free loopback port, in place of a store's server API. */
export async function startStoreServer(): Promise<StoreServer> {
  const responses = new Map<string, { status: number; body: object }>();
  const authorizationHeaders: string[] = [];
  const server = createServer((request, response) => {
    authorizationHeaders.push(request.headers.authorization ?? '');
    const { status, body } = responses.get(request.url ?? '') ?? { status: 404, body: {} };
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    authorizationHeaders,
    setResponse(path, status, body = {}) {
      responses.set(path, { status, body });
    },
    dropConnections() {
      server.prependListener('request', (request) => request.socket.destroy());
    },
    stop() {
      server.close();
    },
  };
}

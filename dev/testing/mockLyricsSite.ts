import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import { isEmulatorInDocker } from '@/dev/emulator';

/** The port of FETCH_LYRICS_TEST_HOSTS in supabase/functions/.env. */
const PORT = 8190;

type RouteHandler = (response: ServerResponse) => void;

export interface MockLyricsSite {
  /** The `hostname:port` at which Edge Functions reach the site. */
  host: string;
  requestedPaths: string[];
  close: () => Promise<void>;
}

export function respondWith(body: string | Buffer, contentType = 'text/html'): RouteHandler {
  return (response) => response.writeHead(200, { 'Content-Type': contentType }).end(body);
}

export function respondWithStatus(status: number, headers?: Record<string, string>): RouteHandler {
  return (response) => response.writeHead(status, headers).end();
}

/** Serves `routes` by path, and HTTP 404 otherwise. Only one site can run at a time. */
export async function startMockLyricsSite(
  routes: Record<string, RouteHandler>,
): Promise<MockLyricsSite> {
  const requestedPaths: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requestedPaths.push(url);
    const handleRoute = routes[url] ?? respondWithStatus(404);
    handleRoute(response);
  });
  const isInDocker = isEmulatorInDocker();
  // On Linux, a container cannot reach the host's loopback interface.
  server.listen(PORT, isInDocker && process.platform === 'linux' ? '0.0.0.0' : '127.0.0.1');
  await once(server, 'listening');

  return {
    host: `${isInDocker ? 'host.docker.internal' : '127.0.0.1'}:${PORT}`,
    requestedPaths,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

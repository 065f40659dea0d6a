import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { ScriptFailure } from './script';

/**
 * Serves an exported site to this computer only, with index.html for every route. It never moves
 * to another port: a browser keeps its library per port, so the songs would seem to be gone.
 */
export async function serveSite(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new ScriptFailure(`Port ${port} is in use. Stop the program that has it and try again.`);
  }
  return server;
}

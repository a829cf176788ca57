import { afterAll } from 'vitest';
import { openServer } from './openServer';

/** The real server on loopback and a real database, until the test file ends. */
export async function startServer(options) {
  const server = await openServer(options);
  afterAll(server.close);
  return server;
}

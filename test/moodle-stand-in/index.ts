/** A small in-memory server that answers as Moodle's mobile web service does, traps included. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createHttpApp } from './http-app';
import type { Site } from './site';

export * from './builders';
export { buildFile, getToken, getUnixTime, type Role, type Site, type User } from './site';

export const SITE_DEFAULTS = {
  typeoflogin: 1,
  maxUploadBytes: 30 * 2 ** 20,
  maxRequestBytes: 40 * 2 ** 20,
  outage: null,
  loseNextReplyOf: null,
  beforeCall: null,
} satisfies Partial<Site>;

export async function startMoodleStandIn(port = 0): Promise<{ site: Site; close(): void }> {
  const server = createServer();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const site: Site = {
    ...SITE_DEFAULTS,
    url,
    lastId: 0,
    users: [],
    courses: [],
    drafts: new Map(),
  };
  const handleRequest = getRequestListener(createHttpApp(site).fetch);
  server.on('request', (request, response) => void handleRequest(request, response));
  return { site, close: () => server.close().closeAllConnections() };
}

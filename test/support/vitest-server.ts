import { afterAll, afterEach } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

/** Starts one server for the calling test file. Await it at the file's top level. */
export async function startServerForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterEach(async () => {
    await server.runCleanups();
    server.clock.reset();
  });
  afterAll(() => server.close());
  return server;
}

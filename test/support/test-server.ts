/** The real server on a throw-away database, directory and SMTP server. */
import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '@halaqa/dev/postgres';
import { readSettings, startServer, type RunningServer, type ServerOptions } from '@halaqa/server';
import { startMailbox } from './mailbox';
import { startTcpProxy } from './tcp-proxy';

export interface TestServerOptions extends Omit<ServerOptions, 'settings'> {
  /** Environment variables to add or replace. */
  settings?: Record<string, string>;
}

function createTestClock() {
  let frozenMs: number | undefined;
  let offsetMs = 0;
  return {
    now: () => new Date((frozenMs ?? Date.now()) + offsetMs),
    advance: (durationMs: number) => void (offsetMs += durationMs),
    freezeAt: (instant: string) => void ([frozenMs, offsetMs] = [Date.parse(instant), 0]),
    reset: () => void ([frozenMs, offsetMs] = [undefined, 0]),
  };
}

export async function startTestServer(options: TestServerOptions = {}) {
  const databaseName = `halaqa_test_${randomBytes(6).toString('hex')}`;
  const mailbox = await startMailbox();
  const clock = createTestClock();
  const cleanups: (() => unknown)[] = [];
  let running: RunningServer | undefined;
  // The proxy keeps the address the same across restarts.
  const proxy = await startTcpProxy(() => running?.url);
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(databaseName),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Halaqa <halaqa@halaqa.test>',
    PUBLIC_URL: proxy.url,
    PORT: '0',
    STORAGE_DIR: await mkdtemp(join(tmpdir(), 'halaqa-test-')),
    LOG_LEVEL: 'error',
    ...options.settings,
  });
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL, max: 1 });
  const runQuery = async (text: string, values?: unknown[]) =>
    (await pool.query(text, values)).rows;

  async function startInstance() {
    running = await startServer({ clock, ...options, settings });
  }

  async function stopInstance() {
    const stopping = running;
    running = undefined;
    proxy.dropConnections();
    await stopping?.close();
  }

  async function waitForDueJobs() {
    const dueJobsQuery =
      'select from graphile_worker.jobs where run_at <= now() and last_error is null';
    while ((await runQuery(dueJobsQuery)).length > 0) await waitForTimeout(25);
  }

  await startInstance();
  return {
    url: proxy.url,
    settings,
    mailbox,
    clock,
    query: runQuery,
    start: startInstance,
    stop: stopInstance,
    waitForDueJobs,
    /** Runs a scheduled job now, and waits for it and for the jobs that it enqueues. */
    async runJob(name: string) {
      await runQuery('select graphile_worker.add_job($1)', [name]);
      await waitForDueJobs();
    },
    async listStoredFiles() {
      const entries = await readdir(settings.STORAGE_DIR, { recursive: true, withFileTypes: true });
      return entries
        .filter(entry => entry.isFile())
        .map(entry => join(entry.parentPath, entry.name));
    },
    /** Registers something to close before the server, such as a socket. */
    addCleanup: (cleanup: () => unknown) => void cleanups.push(cleanup),
    async runCleanups() {
      for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    },
    async close() {
      await this.runCleanups();
      await stopInstance();
      await Promise.all([proxy.close(), mailbox.close(), pool.end()]);
      await rm(settings.STORAGE_DIR, { recursive: true });
      await dropDatabase(databaseName);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

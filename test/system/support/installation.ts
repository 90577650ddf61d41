/** Runs the production build as separate processes, on a throw-away database and directory. */
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readlink, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { dropDatabase, ensureDatabase } from '@halaqa/dev/postgres';
import { startMailbox } from '../../support/mailbox';
import { findFreePort, startProcess } from './processes';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../apps/server/dist', import.meta.url));

export const runProgram = promisify(execFile);

export async function queryDatabase(connectionString: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Everything is removed when the calling test ends. */
export async function createInstallation(overrides = {}) {
  const databaseName = `halaqa_test_${randomBytes(6).toString('hex')}`;
  const directory = await mkdtemp(join(tmpdir(), 'halaqa-system-'));
  const mailbox = await startMailbox();
  const settings = {
    DATABASE_URL: await ensureDatabase(databaseName),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Halaqa <halaqa@halaqa.test>',
    PUBLIC_URL: 'http://halaqa.test',
    STORAGE_DIR: join(directory, 'files'),
    ...overrides,
  };
  // Vitest runs these hooks in reverse order, so this one runs after the nodes have stopped.
  onTestFinished(async () => {
    await mailbox.close();
    await rm(directory, { recursive: true });
    await dropDatabase(databaseName);
  });
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH$|PG)/.test(name));
  const env = { ...Object.fromEntries(inherited), ...settings };

  /** The result also serves as the `server` of the builders. `wrapper` precedes the command. */
  async function startNode({ settings: nodeSettings = {}, wrapper = [] } = {}) {
    const port = await findFreePort();
    let child;
    async function launchNode() {
      child = startProcess([...wrapper, process.execPath, join(BUILD_DIRECTORY, 'main.js')], {
        cwd: directory,
        env: { ...env, PORT: port, ...nodeSettings },
      });
      await child.waitUntil(output => output.includes('Server is listening'));
    }
    onTestFinished(() => child.kill());
    await launchNode();
    return {
      url: `http://127.0.0.1:${port}`,
      mailbox,
      clock: { now: () => new Date() },
      addCleanup: onTestFinished,
      start: launchNode,
      kill: (signal?: NodeJS.Signals) => child.kill(signal),
      getOutput: () => child.getOutput(),
      /** As the node sees them, which may be in its own mount namespace. */
      async listStoredFiles() {
        const path = `/proc/${child.pid}/root${settings.STORAGE_DIR}`;
        const entries = await readdir(path, { recursive: true, withFileTypes: true });
        return entries.filter(entry => entry.isFile()).map(entry => entry.name);
      },
      async listOpenStoredFiles() {
        const path = `/proc/${child.pid}/fd`;
        const targets = await Promise.all(
          (await readdir(path)).map(descriptor => readlink(join(path, descriptor)).catch(() => ''))
        );
        return targets.filter(target => target.startsWith(settings.STORAGE_DIR));
      },
    };
  }

  return {
    databaseName,
    directory,
    settings,
    mailbox,
    startNode,
    query: (text: string, values?: unknown[]) => queryDatabase(settings.DATABASE_URL, text, values),
    /** Resolves with the command's output, and rejects if its exit code is not 0. */
    async runAdmin(...args: string[]) {
      const script = join(BUILD_DIRECTORY, 'admin.js');
      return (await runProgram(process.execPath, [script, ...args], { cwd: directory, env }))
        .stdout;
    },
  };
}

/** `npm run dev`: the server and the browser app on one address, with the sample class. */
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createServer as createViteServer } from 'vite';
import { readSettings, startServer } from '@halaqa/server';
import { ensureDatabase } from './postgres';
import { startSampleMoodle } from './sample-class/moodle';
import { PEOPLE, SAMPLE_PASSWORD } from './sample-class/people';
import { seedSampleClass } from './sample-class/seed';
import { terminalMailer } from './terminal-mailer';

const environment: NodeJS.Dict<string> = process.env;
const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const { HOST = 'localhost', PORT = '3000', DEV_DATABASE_SUFFIX } = environment;
/** The name always starts with `halaqa_dev`, so test logins never land in a real database. */
const DATABASE_NAME = DEV_DATABASE_SUFFIX ? `halaqa_dev_${DEV_DATABASE_SUFFIX}` : 'halaqa_dev';
const DATA_DIRECTORY = join(ROOT_DIRECTORY, '.data', DATABASE_NAME);

/** A random secret that is kept, so that sign-ins survive a restart. */
function readOrCreateSecret(): string {
  const path = join(DATA_DIRECTORY, 'auth-secret');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(path)) writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

async function startDevelopment(): Promise<void> {
  const publicUrl = `http://localhost:${PORT}`;
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(DATABASE_NAME),
    AUTH_SECRET: readOrCreateSecret(),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Halaqa <halaqa@halaqa.test>',
    SUPPORT_EMAIL: 'support@halaqa.test',
    MOODLE_URL: await startSampleMoodle(Number(PORT) + 1),
    PUBLIC_URL: publicUrl,
    PORT: '0',
    STORAGE_DIR: join(DATA_DIRECTORY, 'files'),
    LOG_LEVEL: 'warn',
  });
  await seedSampleClass(settings);
  const server = await startServer({ settings, mailer: terminalMailer });
  const vite = await createViteServer({
    root: join(ROOT_DIRECTORY, 'apps/web'),
    clearScreen: false,
    server: {
      host: HOST,
      port: Number(PORT),
      strictPort: true,
      proxy: { '^/(?!app(/|$)|$)': { target: server.url, ws: true } },
    },
  });
  await vite.listen();

  console.log(`\nHalaqa is running at ${publicUrl}/app/\n`);
  console.log(`Test logins, all with the password ${SAMPLE_PASSWORD}`);
  for (const { email, role, language } of Object.values(PEOPLE)) {
    console.log(`  ${email.padEnd(22)}${role.padEnd(10)}${language}`);
  }
  console.log('\nUsernames of the Moodle stand-in, to connect in Profile with the same password');
  console.log(`  ${Object.keys(PEOPLE).join(', ')}`);
  console.log('\nMail, such as sign-up codes, is printed here.');
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

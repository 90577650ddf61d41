/** Finds the developer's PostgreSQL server, and creates and drops databases on it. */
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const environment: NodeJS.Dict<string> = process.env;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const EXAMPLE = 'DATABASE_URL=postgres://user:password@localhost:5432/postgres';

export class PostgresSetupError extends Error {
  override readonly name = 'PostgresSetupError';
}

/** Returns the URL of `database` on the server that `DATABASE_URL` or `PG*` name, else the local one. */
export function buildDatabaseUrl(database: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = environment;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${database}`);
  // A local socket is preferred, because it usually needs no password.
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`)
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER,
  });
  return `postgres:///${database}?${parameters.toString()}`;
}

function explainFailure(error: NodeJS.ErrnoException, { user, host, port }: pg.Client): string {
  if (error.code === '42501') {
    return `PostgreSQL role "${user}" may not create databases. As a superuser, run: ALTER ROLE "${user}" CREATEDB;`;
  }
  if (error.code === '28P01' || /password must be/.test(error.message)) {
    return `PostgreSQL refused the password of role "${user}". Set PGUSER and PGPASSWORD, or ${EXAMPLE}`;
  }
  if (error.code === '28000') {
    return `PostgreSQL has no role "${user}" that you can use (${error.message}). As a superuser, run: createuser --createdb ${user}`;
  }
  return `No PostgreSQL server answers at ${host}:${port} (${error.code ?? error.message}). Start it, or set ${EXAMPLE}`;
}

async function runAsAdministrator(run: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 30_000,
  });
  try {
    await client.connect();
    await run(client);
  } catch (error) {
    throw new PostgresSetupError(explainFailure(error as NodeJS.ErrnoException, client));
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runAsAdministrator(async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
    );
  });
  return buildDatabaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return runAsAdministrator(client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)}`)
  );
}

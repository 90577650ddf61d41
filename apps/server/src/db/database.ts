/** The PostgreSQL connection pool and small query helpers. */
import { like, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { foldForSearch } from '@halaqa/contract';
import { unwrapQueryError } from '../log';

const UNIQUE_VIOLATION = '23505';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString, max: 12, connectionTimeoutMillis: 10_000 });
  const logLostConnection = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  // The pool reports errors of idle clients only; a checked-out client needs its own listener.
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the only row of a statement that always produces one. */
export function takeSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

/** Matches rows whose folded `column` contains `query`, with `%` and `_` taken literally. */
export function containsSearchText(column: Column, query: string): SQL {
  return like(column, `%${foldForSearch(query).replace(/[\\%_]/g, '\\$&')}%`);
}

/** Runs `read` with every query seeing the same committed state. */
export function readSnapshot<Result>(
  db: Database,
  read: (tx: Executor) => Promise<Result>
): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION;
}

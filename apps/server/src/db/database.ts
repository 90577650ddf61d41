/** The PostgreSQL connection pool and small query helpers. */
import { like, sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { foldForSearch } from '@halaqa/contract';
import { unwrapQueryError } from '../log';

const UNIQUE_VIOLATION = '23505';
const CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

/** A select that can be awaited or prepared. */
export interface Selection<Row> extends PromiseLike<Row[]> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Row[]> };
}

/** The long-lived handle on the connection of each open transaction. */
const connectionsByTransaction = new WeakMap<Executor, Executor>();

/**
 * Drizzle never releases a pooled client whose `begin` failed, so dropped connections would
 * exhaust the pool. This checks the client out itself and gives Drizzle only that client.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (run, config) => {
    const client = await pool.connect();
    const db = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
    databasesByClient.set(client, db);
    const result = db.transaction(tx => {
      connectionsByTransaction.set(tx, db);
      return run(tx);
    }, config);
    return result.finally(() => client.release());
  };
}

export function openDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    // A new connection must prepare and plan every statement again.
    min: 4,
    max: 12,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Releases the room locks of a node that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 60_000,
    // On large tables, PostgreSQL would spend 20 ms compiling a query that runs in less than one.
    options: '-c jit=off',
  });
  const logLostConnection = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  // The pool reports errors of idle clients only; a checked-out client needs its own listener.
  pool.on('error', logLostConnection);
  pool.on('connect', client => client.on('error', logLostConnection));
  const db = drizzle({ client: pool, casing: CASING });
  db.transaction = createTransactionRunner(pool);
  return db;
}

/**
 * For frequent queries, whose SQL costs more to build and to plan than to run. `name` must be
 * unique, and `build` must use `sql.placeholder` for every value that varies.
 */
export function definePreparedQuery<Query>(
  name: string,
  build: (executor: Executor) => { prepare(name: string): Query }
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return executor => {
    const owner = connectionsByTransaction.get(executor) ?? executor;
    const query = queries.get(owner) ?? build(owner).prepare(name);
    queries.set(owner, query);
    return query;
  };
}

/**
 * An array placeholder for a prepared query. The subquery hides the array's length, for which
 * PostgreSQL would otherwise plan the query again at each execution.
 */
export function bindArray(name: string, elementType: 'uuid' | 'integer'): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${sql.placeholder(name)}::${arrayType})::${arrayType}`;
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

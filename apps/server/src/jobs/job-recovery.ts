/**
 * Unlocks abandoned jobs, which graphile-worker would keep locked for four hours. Each node holds
 * an advisory lock on its worker pool's id, and PostgreSQL releases that lock when the node dies.
 */
import pg from 'pg';
import type { ServerContext } from '../context';
import { startPeriodicTask, type PeriodicTask } from '../operations/periodic-task';

const RECOVERY_INTERVAL_MS = 5000;

/** Lets PostgreSQL notice within a minute that a host has vanished without closing its sockets. */
const ENABLE_KEEPALIVES = `
  set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3`;

/** `$2` says that this node's pool `$1` is idle: it then holds only jobs whose result was lost. */
const UNLOCK_ABANDONED_JOBS = `
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs
  where case
    when locked_by = $1 then $2 and locked_at < now() - interval '15 seconds'
    else pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  end
  having count(*) > 0`;

export async function startJobRecovery(
  { settings, logger }: ServerContext,
  poolId: string,
  isPoolIdle: () => boolean
): Promise<PeriodicTask> {
  let lockHolder: pg.Client | undefined;

  async function acquirePoolLock(): Promise<void> {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
    });
    client.on('error', error => logger.warn({ err: error }, 'Job recovery connection lost'));
    await client.connect();
    try {
      await client.query(ENABLE_KEEPALIVES);
      await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [poolId]);
    } catch (error) {
      await client.end();
      throw error;
    }
    lockHolder = client.once('end', () => (lockHolder = undefined));
  }

  await acquirePoolLock();
  const task = startPeriodicTask(logger, 'Job recovery', RECOVERY_INTERVAL_MS, async () => {
    // After a database restart, the other nodes get one interval to take their locks again.
    if (lockHolder) await lockHolder.query(UNLOCK_ABANDONED_JOBS, [poolId, isPoolIdle()]);
    else await acquirePoolLock();
  });

  return {
    async stop() {
      await task.stop();
      await lockHolder?.end();
    },
  };
}

/** Defines background jobs, and enqueues them in the transaction that causes them. */
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Executor } from '../db/database';

/** A job may run more than once, so `run` must be idempotent. A throw retries it with backoff. */
export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression, for a job that also runs periodically. */
  schedule?: string;
  maxAttempts?: number;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

export interface EnqueueOptions {
  delayMs?: number;
  /** Replaces a waiting job that has the same key. */
  key?: string;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  /** Jobs with a lower number run first. */
  priority?: number;
}

/** Enqueues one run of `job` per entry, in one statement. */
export async function enqueueJobs<Payload>(
  executor: Executor,
  job: Job<Payload>,
  entries: (EnqueueOptions & { payload: Payload })[]
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(entry => ({ ...entry, payload: JSON.stringify(entry.payload) }));
  await executor.execute(sql`
    select from json_to_recordset(${JSON.stringify(rows)})
      entry(payload text, "delayMs" float, "queueName" text, priority int, key text),
    graphile_worker.add_job(
      identifier := ${job.name},
      payload := entry.payload::json,
      run_at := now() + entry."delayMs" * interval '1 millisecond',
      max_attempts := ${job.maxAttempts ?? null},
      queue_name := entry."queueName",
      priority := entry.priority,
      job_key := entry.key
    )`);
}

export function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  options?: EnqueueOptions
): Promise<void> {
  return enqueueJobs(executor, job, [{ ...options, payload }]);
}

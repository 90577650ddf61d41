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

export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key, queueName, priority = 0 }: EnqueueOptions = {}
): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.add_job(
      identifier := ${job.name},
      payload := ${JSON.stringify(payload)}::json,
      run_at := now() + ${delayMs} * interval '1 millisecond',
      max_attempts := ${job.maxAttempts ?? null},
      queue_name := ${queueName ?? null},
      priority := ${priority},
      job_key := ${key ?? null}
    )`);
}

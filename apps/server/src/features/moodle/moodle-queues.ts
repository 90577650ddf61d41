/** Runs Moodle's jobs in a few serial queues, so that a slow Moodle cannot occupy every worker. */
import { crc32 } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { enqueueJobs, type Job } from '../../jobs/job';

const QUEUE_PREFIX = 'moodle:';
const QUEUE_COUNT = 4;

/** Lets what a person asked for overtake scheduled work. */
export const SCHEDULED_PRIORITY = 10;

/** Jobs with the same payload replace each other while waiting, and never run at the same time. */
export function enqueueMoodleJobs<Payload extends Record<keyof Payload, string>>(
  executor: Executor,
  job: Job<Payload>,
  payloads: Payload[],
  priority?: number
): Promise<void> {
  const entries = payloads.map(payload => {
    const key = [job.name, ...Object.values<string>(payload).sort()].join(':');
    return { payload, key, queueName: QUEUE_PREFIX + (crc32(key) % QUEUE_COUNT), priority };
  });
  // Replacing jobs in one order prevents a deadlock between concurrent calls.
  entries.sort((first, second) => first.key.localeCompare(second.key));
  return enqueueJobs(executor, job, entries);
}

/** A queue that a crashed server held would otherwise stay locked for four hours. */
export async function releaseAbandonedQueues(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where starts_with(queue_name, ${QUEUE_PREFIX}) and locked_at < now() - interval '20 minutes'
    ))`);
}

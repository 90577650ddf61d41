/** Runs the background jobs on graphile-worker. */
import { EventEmitter } from 'node:events';
import { Logger, parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import { serializeError } from '../log';
import type { Job } from './job';
import { startJobRecovery } from './job-recovery';

function createTask(context: ServerContext, job: Job): Task {
  return payload =>
    job.run(context, payload).catch((error: unknown) => {
      context.logger.warn({ err: error, job: job.name }, 'Job attempt failed');
      // graphile-worker stores and logs what is thrown.
      throw new Error(serializeError(error).message);
    });
}

export async function startJobRunner(
  context: ServerContext,
  jobs: Job[]
): Promise<{ stop(): Promise<void> }> {
  const events: WorkerEvents = new EventEmitter();
  const poolId = new Promise<string>(resolve =>
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id))
  );
  let runningCount = 0;
  events.on('job:start', () => (runningCount += 1));
  events.on('job:complete', () => (runningCount -= 1));

  const runner = await run({
    pgPool: context.db.$client,
    concurrency: 8,
    noHandleSignals: true,
    events,
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : []
      )
    ),
  });
  const recovery = await startJobRecovery(context, await poolId, () => runningCount === 0);

  return {
    async stop() {
      await runner.stop();
      await recovery.stop();
    },
  };
}

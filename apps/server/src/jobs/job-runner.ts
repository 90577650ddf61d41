/** Runs the background jobs on graphile-worker. */
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import { unwrapQueryError } from '../log';
import type { Job } from './job';

function createTask(context: ServerContext, job: Job): Task {
  return payload =>
    job.run(context, payload).catch((error: unknown) => {
      context.logger.warn({ err: error, job: job.name }, 'Job attempt failed');
      throw unwrapQueryError(error);
    });
}

export function startJobRunner(context: ServerContext, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: 8,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : []
      )
    ),
  });
}

/** Repeats an asynchronous task on this node. Runs never overlap, and a failure is logged. */
import type { Logger } from 'pino';

export interface PeriodicTask {
  /** Resolves once the current run, if any, has finished. */
  stop(): Promise<void>;
}

export function startPeriodicTask(
  logger: Logger,
  name: string,
  intervalMs: number,
  run: () => Promise<void>
): PeriodicTask {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= run()
      .catch((error: unknown) => logger.warn({ err: error }, `${name} failed`))
      .finally(() => (currentRun = undefined));
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}

/** Mutual exclusion within one process. */
import type { DeviceTabs } from '../device';

export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order of the calls. */
export function createMutex(): Mutex {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}

/** For a device that runs one instance of the app: locks are local, and nobody else listens. */
export function createSingleTab(): DeviceTabs {
  const locksByName = new Map<string, { mutex: Mutex; taskCount: number }>();
  return {
    async runExclusive(lockName, task) {
      const lock = locksByName.get(lockName) ?? { mutex: createMutex(), taskCount: 0 };
      locksByName.set(lockName, lock);
      lock.taskCount += 1;
      try {
        return await lock.mutex(task);
      } finally {
        lock.taskCount -= 1;
        if (lock.taskCount === 0) locksByName.delete(lockName);
      }
    },
    announceChange: () => undefined,
    subscribe: () => () => undefined,
  };
}

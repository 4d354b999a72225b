import pLimit, {type LimitFunction} from 'p-limit';

export type KeyedLimiter = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs at most `concurrency` tasks of each key at a time, in the order of the calls. */
export function createKeyedLimiter(concurrency: number): KeyedLimiter {
  const queuesByKey = new Map<string, {limitConcurrency: LimitFunction; taskCount: number}>();
  return async (key, task) => {
    const queue = queuesByKey.get(key) ?? {limitConcurrency: pLimit(concurrency), taskCount: 0};
    queuesByKey.set(key, queue);
    queue.taskCount += 1;
    try {
      return await queue.limitConcurrency(task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) {
        queuesByKey.delete(key);
      }
    }
  };
}

import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';
import type {XmlTask} from './xmlWorker.ts';

const TASK_TIMEOUT_MS = 60_000;

// With one task at a time, the worker's next message or error belongs to that task.
const limitTasks = pLimit(1);
let idleWorker: Worker | null = null;

/**
 * Runs `task` in a worker thread, because the XML of a full batch would block the main thread for over 100 ms.
 * A task that fails ends its worker, and the next task starts a new one.
 */
export function runXmlTask<Result>(task: XmlTask): Promise<Result> {
  return limitTasks(async () => {
    const worker = idleWorker ?? new Worker(new URL('./xmlWorker.ts', import.meta.url));
    idleWorker = null;
    try {
      worker.ref();
      worker.postMessage(task);
      const [result] = await once(worker, 'message', {signal: AbortSignal.timeout(TASK_TIMEOUT_MS)});
      // An idle worker must not keep the process alive.
      worker.unref();
      idleWorker = worker;
      return result;
    } catch (error) {
      await worker.terminate();
      throw error;
    }
  });
}

import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

const WORKER_TIMEOUT_MS = 60_000;

/** Runs CPU-bound work in a thread, so that other requests are served meanwhile. Returns the worker's first message. */
export async function runWorker<Result>(moduleUrl: URL, workerData: unknown): Promise<Result> {
  const worker = new Worker(moduleUrl, {workerData});
  try {
    const [result] = await once(worker, 'message', {signal: AbortSignal.timeout(WORKER_TIMEOUT_MS)});
    return result;
  } finally {
    await worker.terminate();
  }
}

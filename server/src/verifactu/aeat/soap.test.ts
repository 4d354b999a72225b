import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {buildEnvelope} from './soap.ts';

async function startXmlWorker() {
  const {promise, resolve} = Promise.withResolvers();
  subscribe('worker_threads', resolve);
  await buildEnvelope('SuministroLR', {});
  unsubscribe('worker_threads', resolve);
  return (await promise).worker;
}

test('a crash of the XML worker fails only the running task', async () => {
  const worker = await startXmlWorker();
  const tasks = [buildEnvelope('SuministroLR', {}), buildEnvelope('SuministroLR', {})];

  // The first task starts in a microtask, and its result cannot arrive before the next tick.
  process.nextTick(() => worker.emit('error', new Error('The worker ran out of memory')));

  expect(await Promise.allSettled(tasks)).toMatchObject([{status: 'rejected'}, {status: 'fulfilled'}]);
});

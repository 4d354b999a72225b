import BackgroundFetch from 'react-native-background-fetch';

import {backgroundScheduler} from './backgroundScheduler.ts';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
}));

async function scheduleTask(task) {
  await backgroundScheduler.schedulePeriodicTask(task);
  const [, emitFetch, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  return {emitFetch, emitTimeout};
}

beforeEach(() => {
  jest.clearAllMocks();
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

test('signals completion only after the task resolves', async () => {
  let resolveTask;
  const {emitFetch} = await scheduleTask(() => new Promise(resolve => (resolveTask = resolve)));

  const pendingFetch = emitFetch('task-1');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  resolveTask();
  await pendingFetch;

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('signals completion when the task fails', async () => {
  const {emitFetch} = await scheduleTask(() => Promise.reject(new Error('sync failed')));

  await Promise.allSettled([emitFetch('task-1')]);

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('signals completion when the OS reports a timeout', async () => {
  const {emitTimeout} = await scheduleTask(jest.fn());

  emitTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('schedules nothing when background refresh is off', async () => {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await backgroundScheduler.schedulePeriodicTask(jest.fn());

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

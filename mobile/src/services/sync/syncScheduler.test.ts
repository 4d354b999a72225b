import {jest} from '@jest/globals';
import {SyncScheduler} from './syncScheduler.ts';

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startScheduler({isFailing = false, pendingRecordCount = 0}) {
  const syncSeconds = [];
  const runSync = async () => {
    syncSeconds.push(Date.now() / 1000);
    if (isFailing) {
      throw new Error('offline');
    }
  };
  const scheduler = new SyncScheduler(runSync, () => ({pendingRecordCount}));
  scheduler.start();
  return {scheduler, syncSeconds};
}

test('doubles the delay after each failure, up to 300 s', async () => {
  const {syncSeconds} = startScheduler({isFailing: true});

  await jest.advanceTimersByTimeAsync(1_110_000);

  expect(syncSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('repeats with backoff while a record is pending', async () => {
  const {syncSeconds} = startScheduler({pendingRecordCount: 1});

  await jest.advanceTimersByTimeAsync(162_000);

  expect(syncSeconds).toEqual([0, 2, 10, 42, 102, 162]);
});

test('polls every 60 s when everything is synced', async () => {
  const {syncSeconds} = startScheduler({});

  await jest.advanceTimersByTimeAsync(120_000);

  expect(syncSeconds).toEqual([0, 60, 120]);
});

test('does not sync after it is stopped', async () => {
  const {scheduler, syncSeconds} = startScheduler({});

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(syncSeconds).toEqual([0]);
});

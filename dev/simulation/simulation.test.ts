import {startQuietServer} from '../aeat/submissionSetup.ts';
import {runSimulation} from './runSimulation.ts';

let server;

beforeAll(async () => {
  server = await startQuietServer();
});
afterAll(() => server.stop());

test.each([1, 2, 3, 4, 5])('every invariant holds for seed %i', async seed => {
  expect((await runSimulation(server, seed)).failure).toBeNull();
});

test('a seed replays the same events', async () => {
  const firstRun = await runSimulation(server, 6);

  const secondRun = await runSimulation(server, 6);

  expect(secondRun.events).toEqual(firstRun.events);
});

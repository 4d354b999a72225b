import {runErpSync} from '../../server/src/erp/runErpSync.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import type {TestServer} from '../testing/testServer.ts';
import {checkInvariants} from './checks/checkInvariants.ts';
import {DEVICE_STEPS, setNetworkFaults} from './deviceSteps.ts';
import {SERVER_STEPS} from './serverSteps.ts';
import {createSimulation, setUpCompany, type SimulationEvent, type Simulation} from './createSimulation.ts';

const STEP_COUNT = 120;
const MAX_STEP_MS = 2 * 60_000;
/** Two hours before the year ends in Madrid, which is about the middle of a run. */
const START_TIME = '2027-12-31T21:00:00Z';
const RESEND_ROUND_COUNT = 3;
const MAX_SUBMISSION_COUNT = 20;
/** An export whose response was lost is not repeated sooner. */
const ERP_RETRY_DELAY_MS = 5 * 60_000;

export interface RunResult {
  seed: number;
  /** Null if every invariant held. */
  failure: string | null;
  events: SimulationEvent[];
  transactionCount: number;
}

/** Runs one seed in a new company. Runs on one server must not overlap, because they share its clock. */
export async function runSimulation(server: TestServer, seed: number): Promise<RunResult> {
  server.clock.setTime(START_TIME);
  server.aeat.reset();
  const simulation = await createSimulation(server, seed);
  let failure: string | null = null;
  try {
    await setUpCompany(simulation);
    await runSteps(simulation);
    await drainQueues(simulation);
    await checkInvariants(simulation);
  } catch (error) {
    failure = (error as Error).stack ?? String(error);
  } finally {
    await Promise.all(simulation.devices.map(device => device.runtime.dispose()));
    await simulation.erp?.server.close();
  }
  return {seed, failure, events: simulation.events, transactionCount: simulation.journal.size};
}

async function runSteps(simulation: Simulation): Promise<void> {
  const {server, random, devices} = simulation;
  setNetworkFaults(simulation, true);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    server.clock.advanceTime(random.pickInteger(1000, MAX_STEP_MS));
    devices.forEach(device => device.updateClock());
    const runStep = random.pickWeighted([...DEVICE_STEPS, ...SERVER_STEPS]);
    await runStep(simulation, random.pickItem(devices));
  }
  setNetworkFaults(simulation, false);
}

/** The faults end. Users sign in where they must, and nobody presses Retry. */
async function drainQueues(simulation: Simulation): Promise<void> {
  await syncDevices(simulation);
  // After a restore, an item can depend on a row that a later device resends.
  for (let roundIndex = 0; simulation.backup && roundIndex < RESEND_ROUND_COUNT; roundIndex++) {
    await syncDevices(simulation);
  }
  await drainAeatQueue(simulation);
  await drainErpQueue(simulation);
  await syncDevices(simulation);
}

async function drainAeatQueue({server, companyId}: Simulation): Promise<void> {
  let dueAt = await submitCompanyRecords(server.context, companyId);
  for (let submissionCount = 1; dueAt && submissionCount < MAX_SUBMISSION_COUNT; submissionCount++) {
    server.clock.setTime(dueAt);
    dueAt = await submitCompanyRecords(server.context, companyId);
  }
}

/** A clock that was set back can queue a payment before its invoice. The payment is then pushed in the next run. */
async function drainErpQueue({server, companyId, erp}: Simulation): Promise<void> {
  server.clock.advanceTime(ERP_RETRY_DELAY_MS);
  let hasExported = erp !== null;
  while (hasExported) {
    hasExported = (await runErpSync(server.context, companyId))!.exportedCount > 0;
  }
}

async function syncDevices({devices}: Simulation): Promise<void> {
  for (const device of devices) {
    await device.signInOrSync();
    await device.settings.network.deliverDelayedRequests();
  }
}

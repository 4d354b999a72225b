import assert from 'node:assert/strict';
import {SimulatedDevice} from './simulatedDevice.ts';
import type {Action} from './work/action.ts';
import {moveVanStock} from './work/ledgerActions.ts';
import {pickAction, runAction} from './work/runAction.ts';
import type {Simulation} from './createSimulation.ts';

export type Step = (simulation: Simulation, device: SimulatedDevice) => Promise<void>;

const NETWORK_FAULT_PROBABILITY = 0.15;
const HOUR_MS = 3_600_000;

const sync: Action = device => device.syncNow();

const signIn: Action = device => device.signInOrSync();

export function setNetworkFaults({devices}: Simulation, isEnabled: boolean): void {
  devices.forEach(device => (device.settings.network.faultProbability = isEnabled ? NETWORK_FAULT_PROBABILITY : 0));
}

function logFault({events}: Simulation, device: SimulatedDevice, name: string): void {
  events.push({source: device.settings.name, name});
}

const runUserAction: Step = (simulation, device) =>
  runAction(simulation, device, device.canWrite ? pickAction(simulation, device) : signIn);

const syncDevice: Step = async (simulation, device) => {
  await runAction(simulation, device, device.canWrite ? sync : signIn);
  const {isReadOnly} = device.runtime.sessionStore.getState();
  assert(!isReadOnly || device.grantId === null, 'A device is read-only although the server did not end its sign-in');
};

/** Several devices push changes to the same stock levels, and pull, at the same time. */
const syncConcurrently: Step = async simulation => {
  const devices: SimulatedDevice[] = [];
  for (const device of simulation.devices.filter(({canWrite, grantId}) => canWrite && grantId !== null)) {
    // Timing would decide which of two edits of one row wins, and the seed would not replay.
    if ((await device.repositories.syncItems.listPendingRowIds()).size === 0) {
      await runAction(simulation, device, moveVanStock);
      logFault(simulation, device, 'concurrentSync');
      devices.push(device);
    }
  }
  setNetworkFaults(simulation, false);
  await Promise.all(devices.map(device => device.syncNow()));
  // After a second sync, what each device holds does not depend on the order of the pushes.
  await Promise.all(devices.map(device => device.syncNow()));
  setNetworkFaults(simulation, true);
};

const crashApp: Step = async (simulation, device) => {
  if (device.canWrite) {
    const action = simulation.random.pickBoolean() ? sync : pickAction(simulation, device);
    await runAction(simulation, device, action, simulation.random.pickInteger(0, 50));
  }
};

const deliverDelayedRequests: Step = async ({devices}) => {
  for (const device of devices) {
    await device.settings.network.deliverDelayedRequests();
  }
};

const skewClock: Step = async (simulation, device) => {
  logFault(simulation, device, 'clockSkew');
  device.clockSkewMs = simulation.random.pickInteger(-72 * HOUR_MS, 72 * HOUR_MS);
};

const expireAccessToken: Step = async (simulation, device) => {
  if (device.grantId !== null) {
    logFault(simulation, device, 'expiredAccessToken');
    await simulation.server.context.database.oidcPayloads.destroy({
      where: {grantId: device.grantId, model: 'AccessToken'},
    });
  }
};

const refuseRefresh: Step = async (simulation, device) => {
  if (device.grantId !== null) {
    logFault(simulation, device, 'refusedRefresh');
    await simulation.server.context.database.grants.destroy({where: {id: device.grantId}});
    device.grantId = null;
  }
};

/** Erases the device. Removes from the journal exactly the items that the server has not received. */
const reinstallApp: Step = async (simulation, device) => {
  const {server, companyId, devices, journal} = simulation;
  if (simulation.dataLoss !== 'reinstalls' || !device.canWrite) {
    return;
  }
  logFault(simulation, device, 'reinstall');
  await device.settings.network.deliverDelayedRequests();
  for (const {id} of await device.storage.selectRows<{id: string}>(
    "SELECT id FROM syncItems WHERE status = 'pending'",
  )) {
    if ((await server.context.database.syncItems.count({where: {companyId, id}})) === 0) {
      journal.delete(id);
    }
  }
  await device.runtime.dispose();
  devices[devices.indexOf(device)] = new SimulatedDevice(server, device.settings);
};

export const DEVICE_STEPS: [Step, number][] = [
  [runUserAction, 90],
  [syncDevice, 20],
  [syncConcurrently, 1],
  [crashApp, 6],
  [deliverDelayedRequests, 2],
  [skewClock, 2],
  [expireAccessToken, 2],
  [refuseRefresh, 1],
  [reinstallApp, 1],
];

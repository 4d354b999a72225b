import {DomainError} from '@trajin/domain';
import {SimulatedCrashError} from '../faultyStorage.ts';
import type {SimulatedDevice} from '../simulatedDevice.ts';
import {updateJournal, type Simulation} from '../createSimulation.ts';
import {NoCandidateError, type Action} from './action.ts';
import {ADMIN_DOCUMENT_ACTIONS, DOCUMENT_ACTIONS} from './documentActions.ts';
import {LEDGER_ACTIONS, WAREHOUSE_ACTIONS} from './ledgerActions.ts';
import {CATALOG_ACTIONS, CUSTOMER_ACTIONS, SETTINGS_ACTIONS} from './masterDataActions.ts';

/** What the injected faults cause, and the rules that random work can break. Any other error fails the run. */
const EXPECTED_ERROR_CODES = [
  'offline',
  'serverUnavailable',
  'signInRequired',
  'syncRequired',
  'sourceUnavailable',
  'exceedsSource',
  'emptyDocument',
  'alreadyConfirmed',
  'invoiceNotCancellable',
  'remedyUnavailable',
  'paymentAlreadyReversed',
  'creditAlreadyUsed',
  'stockUnchanged',
  'readOnlyField',
];

export function pickAction({random, erp}: Simulation, device: SimulatedDevice): Action {
  const isAdmin = device.settings.role === 'admin';
  return random.pickWeighted([
    ...DOCUMENT_ACTIONS,
    ...LEDGER_ACTIONS,
    ...CUSTOMER_ACTIONS,
    ...(isAdmin ? [...ADMIN_DOCUMENT_ACTIONS, ...SETTINGS_ACTIONS] : []),
    ...(isAdmin && !erp ? [...CATALOG_ACTIONS, ...WAREHOUSE_ACTIONS] : []),
  ]);
}

/** Runs and logs `action`. With `crashStatementCount`, the app crashes after that many SQL statements and restarts. */
export async function runAction(
  simulation: Simulation,
  device: SimulatedDevice,
  action: Action,
  crashStatementCount?: number,
): Promise<void> {
  const event = {source: device.settings.name, name: action.name};
  simulation.events.push(event);
  device.storage.remainingStatementCount = crashStatementCount ?? Infinity;
  try {
    await action(device, simulation.random);
  } catch (error) {
    event.name += `: ${describeExpectedError(error)}`;
  }
  if (crashStatementCount !== undefined) {
    await device.restartApp();
  }
  if (device.runtime.sessionStore.getState().status === 'ready') {
    await updateJournal(simulation, device);
  }
}

function describeExpectedError(error: unknown): string {
  if (error instanceof NoCandidateError) {
    return 'noCandidate';
  }
  if (error instanceof SimulatedCrashError) {
    return 'crash';
  }
  if (error instanceof DomainError && EXPECTED_ERROR_CODES.includes(error.code)) {
    return error.code;
  }
  throw error;
}

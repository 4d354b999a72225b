import {runCompanyTransaction} from '../../server/src/database/companyScope.ts';
import {saveRows} from '../../server/src/database/syncedRows.ts';
import {runErpSync} from '../../server/src/erp/runErpSync.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {buildCustomer, buildProduct} from '../testing/builders.ts';
import {backUpCompany, restoreCompany} from './companyBackup.ts';
import type {Step} from './deviceSteps.ts';
import {pickCode} from './work/action.ts';
import type {Simulation} from './createSimulation.ts';

const AEAT_DISRUPTIONS = [{kind: 'drop'}, {kind: 'errorPage'}, {kind: 'fault', side: 'Server', code: 3501}] as const;

function logEvent({events}: Simulation, name: string): void {
  events.push({source: 'server', name});
}

const submitToAeat: Step = async simulation => {
  const {server, companyId, random} = simulation;
  const hasOutage = random.pickBoolean(0.4);
  logEvent(simulation, hasOutage ? 'aeatOutage' : 'submitToAeat');
  server.aeat.disruptions = hasOutage ? [random.pickItem(AEAT_DISRUPTIONS)] : [];
  await submitCompanyRecords(server.context, companyId);
  server.aeat.disruptions = [];
};

/** In an outage the ERP stops answering in the middle of the run, before or after it stores a request. */
const syncErp: Step = async simulation => {
  const {server, companyId, random, erp} = simulation;
  if (!erp) {
    return;
  }
  const hasOutage = random.pickBoolean();
  logEvent(simulation, hasOutage ? 'erpOutage' : 'syncErp');
  let remainingRequestCount = hasOutage ? random.pickInteger(0, 12) : Infinity;
  const losesResponses = random.pickBoolean();
  erp.server.interceptRequest = async (_request, processRequest) => {
    if (remainingRequestCount-- > 0) {
      return processRequest();
    }
    if (losesResponses) {
      await processRequest();
      return 'disconnect';
    }
    return {status: 503};
  };
  await runErpSync(server.context, companyId);
  erp.server.interceptRequest = null;
};

/** Creates rows that no device's queue can create again after a restore. */
const importCatalog: Step = async simulation => {
  if (!simulation.erp) {
    logEvent(simulation, 'importCatalog');
    await runCompanyTransaction(simulation.server.context, simulation.companyId, async scope => {
      await saveRows(scope, 'customers', [buildCustomer({code: pickCode(simulation.random)})]);
      await saveRows(scope, 'products', [buildProduct({sku: pickCode(simulation.random)})]);
    });
  }
};

/** Takes the run's one backup, or restores it. */
const backUpOrRestore: Step = async simulation => {
  const {server, companyId, backup} = simulation;
  if (simulation.dataLoss !== 'serverRestores') {
    return;
  }
  if (backup === null) {
    logEvent(simulation, 'backUpServer');
    simulation.backup = await backUpCompany(server, companyId);
  } else if (simulation.random.pickBoolean(0.4)) {
    logEvent(simulation, 'restoreServer');
    await restoreCompany(server, companyId, backup);
    simulation.devices.forEach(device => (device.grantId = null));
  }
};

export const SERVER_STEPS: [Step, number][] = [
  [submitToAeat, 4],
  [syncErp, 3],
  [importCatalog, 2],
  [backUpOrRestore, 4],
];

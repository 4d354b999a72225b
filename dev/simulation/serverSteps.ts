import {runCompanyTransaction} from '../../server/src/database/companyScope.ts';
import {saveRows} from '../../server/src/database/syncedRows.ts';
import {runErpSync} from '../../server/src/erp/runErpSync.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {buildCustomer, buildProduct} from '../testing/builders.ts';
import {backUpCompany, restoreCompany} from './companyBackup.ts';
import type {Step} from './deviceSteps.ts';
import {pickCode} from './work/action.ts';
import type {World} from './world.ts';

const AEAT_DISRUPTIONS = [{kind: 'drop'}, {kind: 'errorPage'}, {kind: 'fault', side: 'Server', code: 3501}] as const;

function logEvent({events}: World, name: string): void {
  events.push({source: 'server', name});
}

const submitToAeat: Step = async world => {
  const {server, companyId, random} = world;
  const hasOutage = random.pickBoolean(0.4);
  logEvent(world, hasOutage ? 'aeatOutage' : 'submitToAeat');
  server.aeat.disruptions = hasOutage ? [random.pickItem(AEAT_DISRUPTIONS)] : [];
  await submitCompanyRecords(server.context, companyId);
  server.aeat.disruptions = [];
};

/** In an outage the ERP stops answering in the middle of the run, before or after it stores a request. */
const syncErp: Step = async world => {
  const {server, companyId, random, erp} = world;
  if (!erp) {
    return;
  }
  const hasOutage = random.pickBoolean();
  logEvent(world, hasOutage ? 'erpOutage' : 'syncErp');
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
const importCatalog: Step = async world => {
  if (!world.erp) {
    logEvent(world, 'importCatalog');
    await runCompanyTransaction(world.server.context, world.companyId, async scope => {
      await saveRows(scope, 'customers', [buildCustomer({code: pickCode(world.random)})]);
      await saveRows(scope, 'products', [buildProduct({sku: pickCode(world.random)})]);
    });
  }
};

/** Takes the run's one backup, or restores it. */
const backUpOrRestore: Step = async world => {
  const {server, companyId, backup} = world;
  if (world.dataLoss !== 'serverRestores') {
    return;
  }
  if (backup === null) {
    logEvent(world, 'backUpServer');
    world.backup = await backUpCompany(server, companyId);
  } else if (world.random.pickBoolean(0.4)) {
    logEvent(world, 'restoreServer');
    await restoreCompany(server, companyId, backup);
    world.devices.forEach(device => (device.grantId = null));
  }
};

export const SERVER_STEPS: [Step, number][] = [
  [submitToAeat, 4],
  [syncErp, 3],
  [importCatalog, 2],
  [backUpOrRestore, 4],
];

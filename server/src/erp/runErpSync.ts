import {setTimeout as sleep} from 'node:timers/promises';
import {DomainError, type ErpFailure, type ErpRun} from '@trajin/domain';
import {selectRows} from '../database/companyScope.ts';
import type {ErpConnectionRow} from '../database/models/erpModels.ts';
import {getCompanySettings} from '../database/syncedRows.ts';
import {decryptSecret} from '../secrets.ts';
import {addSeconds, DAY_SECONDS, MINUTE_SECONDS} from '../time.ts';
import {FULL_READ, type ReadQuery} from './connectors/connector.ts';
import type {ErpContext, RunScope} from './context.ts';
import {exportRecords} from './export/exportRecords.ts';
import {openConnector} from './openConnector.ts';
import {exportAndImport} from './runSteps.ts';

const IMPORT_INTERVAL_SECONDS = 15 * MINUTE_SECONDS;
const RETRY_DELAY_SECONDS = 5 * MINUTE_SECONDS;
/** Covers the ERP's late commits and the difference between the two clocks. */
const CURSOR_OVERLAP_SECONDS = 10 * MINUTE_SECONDS;
const LOCK_POLL_INTERVAL_MS = 100;
const LOCK_SQL = `SELECT pg_try_advisory_xact_lock(hashtextextended('erp:' || $companyId, 0)) AS "isLocked"`;

/** `whenDue` imports only if the schedule or an admin asks for it, and does nothing during the delay after a failure. */
type Timing = 'whenDue' | 'now';

/** Exports and imports for one company, after any run in progress. Returns null if the company has no ERP. */
export async function runErpSync(context: ErpContext, companyId: string): Promise<ErpRun | null> {
  for (;;) {
    const result = await tryErpSync(context, companyId, 'now');
    if (result !== 'busy') {
      return result;
    }
    await sleep(LOCK_POLL_INTERVAL_MS);
  }
}

/** The advisory lock admits one run per company across all processes, and PostgreSQL frees it after a crash. */
export function tryErpSync(context: ErpContext, companyId: string, timing: Timing): Promise<ErpRun | null | 'busy'> {
  const {database} = context;
  return database.sequelize.transaction(async transaction => {
    const [{isLocked}] = await selectRows<{isLocked: boolean}>({database, companyId, transaction}, LOCK_SQL);
    return isLocked ? runLockedSync(context, companyId, timing) : 'busy';
  });
}

async function runLockedSync(context: ErpContext, companyId: string, timing: Timing): Promise<ErpRun | null> {
  const {database, clock, environment} = context;
  const connection = await database.erpConnections.findByPk(companyId, {raw: true});
  const {company, config} = await getCompanySettings({database, companyId});
  if (!connection || company.mode !== 'erp') {
    return null;
  }
  const startedAt = clock.getCurrentTime();
  const isImportDue = timing === 'now' || connection.requestId !== null || connection.nextImportAt <= startedAt;
  if (!isImportDue && connection.lastRun?.failure) {
    return null;
  }

  const counts = {importedCount: 0, exportedCount: 0};
  let failure: ErpFailure | null = null;
  try {
    const connector = openConnector(context, company, {
      settings: connection.settings,
      apiKey: decryptSecret(context.secretKey, connection.encryptedApiKey),
    });
    const run = {database, clock, environment, companyId, erpId: connection.erpId, company, config, connector, counts};
    await (isImportDue ? runImport(run, connection, startedAt) : exportRecords(run));
  } catch (error) {
    failure = reportFailure(context, companyId, error);
  }

  const lastRun = {...counts, failure, finishedAt: clock.getCurrentTime().toISOString()};
  if (isImportDue || failure || counts.exportedCount > 0) {
    await saveRun(context, connection, lastRun, isImportDue);
  }
  return lastRun;
}

async function runImport(run: RunScope, connection: ErpConnectionRow, startedAt: Date): Promise<void> {
  const {database, companyId, erpId} = run;
  const query = getReadQuery(connection, startedAt);
  if (await exportAndImport(run, query, connection.importedAt === null)) {
    const fullyImportedAt = query === FULL_READ ? startedAt : connection.fullyImportedAt;
    await database.erpConnections.update({importedAt: startedAt, fullyImportedAt}, {where: {companyId, erpId}});
  }
}

function getReadQuery({requestId, importedAt, fullyImportedAt}: ErpConnectionRow, now: Date): ReadQuery {
  if (requestId !== null || !importedAt || !fullyImportedAt || addSeconds(fullyImportedAt, DAY_SECONDS) <= now) {
    return FULL_READ;
  }
  return {changedSince: addSeconds(importedAt, -CURSOR_OVERLAP_SECONDS)};
}

function reportFailure({logger}: ErpContext, companyId: string, error: unknown): ErpFailure {
  if (error instanceof DomainError) {
    logger.info({companyId, code: error.code}, 'ERP run stopped');
    return {code: error.code, details: error.details};
  }
  logger.error({err: error, companyId}, 'ERP run failed');
  return {code: 'serverError', details: {}};
}

async function saveRun(
  {database}: ErpContext,
  {companyId, erpId, requestId}: ErpConnectionRow,
  lastRun: ErpRun,
  hasImported: boolean,
): Promise<void> {
  const nextImportAt = addSeconds(
    new Date(lastRun.finishedAt),
    lastRun.failure ? RETRY_DELAY_SECONDS : IMPORT_INTERVAL_SECONDS,
  );
  const schedule = hasImported || lastRun.failure ? {nextImportAt} : {};
  await database.erpConnections.update({lastRun, ...schedule}, {where: {companyId, erpId}});
  if (requestId !== null) {
    // A requested full read that failed is still owed.
    const fullRead = lastRun.failure ? {fullyImportedAt: null} : {};
    await database.erpConnections.update({requestId: null, ...fullRead}, {where: {companyId, requestId}});
  }
}

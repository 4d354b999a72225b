import {
  canCreateRow,
  createRowKeys,
  DomainError,
  HISTORY_DAYS,
  listDistinct,
  listTransactionRows,
  type BusinessTransaction,
  type Installation,
  type RecoveryCopy,
  type RecoveryRequest,
  type RecoveryResponse,
  type User,
} from '@trajin/domain';
import {findMembership} from '../../companies/membership.ts';
import {canReinstate} from '../../companies/registerInstallation.ts';
import {runCompanyTransaction, type WriteScope} from '../../database/companyScope.ts';
import {saveRows} from '../../database/syncedRows.ts';
import type {Actor} from '../../http/actor.ts';
import {addSeconds, DAY_SECONDS} from '../../time.ts';
import {loadTransactionRows} from '../applyTransaction.ts';
import {assertSameEpoch} from '../epoch.ts';
import {createWorkingSet} from '../workingSetStorage.ts';
import {getItemContext, listAccessKeys, type UploadContext} from './evaluateBatch.ts';
import {findInstallations, saveUpload, type SyncContext} from './pushItems.ts';
import {RECOVERY_WRITER_ID} from './receiveMasterChange.ts';
import {receiveTransaction} from './receiveTransaction.ts';

type MasterCopy = Exclude<RecoveryCopy, {table: 'installations' | 'users' | 'transactions'}>;

/** Stores the copies that the company lacks. It changes no stored row, and stores nothing unless a restore is recent. */
export function receiveCopies(context: SyncContext, actor: Actor, request: RecoveryRequest): Promise<RecoveryResponse> {
  return runCompanyTransaction(context, actor.companyId, async scope => {
    assertSameEpoch(request.epoch, scope.epoch);
    if (!(await isRecentlyRestored(scope))) {
      return {storedCount: 0};
    }

    const outcomes: boolean[] = [];
    const masterCopies: MasterCopy[] = [];
    const transactions: BusinessTransaction[] = [];
    for (const copy of request.copies) {
      if (copy.table === 'installations') {
        outcomes.push(await recoverInstallation(scope, actor, copy.row));
      } else if (copy.table === 'users') {
        outcomes.push(await recoverUser(scope, copy.row));
      } else if (copy.table === 'transactions') {
        transactions.push(copy.row);
      } else {
        masterCopies.push(copy);
      }
    }

    const upload = await loadUpload(scope, actor, masterCopies, transactions);
    outcomes.push(...masterCopies.map(copy => recoverMasterRow(upload, copy)));
    outcomes.push(...transactions.map(transaction => recoverTransaction(upload, transaction)));

    const storedCount = outcomes.filter(Boolean).length;
    if (storedCount > 0) {
      const {id, subSeries} = upload.installations.get(actor.installationId)!;
      upload.workingSet.raiseAlert('recoveredData', id, {subSeries});
    }
    await saveUpload(context, scope, upload.workingSet);
    return {storedCount};
  });
}

async function isRecentlyRestored({database, companyId, transaction, now}: WriteScope): Promise<boolean> {
  const {restoredAt} = await database.companyVersions.findByPk(companyId, {transaction, rejectOnEmpty: true});
  return restoredAt ? now < addSeconds(restoredAt, HISTORY_DAYS * DAY_SECONDS) : false;
}

async function recoverInstallation(scope: WriteScope, {userId}: Actor, installation: Installation): Promise<boolean> {
  const {database, companyId, transaction, now} = scope;
  const storedCount = await database.installations.count({where: {companyId, id: installation.id}, transaction});
  if (storedCount > 0 || !(await canReinstate(scope, installation))) {
    return false;
  }
  const fields = {deviceName: installation.subSeries, createdAt: now, lastSyncAt: null, revokedAt: null};
  await database.installations.create({...installation, ...fields, companyId, userId}, {transaction});
  return true;
}

/** A user whose account was lost returns as a deleted account: the author of its documents, who cannot sign in. */
async function recoverUser(scope: WriteScope, user: User): Promise<boolean> {
  const {database, transaction} = scope;
  const account = await database.accounts.findByPk(user.id, {transaction});
  if (account || (await findMembership(database, user.id, transaction))) {
    return false;
  }
  await saveRows(scope, 'users', [{...user, email: null, vanWarehouseId: null, active: false}]);
  return true;
}

function getAuthorId({document, cancellation, payment}: BusinessTransaction): string | null {
  return (document ?? cancellation ?? payment)!.userId;
}

async function loadUpload(
  scope: WriteScope,
  actor: Actor,
  masterCopies: MasterCopy[],
  transactions: BusinessTransaction[],
): Promise<UploadContext> {
  const issuers = transactions.map(transaction => ({installationId: getInstallationId(transaction, actor)}));
  const workingSet = createWorkingSet(scope);
  const upload = {workingSet, actor, installations: await findInstallations(scope, [actor, ...issuers])};
  await loadTransactionRows(workingSet, transactions, [
    ...listAccessKeys(actor, listDistinct([actor.userId, ...transactions.map(getAuthorId)])),
    ...masterCopies.flatMap(({table, row}) => createRowKeys(table, [row.id])),
  ]);
  return upload;
}

/** Only documents and records name the installation that created them. */
function getInstallationId({document, record}: BusinessTransaction, actor: Actor): string {
  return document?.installationId ?? record?.installationId ?? actor.installationId;
}

/** A row that the uploader could not create is stored hidden, which is enough for the sales that refer to it. */
function recoverMasterRow(upload: UploadContext, {table, row}: MasterCopy): boolean {
  if (upload.workingSet.findRow(table, row.id)) {
    return false;
  }
  const deleted = row.deleted || !canCreateRow(getItemContext(upload, upload.actor), table);
  upload.workingSet.putRow(table, {...row, deleted}, RECOVERY_WRITER_ID);
  return true;
}

/** The copy passes the checks of a push, with the rights of its author. One that fails them is skipped. */
function recoverTransaction(upload: UploadContext, transaction: BusinessTransaction): boolean {
  const [{table, row}] = listTransactionRows(transaction);
  const userId = getAuthorId(transaction);
  if (userId === null || upload.workingSet.findRow(table, row.id)) {
    return false;
  }
  const author = {...upload.actor, userId, installationId: getInstallationId(transaction, upload.actor)};
  try {
    receiveTransaction(getItemContext({...upload, actor: author}, author), transaction);
    return true;
  } catch (error) {
    if (error instanceof DomainError) {
      return false;
    }
    throw error;
  }
}

import {
  createRowKeys,
  indexById,
  LIMITS,
  listDistinct,
  listReferences,
  listTransactionReferences,
  type BusinessTransaction,
  type Installation,
  type RecoveryCopy,
  type RowKey,
  type SalesDocument,
} from '@trajin/domain';
import {RequestRefusedError} from '../../api/apiError.ts';
import {postCopies} from '../../api/syncApi.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import type {BlockedItem} from '../../database/repositories/recovery.ts';
import {isRegistrationError} from './pushItems.ts';
import type {SyncContext} from './syncContext.ts';

const BATCH_LENGTH = 200_000;

/**
 * Runs after a complete pull. If the server was restored from a backup, it uploads this device's copies of what the
 * server has lost, and then hides the rest. Returns true if another sync round must follow.
 */
export async function recoverLostRows(context: SyncContext, historyStartDate: string): Promise<boolean> {
  const {repositories} = context.database;
  const restoreStatus = await repositories.localState.getValue('restoreStatus');
  const blockedItems = restoreStatus === null ? [] : await repositories.recovery.listBlockedItems();
  if (restoreStatus !== 'recovering' && blockedItems.length === 0) {
    return false;
  }

  let storedCount = 0;
  for (const batch of splitIntoBatches(await listCopies(repositories, blockedItems, historyStartDate))) {
    storedCount += await uploadCopies(context, batch);
  }
  // A copy that arrived before the document that it depends on is stored in the next round.
  if (storedCount > 0) {
    await repositories.syncItems.requeueDependentItems();
    return true;
  }
  if (restoreStatus === 'recovered') {
    return false;
  }
  await context.database.runTransaction(async ({recovery, localState}) => {
    await recovery.hideLostRows(historyStartDate);
    await localState.setValues({restoreStatus: 'recovered'});
  });
  return true;
}

async function listCopies(
  repositories: Repositories,
  blockedItems: BlockedItem[],
  historyStartDate: string,
): Promise<RecoveryCopy[]> {
  const lostTransactions = await repositories.recovery.listLostTransactions(historyStartDate);
  const transactions: BusinessTransaction[] = lostTransactions;
  const installations = indexById([
    ...((await repositories.localState.getValue('earlierInstallations')) ?? []),
    ...transactions.flatMap(({document}) => (document ? getIssuingInstallation(document) : [])),
  ]);
  const authorIds = [
    ...blockedItems.map(item => item.userId),
    ...transactions.map(({document, cancellation, payment}) => (document ?? cancellation ?? payment)!.userId),
  ];
  const referencedCopies = await findLostRows(repositories, [
    ...createRowKeys('users', authorIds),
    ...blockedItems.flatMap(listReferences),
    ...transactions.flatMap(listTransactionReferences),
  ]);
  return [
    ...[...installations.values()].map(row => ({table: 'installations' as const, row})),
    ...referencedCopies,
    ...lostTransactions.map(row => ({table: 'transactions' as const, row})),
  ];
}

function getIssuingInstallation({installationId, series, environment}: SalesDocument): Installation {
  const [subSeries, number] = series.match(/^[A-Z]+(\d+)/)!;
  return {id: installationId!, number: Number(number), subSeries, environment};
}

async function findLostRows({rows}: Repositories, keys: RowKey[]): Promise<RecoveryCopy[]> {
  const listIds = (table: string): string[] => listDistinct(keys.filter(key => key.table === table).map(({id}) => id));
  const customers = await rows.findByIds('customers', listIds('customers'));
  const priceListIds = listDistinct([...listIds('priceLists'), ...customers.map(customer => customer.priceListId)]);
  const rowsByTable = {
    users: await rows.findByIds('users', listIds('users')),
    warehouses: await rows.findByIds('warehouses', listIds('warehouses')),
    priceLists: await rows.findByIds('priceLists', priceListIds),
    customers,
    products: await rows.findByIds('products', listIds('products')),
  };
  return Object.entries(rowsByTable).flatMap(([table, tableRows]) =>
    tableRows.filter(row => row.version === 0).map(row => ({table, row}) as RecoveryCopy),
  );
}

function splitIntoBatches(copies: RecoveryCopy[]): RecoveryCopy[][] {
  const batches: RecoveryCopy[][] = [];
  let batchLength = 0;
  for (const copy of copies) {
    const batch = batches.at(-1);
    const copyLength = JSON.stringify(copy).length;
    if (batch && batch.length < LIMITS.itemsPerBatch && batchLength + copyLength <= BATCH_LENGTH) {
      batch.push(copy);
      batchLength += copyLength;
    } else {
      batches.push([copy]);
      batchLength = copyLength;
    }
  }
  return batches;
}

/** Returns the number of copies that the server stored. A refused batch must not stop every later sync. */
async function uploadCopies({api, database}: SyncContext, copies: RecoveryCopy[]): Promise<number> {
  const {epoch} = (await database.repositories.localState.getValue('registration'))!;
  try {
    return (await postCopies(api, {epoch, copies})).storedCount;
  } catch (error) {
    if (error instanceof RequestRefusedError && !isRegistrationError(error)) {
      return 0;
    }
    throw error;
  }
}

import type {SyncedRows, SyncedTable} from '@trajin/domain';
import type {Simulation} from '../createSimulation.ts';
import {assertEqual} from './assertEqual.ts';
import {checkConvergence, checkQueueIsDrained, checkRepeatedResults} from './deviceChecks.ts';
import {
  calculateBalances,
  calculateOpenAmounts,
  calculateStock,
  sumByKey,
  hasExpectedTotal,
  listJournalRows,
  parseCents,
  parseThousandths,
  type JournalRows,
  type SumsByKey,
} from './oracle.ts';
import {checkAeat, checkChains, checkErp} from './outboundChecks.ts';
import {readServerRows, type ServerRows} from './serverRows.ts';

/** Throws an error that names the first broken invariant. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  const expected = listJournalRows([...simulation.journal.values()]);
  const stored = await readServerRows(simulation);
  for (const device of simulation.devices) {
    await checkQueueIsDrained(device);
  }
  checkExactlyOnce(stored, expected);
  checkNumbers(stored);
  checkChains(stored);
  checkMoney(stored, expected);
  await checkStock(simulation, stored, expected);
  checkAeat(simulation, stored);
  checkErp(simulation, stored);
  for (const device of simulation.devices) {
    await checkConvergence(device, stored);
    checkRepeatedResults(device);
  }
  const falseAlerts = stored.alerts.filter(({kind}) => kind === 'clonedInstallation' || kind === 'duplicateNumber');
  assertEqual('No false alert of a clone', falseAlerts, []);
}

function checkExactlyOnce(stored: ServerRows, {records: invoiceRecords, ...otherRows}: JournalRows): void {
  const listIds = (rows: {id: string}[]): string[] => rows.map(row => row.id).sort();
  for (const [table, rows] of Object.entries({...otherRows, invoiceRecords})) {
    assertEqual(`Exactly once (${table})`, listIds(stored[table as SyncedTable]), listIds(rows));
  }
  for (const document of otherRows.documents) {
    const storedDocument = stored.documents.find(({id}) => id === document.id);
    assertEqual(`Unchanged (${document.number})`, storedDocument, {...storedDocument, ...document});
  }
}

function checkNumbers({documents}: ServerRows): void {
  for (const [prefix, numbers] of Map.groupBy(documents, ({series, date}) => `${series}-${date.slice(0, 4)}`)) {
    assertEqual(
      'Unique and gapless numbers',
      numbers.map(({number}) => number).sort(),
      numbers.map((_document, index) => `${prefix}-${String(index + 1).padStart(6, '0')}`),
    );
  }
}

function checkMoney(stored: ServerRows, expected: JournalRows): void {
  assertEqual(
    'Document totals',
    stored.documents.filter(document => !hasExpectedTotal(document, stored.documents)),
    [],
  );

  const invoices = stored.documentStates.filter(({type}) => type === 'invoice');
  assertEqual(
    'Open amounts',
    sumByKey(invoices.map(({id, openTotal}) => [id, parseCents(openTotal)])),
    calculateOpenAmounts(expected),
  );

  const balances = sumByKey([
    ...invoices.flatMap<[string, bigint]>(({customerId, openTotal}) =>
      customerId ? [[customerId, parseCents(openTotal)]] : [],
    ),
    ...stored.customerCredits.map<[string, bigint]>(({id, amount}) => [id, -parseCents(amount)]),
  ]);
  assertEqual('Customer balances', balances, calculateBalances(expected));
}

async function checkStock(
  {server, companyId, erp}: Simulation,
  stored: ServerRows,
  expected: JournalRows,
): Promise<void> {
  const sumQuantitiesByKey = (rows: Omit<SyncedRows['stockLevels'], 'id'>[]): SumsByKey =>
    sumByKey(rows.map(({warehouseId, productId, qty}) => [`${warehouseId}:${productId}`, parseThousandths(qty)]));
  const levels = sumQuantitiesByKey(stored.stockLevels);
  const moves = await server.context.database.stockMoves.findAll({where: {companyId}, raw: true});
  assertEqual('Stock levels are the sum of the moves', levels, sumQuantitiesByKey(moves));

  // An ERP sets the level of the central warehouse, which checkErp compares.
  const countedIds = stored.warehouses.filter(({kind}) => !erp || kind === 'van').map(({id}) => id);
  const filterCountedWarehouses = (sums: SumsByKey): SumsByKey =>
    new Map([...sums].filter(([key]) => countedIds.includes(key.split(':')[0])));
  assertEqual('Stock levels', filterCountedWarehouses(levels), filterCountedWarehouses(calculateStock(expected)));
}

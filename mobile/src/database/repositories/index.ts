import type {Executor} from '../tables.ts';
import {BalanceRepository} from './balances.ts';
import {CustomerRepository} from './customers.ts';
import {DocumentRepository} from './documents.ts';
import {LocalStateRepository} from './localState.ts';
import {PendingEffectRepository} from './pendingEffects.ts';
import {ProductRepository} from './products.ts';
import {RecordRepository} from './records.ts';
import {StockRepository} from './stock.ts';
import {SyncedRowRepository} from './syncedRows.ts';
import {SyncItemRepository} from './syncItems.ts';

const REPOSITORY_CLASSES = {
  balances: BalanceRepository,
  customers: CustomerRepository,
  documents: DocumentRepository,
  localState: LocalStateRepository,
  pendingEffects: PendingEffectRepository,
  products: ProductRepository,
  records: RecordRepository,
  rows: SyncedRowRepository,
  stock: StockRepository,
  syncItems: SyncItemRepository,
};

export type Repositories = {[Name in keyof typeof REPOSITORY_CLASSES]: InstanceType<(typeof REPOSITORY_CLASSES)[Name]>};

export function createRepositories(executor: Executor): Repositories {
  const entries = Object.entries(REPOSITORY_CLASSES).map(([name, RepositoryClass]) => [
    name,
    new RepositoryClass(executor),
  ]);
  return Object.fromEntries(entries);
}

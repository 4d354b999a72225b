import type {Executor} from '../tables.ts';
import {ActivityRepository} from './activity.ts';
import {AdministrationRepository} from './administration.ts';
import {BalanceRepository} from './balances.ts';
import {CustomerAccountRepository} from './customerAccounts.ts';
import {CustomerRepository} from './customers.ts';
import {DeliveryRepository} from './deliveries.ts';
import {DocumentListRepository} from './documentLists.ts';
import {DocumentRepository} from './documents.ts';
import {InventoryRepository} from './inventory.ts';
import {LocalStateRepository} from './localState.ts';
import {MonthlyDeliveryRepository} from './monthlyDeliveries.ts';
import {PaymentRepository} from './payments.ts';
import {PendingEffectRepository} from './pendingEffects.ts';
import {PriceListRepository} from './priceLists.ts';
import {ProductRepository} from './products.ts';
import {ProposedCodeRepository} from './proposedCodes.ts';
import {RecordReviewRepository} from './recordReview.ts';
import {RecentSaleRepository} from './recentSales.ts';
import {RecordRepository} from './records.ts';
import {RecoveryRepository} from './recovery.ts';
import {RouteRepository} from './routes.ts';
import {StatementRepository} from './statements.ts';
import {SettlementRepository} from './settlements.ts';
import {StockRepository} from './stock.ts';
import {SyncedRowRepository} from './syncedRows.ts';
import {SyncItemRepository} from './syncItems.ts';
import {UnsavedDocumentRepository} from './unsavedDocuments.ts';
import {WorkdayRepository} from './workday.ts';

const REPOSITORY_CLASSES = {
  activity: ActivityRepository,
  administration: AdministrationRepository,
  balances: BalanceRepository,
  customerAccounts: CustomerAccountRepository,
  customers: CustomerRepository,
  deliveries: DeliveryRepository,
  documentLists: DocumentListRepository,
  documents: DocumentRepository,
  inventory: InventoryRepository,
  localState: LocalStateRepository,
  monthlyDeliveries: MonthlyDeliveryRepository,
  payments: PaymentRepository,
  pendingEffects: PendingEffectRepository,
  priceLists: PriceListRepository,
  products: ProductRepository,
  proposedCodes: ProposedCodeRepository,
  recordReview: RecordReviewRepository,
  recentSales: RecentSaleRepository,
  records: RecordRepository,
  recovery: RecoveryRepository,
  routes: RouteRepository,
  rows: SyncedRowRepository,
  statements: StatementRepository,
  settlements: SettlementRepository,
  stock: StockRepository,
  syncItems: SyncItemRepository,
  unsavedDocuments: UnsavedDocumentRepository,
  workday: WorkdayRepository,
};

export type Repositories = {[Name in keyof typeof REPOSITORY_CLASSES]: InstanceType<(typeof REPOSITORY_CLASSES)[Name]>};

export function createRepositories(executor: Executor): Repositories {
  const entries = Object.entries(REPOSITORY_CLASSES).map(([name, RepositoryClass]) => [
    name,
    new RepositoryClass(executor),
  ]);
  return Object.fromEntries(entries);
}

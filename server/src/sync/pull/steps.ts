import type {PullPhase, SyncedTable} from '@trajin/domain';

export interface PullStep {
  phase: PullPhase;
  table: SyncedTable;
  /** Rows per query. It is lower for tables with large rows. */
  chunkSize: number;
  /** SQL that limits a first pull. */
  firstPullCondition?: string;
  /** SQL that limits who receives a row. */
  audienceCondition?: string;
}

const SMALL_ROW_CHUNK = 2000;
const LARGE_ROW_CHUNK = 100;
const IS_RECENT = 'date >= $historyStartDate';

export const FIRST_PULL_STEPS: PullStep[] = [
  {phase: 'masterData', table: 'companies', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'configEntries', chunkSize: LARGE_ROW_CHUNK},
  {phase: 'masterData', table: 'users', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'warehouses', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'priceLists', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'customers', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'products', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'priceListItems', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'stockLevels', chunkSize: SMALL_ROW_CHUNK},
  {phase: 'masterData', table: 'routes', chunkSize: LARGE_ROW_CHUNK},
  {phase: 'openDocuments', table: 'documentStates', chunkSize: LARGE_ROW_CHUNK, firstPullCondition: 'is_open'},
  {phase: 'openDocuments', table: 'customerCredits', chunkSize: SMALL_ROW_CHUNK},
  {
    phase: 'openDocuments',
    table: 'drafts',
    chunkSize: LARGE_ROW_CHUNK,
    firstPullCondition: 'NOT deleted OR updated_at >= $historyStartDate',
    audienceCondition: 'user_id = $userId',
  },
  {phase: 'openDocuments', table: 'alerts', chunkSize: SMALL_ROW_CHUNK, audienceCondition: '$isAdmin'},
  // Settlements precede payments, so that an interrupted pull never shows a settled payment as unsettled.
  {
    phase: 'history',
    table: 'settlements',
    chunkSize: LARGE_ROW_CHUNK,
    firstPullCondition: IS_RECENT,
    audienceCondition: '$isAdmin OR user_id = $userId',
  },
  {phase: 'history', table: 'payments', chunkSize: SMALL_ROW_CHUNK, firstPullCondition: IS_RECENT},
  {phase: 'history', table: 'visits', chunkSize: SMALL_ROW_CHUNK, firstPullCondition: IS_RECENT},
  {phase: 'history', table: 'stockOperations', chunkSize: LARGE_ROW_CHUNK, firstPullCondition: IS_RECENT},
  // A document that opened again after the step for open documents has a version past the target.
  {
    phase: 'history',
    table: 'documentStates',
    chunkSize: LARGE_ROW_CHUNK,
    firstPullCondition: `${IS_RECENT} AND (NOT is_open OR version > $targetVersion)`,
  },
  {phase: 'history', table: 'cancellations', chunkSize: SMALL_ROW_CHUNK, firstPullCondition: IS_RECENT},
];

/** Reads each table once. A first pull sends records with their invoices; later they also change on their own. */
export const CHANGE_STEPS: PullStep[] = [
  ...new Map(FIRST_PULL_STEPS.map(step => [step.table, {...step, phase: 'changes' as const}])).values(),
  {phase: 'changes', table: 'invoiceRecords', chunkSize: SMALL_ROW_CHUNK},
];

import {SYNC_STATE_SQL} from './001-sync-state.ts';
import {MASTER_DATA_SQL} from './002-master-data.ts';
import {TRANSACTIONS_SQL} from './003-transactions.ts';
import {ACCOUNTS_SQL} from './004-accounts.ts';
import {VERIFACTU_SQL} from './005-verifactu.ts';
import {ERP_SQL} from './006-erp.ts';
import {IMPORTS_SQL} from './007-imports.ts';
import {DOCUMENT_SEARCH_SQL} from './008-document-search.ts';
import {RESTORES_SQL} from './009-restores.ts';
import {ERP_EXPORT_RETRIES_SQL} from './010-erp-export-retries.ts';
import {TABLE_VERSIONS_SQL} from './011-table-versions.ts';
import {LOCKS_AND_PRODUCT_CODES_SQL} from './012-locks-and-product-codes.ts';
import {PLANNER_STATISTICS_SQL} from './013-planner-statistics.ts';

/** The name of the last entry is the version of the database format. A released entry never changes. */
export const MIGRATIONS = [
  {name: '001-sync-state', sql: SYNC_STATE_SQL},
  {name: '002-master-data', sql: MASTER_DATA_SQL},
  {name: '003-transactions', sql: TRANSACTIONS_SQL},
  {name: '004-accounts', sql: ACCOUNTS_SQL},
  {name: '005-verifactu', sql: VERIFACTU_SQL},
  {name: '006-erp', sql: ERP_SQL},
  {name: '007-imports', sql: IMPORTS_SQL},
  {name: '008-document-search', sql: DOCUMENT_SEARCH_SQL},
  {name: '009-restores', sql: RESTORES_SQL},
  {name: '010-erp-export-retries', sql: ERP_EXPORT_RETRIES_SQL},
  {name: '011-table-versions', sql: TABLE_VERSIONS_SQL},
  {name: '012-locks-and-product-codes', sql: LOCKS_AND_PRODUCT_CODES_SQL},
  {name: '013-planner-statistics', sql: PLANNER_STATISTICS_SQL},
];

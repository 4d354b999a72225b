const LARGE_TABLES = [
  'customers',
  'document_states',
  'documents',
  'erp_exports',
  'erp_links',
  'invoice_records',
  'payments',
  'price_list_items',
  'products',
  'stock_levels',
  'sync_items',
  'visits',
];

// PostgreSQL expects one row of a company that is newer than a table's statistics, and then scans all of that company's
// rows for each key lookup. By default, it renews the statistics only after a tenth of the table has changed.
export const PLANNER_STATISTICS_SQL = LARGE_TABLES.map(
  tableName => `ALTER TABLE ${tableName} SET (autovacuum_analyze_scale_factor = 0.001);`,
).join('\n');

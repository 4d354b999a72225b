export const ERP_EXPORT_RETRIES_SQL = `
  ALTER TABLE erp_exports ADD COLUMN retry_at timestamptz;
`;

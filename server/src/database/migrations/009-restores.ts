export const RESTORES_SQL = 'ALTER TABLE company_versions ADD COLUMN restored_at timestamptz;';

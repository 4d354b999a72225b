/** Returns the DDL of a table that devices pull: keyed by company, and indexed in the order of an incremental pull. */
export function createSyncedTable(tableName: string, columnDefinitions: string): string {
  return `
    CREATE TABLE ${tableName} (
      company_id uuid NOT NULL,
      ${columnDefinitions},
      version integer NOT NULL,
      writer_installation_id uuid,
      PRIMARY KEY (company_id, id)
    );
    CREATE INDEX ${tableName}_by_version ON ${tableName} (company_id, version, id);`;
}

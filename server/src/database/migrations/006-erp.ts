export const ERP_SQL = `
  CREATE TABLE erp_connections (
    company_id uuid PRIMARY KEY REFERENCES company_versions,
    erp_id uuid NOT NULL,
    settings json NOT NULL,
    encrypted_api_key text NOT NULL,
    request_id uuid,
    next_import_at timestamptz NOT NULL,
    imported_at timestamptz,
    fully_imported_at timestamptz,
    last_run json
  );

  CREATE TABLE erp_links (
    company_id uuid NOT NULL,
    erp_id uuid NOT NULL,
    record_id uuid NOT NULL,
    entity text NOT NULL,
    external_id text NOT NULL,
    imported_values json NOT NULL,
    PRIMARY KEY (company_id, erp_id, record_id)
  );

  CREATE TABLE erp_exports (
    company_id uuid NOT NULL,
    entity text NOT NULL,
    record_id uuid NOT NULL,
    position bigint GENERATED ALWAYS AS IDENTITY,
    status text NOT NULL,
    PRIMARY KEY (company_id, entity, record_id)
  );
  CREATE INDEX unfinished_erp_exports ON erp_exports (company_id, position)
    WHERE status IN ('pending', 'blocked', 'failed');

  CREATE TABLE erp_errors (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    direction text NOT NULL,
    entity text NOT NULL,
    record_key text NOT NULL,
    label text NOT NULL,
    code text NOT NULL,
    details json NOT NULL,
    PRIMARY KEY (company_id, id)
  );
`;

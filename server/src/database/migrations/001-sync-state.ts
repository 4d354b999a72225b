export const SYNC_STATE_SQL = `
  CREATE TABLE company_versions (
    company_id uuid PRIMARY KEY,
    epoch uuid NOT NULL,
    version integer NOT NULL,
    last_installation_number integer NOT NULL
  );

  CREATE TABLE installations (
    company_id uuid NOT NULL REFERENCES company_versions,
    id uuid NOT NULL,
    number integer NOT NULL,
    sub_series text NOT NULL,
    environment text NOT NULL,
    device_name text NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    last_sync_at timestamptz,
    revoked_at timestamptz,
    PRIMARY KEY (company_id, id),
    UNIQUE (company_id, number)
  );

  CREATE TABLE sync_items (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    installation_id uuid NOT NULL,
    sequence integer NOT NULL,
    user_id uuid NOT NULL,
    entity text NOT NULL,
    payload_hash text NOT NULL,
    status text NOT NULL,
    commit_version integer NOT NULL,
    error_code text,
    error text,
    quarantined_payload text,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id)
  );
  CREATE INDEX sync_items_by_sequence ON sync_items (company_id, installation_id, sequence);
`;

export const ACCOUNTS_SQL = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE grants (
    id text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    installation_ids uuid[] NOT NULL,
    payload json NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX grants_by_account ON grants (account_id);

  CREATE TABLE oidc_payloads (
    model text NOT NULL,
    id_hash text NOT NULL,
    grant_id text REFERENCES grants ON DELETE CASCADE,
    rotation_count integer NOT NULL,
    payload json NOT NULL,
    expires_at timestamptz NOT NULL,
    is_consumed boolean NOT NULL,
    PRIMARY KEY (model, id_hash)
  );
  CREATE INDEX oidc_payloads_by_grant ON oidc_payloads (grant_id);

  CREATE TABLE invitations (
    company_id uuid NOT NULL REFERENCES company_versions,
    id uuid PRIMARY KEY,
    email text NOT NULL,
    role text NOT NULL,
    van_warehouse_id uuid,
    expires_at timestamptz NOT NULL,
    UNIQUE (company_id, email)
  );
  CREATE INDEX invitations_by_email ON invitations (email);

  CREATE TABLE rate_limits (
    key_hash text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE address_searches (
    company_id uuid NOT NULL,
    query text NOT NULL,
    matches json NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, query)
  );
`;

export const VERIFACTU_SQL = `
  CREATE TABLE aeat_certificates (
    company_id uuid PRIMARY KEY REFERENCES company_versions,
    encrypted_certificate text NOT NULL
  );

  CREATE TABLE aeat_issuers (
    company_id uuid NOT NULL REFERENCES company_versions,
    tax_id text NOT NULL,
    leased_until timestamptz NOT NULL,
    wait_seconds integer NOT NULL,
    wait_until timestamptz NOT NULL,
    retry_at timestamptz NOT NULL,
    failure_count integer NOT NULL,
    failure_reason text,
    failure_message text,
    batch_size integer NOT NULL,
    PRIMARY KEY (company_id, tax_id)
  );

  CREATE TABLE aeat_refused_records (
    company_id uuid NOT NULL,
    id uuid NOT NULL,
    message text NOT NULL,
    retry_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id)
  );
`;

export const LOCKS_AND_PRODUCT_CODES_SQL = `
  CREATE TABLE invoicing_locks (
    company_id uuid PRIMARY KEY REFERENCES company_versions ON DELETE CASCADE,
    installation_id uuid NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX products_by_lower_sku ON products (company_id, lower(sku));
  CREATE INDEX products_by_barcode ON products (company_id, barcode) WHERE barcode IS NOT NULL;
`;

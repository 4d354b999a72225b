export const IMPORTS_SQL = `
  CREATE TABLE imports (
    company_id uuid NOT NULL REFERENCES company_versions ON DELETE CASCADE,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    file_name text NOT NULL,
    content bytea,
    status text NOT NULL,
    row_count integer NOT NULL,
    checked_row_count integer NOT NULL,
    counts json,
    error_code text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id)
  );
  CREATE INDEX products_by_sku ON products (company_id, sku);
  CREATE INDEX price_list_items_by_product ON price_list_items (company_id, product_id);
`;

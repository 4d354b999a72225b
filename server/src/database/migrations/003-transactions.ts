import {createSyncedTable} from './createSyncedTable.ts';

const TABLES_SQL = [
  createSyncedTable(
    'documents',
    `id uuid, type text NOT NULL, invoice_type text, customer_id uuid, user_id uuid, installation_id uuid,
     external_id text, environment text NOT NULL, series text NOT NULL, sequence integer NOT NULL,
     number text NOT NULL, date date NOT NULL, confirmed_at timestamptz NOT NULL, operation_date date, due_date date,
     delivery_date date, warehouse_id uuid, source_doc_id uuid, rectification_reason text, return_condition text,
     net_total numeric(14, 2) NOT NULL, vat_total numeric(14, 2) NOT NULL, surcharge_total numeric(14, 2) NOT NULL,
     gross_total numeric(14, 2) NOT NULL, added_sales_total numeric(14, 2) NOT NULL, notes text,
     sources json NOT NULL, issuer json NOT NULL, recipient json, tax_groups json NOT NULL, signature json,
     lines json NOT NULL`,
  ),
  // Not unique: a cloned tablet can repeat a number, and both documents must be kept.
  'CREATE INDEX documents_by_number ON documents (company_id, number);',
  'CREATE INDEX documents_by_date ON documents (company_id, date);',
  createSyncedTable(
    'document_states',
    `id uuid, type text NOT NULL, customer_id uuid, user_id uuid, date date NOT NULL,
     confirmed_at timestamptz NOT NULL, status text NOT NULL, is_open boolean NOT NULL,
     open_total numeric(14, 2) NOT NULL, allocated_total numeric(18, 2) NOT NULL, paid_total numeric(14, 2) NOT NULL,
     sales_total numeric(14, 2) NOT NULL, consumed_quantities json NOT NULL`,
  ),
  createSyncedTable(
    'invoice_records',
    `id uuid, invoice_id uuid NOT NULL, kind text NOT NULL, installation_id uuid NOT NULL,
     chain_index integer NOT NULL, issuer_tax_id text NOT NULL, invoice_number text NOT NULL,
     issue_date date NOT NULL, invoice_type text NOT NULL, tax_total numeric(14, 2) NOT NULL,
     gross_total numeric(14, 2) NOT NULL, recipient json, is_unknown_to_aeat boolean NOT NULL,
     follows_rejection boolean NOT NULL, previous_invoice json, prev_hash text, hash text NOT NULL,
     generated_at text NOT NULL, qr_payload text NOT NULL, app_version text NOT NULL, submit_status text NOT NULL,
     response_code text, response_message text, receipt_code text, attempts integer NOT NULL`,
  ),
  'CREATE INDEX invoice_records_by_invoice ON invoice_records (company_id, invoice_id);',
  'CREATE INDEX invoice_records_by_chain ON invoice_records (company_id, installation_id, chain_index);',
  "CREATE INDEX pending_invoice_records ON invoice_records (company_id) WHERE submit_status = 'pending';",
  createSyncedTable(
    'cancellations',
    'id uuid, document_id uuid NOT NULL, user_id uuid, at timestamptz NOT NULL, date date NOT NULL, note text',
  ),
  createSyncedTable(
    'payments',
    `id uuid, kind text NOT NULL, customer_id uuid, user_id uuid, amount numeric(14, 2) NOT NULL,
     change_amount numeric(14, 2) NOT NULL, method text, at timestamptz NOT NULL, date date NOT NULL,
     allocations json NOT NULL, reversed_payment_id uuid, note text, external_id text`,
  ),
  createSyncedTable('customer_credits', 'id uuid, amount numeric(18, 2) NOT NULL'),
  createSyncedTable(
    'stock_operations',
    `id uuid, kind text NOT NULL, user_id uuid NOT NULL, at timestamptz NOT NULL, date date NOT NULL,
     warehouse_id uuid NOT NULL, counterpart_warehouse_id uuid, note text, lines json NOT NULL`,
  ),
  createSyncedTable(
    'stock_levels',
    'id text COLLATE "C", warehouse_id uuid NOT NULL, product_id uuid NOT NULL, qty numeric NOT NULL',
  ),
  `CREATE TABLE stock_moves (
     id bigint GENERATED ALWAYS AS IDENTITY, company_id uuid NOT NULL, warehouse_id uuid NOT NULL,
     product_id uuid NOT NULL, qty numeric NOT NULL, reason text NOT NULL, doc_id uuid, operation_id uuid,
     at timestamptz NOT NULL, PRIMARY KEY (company_id, id)
   );`,
  createSyncedTable(
    'visits',
    `id uuid, customer_id uuid NOT NULL, user_id uuid NOT NULL, at timestamptz NOT NULL, date date NOT NULL,
     outcome text NOT NULL, note text`,
  ),
  createSyncedTable(
    'settlements',
    `id uuid, user_id uuid NOT NULL, at timestamptz NOT NULL, date date NOT NULL, payment_ids json NOT NULL,
     takings json NOT NULL, counted_cash numeric(14, 2) NOT NULL, cash_difference numeric(14, 2) NOT NULL,
     sales_total numeric(14, 2) NOT NULL, stock_counts json NOT NULL, is_van_unloaded boolean NOT NULL, note text`,
  ),
];

const IMMUTABILITY_SQL = `
  CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN RAISE EXCEPTION ''% on % is refused: its rows are immutable'', TG_OP, TG_TABLE_NAME; END';

  CREATE TRIGGER documents_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON documents
    EXECUTE FUNCTION refuse_change();
  CREATE TRIGGER payments_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON payments
    EXECUTE FUNCTION refuse_change();
  CREATE TRIGGER invoice_records_are_immutable
    BEFORE DELETE OR TRUNCATE OR UPDATE OF company_id, id, invoice_id, kind, installation_id, chain_index,
      issuer_tax_id, invoice_number, issue_date, invoice_type, tax_total, gross_total, recipient, is_unknown_to_aeat,
      follows_rejection, previous_invoice, prev_hash, hash, generated_at, qr_payload, app_version
    ON invoice_records EXECUTE FUNCTION refuse_change();
`;

export const TRANSACTIONS_SQL = [...TABLES_SQL, IMMUTABILITY_SQL].join('\n');

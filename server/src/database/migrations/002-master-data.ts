import {createSyncedTable} from './createSyncedTable.ts';

const EDIT_COLUMNS = 'updated_at timestamptz NOT NULL, deleted boolean NOT NULL';

export const MASTER_DATA_SQL = [
  createSyncedTable(
    'companies',
    `id uuid, ${EDIT_COLUMNS}, name text NOT NULL, tax_id text NOT NULL, address text NOT NULL, phone text, email text,
     iban text, mode text NOT NULL, verifactu boolean NOT NULL, series_prefix text NOT NULL,
     default_vat numeric NOT NULL, territory text NOT NULL, time_zone text NOT NULL, created_at timestamptz NOT NULL`,
  ),
  createSyncedTable('config_entries', `id text COLLATE "C", ${EDIT_COLUMNS}, value json`),
  createSyncedTable(
    'users',
    'id uuid UNIQUE, email text, name text NOT NULL, role text NOT NULL, van_warehouse_id uuid, active boolean NOT NULL',
  ),
  createSyncedTable('warehouses', `id uuid, ${EDIT_COLUMNS}, name text NOT NULL, kind text NOT NULL, external_id text`),
  createSyncedTable(
    'customers',
    `id uuid, ${EDIT_COLUMNS}, code text NOT NULL, name text NOT NULL, trade_name text, tax_id text, address text,
     delivery_address text, phone text, email text, notes text, lat double precision, lng double precision,
     price_list_id uuid, payment_days integer NOT NULL, credit_limit numeric(14, 2),
     applies_surcharge boolean NOT NULL, invoicing_mode text NOT NULL, external_id text`,
  ),
  'CREATE INDEX customers_by_code ON customers (company_id, code);',
  createSyncedTable(
    'products',
    `id uuid, ${EDIT_COLUMNS}, sku text NOT NULL, name text NOT NULL, unit text NOT NULL, vat_rate numeric NOT NULL,
     exemption_code text, base_price numeric NOT NULL, active boolean NOT NULL, tracks_stock boolean NOT NULL,
     barcode text, family text, pack_size numeric, external_id text`,
  ),
  createSyncedTable('price_lists', `id uuid, ${EDIT_COLUMNS}, name text NOT NULL, external_id text`),
  createSyncedTable(
    'price_list_items',
    `id uuid, ${EDIT_COLUMNS}, price_list_id uuid NOT NULL, product_id uuid NOT NULL, price numeric NOT NULL,
     discount_pct numeric NOT NULL, min_qty numeric NOT NULL, valid_from date, valid_to date, buy_qty numeric,
     free_qty numeric`,
  ),
  createSyncedTable(
    'routes',
    `id uuid, ${EDIT_COLUMNS}, name text NOT NULL, user_id uuid, weekdays json NOT NULL, customer_ids json NOT NULL`,
  ),
  createSyncedTable(
    'drafts',
    `id uuid, ${EDIT_COLUMNS}, user_id uuid NOT NULL, installation_id uuid NOT NULL, content json NOT NULL`,
  ),
  createSyncedTable(
    'alerts',
    `id uuid, ${EDIT_COLUMNS}, kind text NOT NULL, subject_id text NOT NULL, details json NOT NULL,
     resolved_at timestamptz`,
  ),
].join('\n');

import {SEED_TIME, type ErpSeed} from '../fakeErp.ts';
import type {Json} from '../fakeServer.ts';
import {createMove, postMove, postPayment, reconcileMoves} from './accountingMethods.ts';
import type {OdooDatabase} from './database.ts';
import {STOCK_LOCATION_ID} from './logisticsMethods.ts';

export const LOGIN = 'trajin@example.com';

const TAX_RATES = {sujeto: [21, 10, 4, 0], recargo: [5.2, 1.4, 0.5], exento: [0]};

const CONFIGURATION: Record<string, Json[]> = {
  'res.users': [{login: LOGIN, lang: 'es_ES'}],
  'res.country': [{code: 'ES'}],
  'res.currency': [{name: 'EUR'}, {name: 'USD'}],
  'uom.uom': [{name: 'Unidades'}],
  'product.category': [{name: 'Todos / Bebidas', parent_path: '1/'}],
  'product.pricelist': [{name: 'Hostelería', currency_id: 1}],
  'account.journal': ['TRJ', 'CSH1', 'BNK1'].map(code => ({code, company_id: 1})),
  'account.payment.term.line': [{payment_id: 1, nb_days: 30}],
  'account.tax': Object.entries(TAX_RATES).flatMap(([type, rates]) =>
    rates.map(amount => ({
      amount,
      sequence: 1,
      type_tax_use: 'sale',
      amount_type: 'percent',
      l10n_es_type: type,
      l10n_es_exempt_reason: type === 'exento' && 'E1',
    })),
  ),
  'stock.location': ['internal', 'customer', 'inventory'].map(usage => ({usage})),
  'stock.warehouse': [{code: 'WH', lot_stock_id: STOCK_LOCATION_ID, in_type_id: 1, out_type_id: 2}],
};

function getTaxId(vatRate: number): number {
  return TAX_RATES.sujeto.indexOf(vatRate) + 1;
}

export function seedDatabase(database: OdooDatabase, {customers, products, invoices}: ErpSeed): void {
  const insertRecord = (model: string, values: Json): Json => database.insertRecord(model, values, SEED_TIME);
  for (const [model, records] of Object.entries(CONFIGURATION)) {
    records.forEach(record => insertRecord(model, record));
  }
  // The fake does not follow relations, so the position holds the path that a domain uses as a field.
  insertRecord('account.fiscal.position', {
    [database.version === 18 ? 'tax_ids.tax_dest_id.l10n_es_type' : 'tax_ids.l10n_es_type']: 'recargo',
  });

  for (const {code, name, taxId, street, postalCode, city, paymentDays, hasPriceList, appliesSurcharge} of customers) {
    const properties = {
      property_payment_term_id: paymentDays && 1,
      property_product_pricelist: hasPriceList && 1,
      property_account_position_id: appliesSurcharge && 1,
    };
    insertRecord('res.partner', {
      ...properties,
      ref: code,
      name,
      vat: `ES${taxId}`,
      street,
      zip: postalCode,
      city,
      customer_rank: 1,
      credit_limit: 0,
    });
  }
  for (const [index, {sku, name, price, vatRate, stock, listPrice}] of products.entries()) {
    const relations = {product_tmpl_id: index + 1, uom_id: 1, categ_id: 1, taxes_id: [getTaxId(vatRate)]};
    const {id} = insertRecord('product.product', {
      ...relations,
      default_code: sku,
      display_name: `[${sku}] ${name}`,
      lst_price: price,
      sale_ok: true,
      is_storable: true,
    });
    insertRecord('stock.quant', {product_id: id, location_id: STOCK_LOCATION_ID, quantity: stock});
    if (listPrice) {
      insertRecord('product.pricelist.item', {
        pricelist_id: 1,
        applied_on: '1_product',
        product_tmpl_id: id,
        min_quantity: 0,
        compute_price: 'fixed',
        fixed_price: listPrice,
      });
    }
  }
  invoices.forEach(invoice => seedInvoice(database, invoice));
}

function seedInvoice(
  database: OdooDatabase,
  {number, customerId, date, netTotal, paidTotal}: ErpSeed['invoices'][number],
): void {
  const line = {product_id: 1, quantity: 1, price_unit: netTotal, tax_ids: [[6, 0, [getTaxId(21)]]]};
  const invoice = createMove(database, {
    move_type: 'out_invoice',
    name: number,
    partner_id: customerId,
    invoice_date: date,
    invoice_date_due: date,
    invoice_line_ids: [[0, 0, line]],
  });
  const payment = database.insertRecord('account.payment', {
    partner_id: customerId,
    payment_type: 'inbound',
    amount: paidTotal,
  });
  postMove(database, invoice);
  postPayment(database, payment);
  reconcileMoves(database, invoice.id, payment.move_id);
}

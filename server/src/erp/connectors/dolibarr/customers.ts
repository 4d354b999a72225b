import {WALK_IN_CUSTOMER} from '../accounting.ts';
import type {ErpCustomer, ErpRead, ExportedCustomer, ReadQuery} from '../connector.ts';
import {joinAddress, readBoolean, readCreditLimit, readDecimal, readText} from '../values.ts';
import {BASE_PRICE_LEVEL} from './catalog.ts';
import type {DolibarrClient, DolibarrRow} from './dolibarrClient.ts';

const SPAIN_COUNTRY_ID = 4;
const CUSTOMERS_ONLY = {mode: 1};
const PROPERTIES = [
  'ref_ext',
  'code_client',
  'name',
  'name_alias',
  'idprof1',
  'tva_intra',
  'address',
  'zip',
  'town',
  'phone',
  'email',
  'price_level',
  'remise_percent',
  'outstanding_limit',
  'cond_reglement_id',
  'localtax1_assuj',
  'status',
];

async function readPaymentTerms(client: DolibarrClient): Promise<{id: string; dayCount: number}[]> {
  const terms = await client.sendGet<DolibarrRow[]>('/setup/dictionary/payment_terms');
  // Dolibarr stores "due upon receipt" as 1 day.
  return terms.map(term => ({id: String(term.id), dayCount: term.code === 'RECEP' ? 0 : Number(term.nbjour)}));
}

export async function readCustomers(client: DolibarrClient, query: ReadQuery): Promise<ErpRead<ErpCustomer>> {
  const terms = await readPaymentTerms(client);
  const thirdParties = await client.listRows(
    '/thirdparties',
    {properties: PROPERTIES, parameters: CUSTOMERS_ONLY},
    query,
  );
  const customers = thirdParties.filter(row => row.ref_ext !== WALK_IN_CUSTOMER.reference);
  const rows = customers.map(row => ({
    externalId: String(row.id),
    code: readText(row.code_client) ?? String(row.id),
    name: readText(row.name) ?? '',
    tradeName: readText(row.name_alias),
    taxId: readText(row.idprof1) ?? readText(row.tva_intra),
    address: joinAddress([row.address], row.zip, row.town),
    phone: readText(row.phone),
    email: readText(row.email),
    priceListExternalId: Number(row.price_level) > Number(BASE_PRICE_LEVEL) ? String(row.price_level) : null,
    paymentDays: terms.find(term => term.id === String(row.cond_reglement_id))?.dayCount ?? 0,
    creditLimit: readCreditLimit(row.outstanding_limit),
    appliesSurcharge: readBoolean(row.localtax1_assuj),
    deleted: !readBoolean(row.status),
  }));
  const problems = customers
    .filter(row => Number(row.remise_percent) > 0)
    .map(row => ({
      externalId: String(row.id),
      label: readText(row.name) ?? '',
      code: 'erpCustomerDiscountUnsupported',
      details: {discountPct: readDecimal(row.remise_percent, 2)},
    }));
  return {rows, problems, isComplete: query.changedSince === null};
}

export async function exportCustomer(client: DolibarrClient, customer: ExportedCustomer): Promise<string> {
  const [existingRow] = await client.listRows('/thirdparties', {
    properties: [],
    filters: [`(t.ref_ext:=:'${customer.reference}')`],
  });
  const externalId = String(existingRow?.id ?? (await createThirdParty(client, customer)));
  if (customer.priceListExternalId !== null) {
    // POST /thirdparties ignores `price_level`.
    await client.sendPut(`/thirdparties/${externalId}/setpricelevel/${customer.priceListExternalId}`);
  }
  return externalId;
}

async function createThirdParty(client: DolibarrClient, customer: ExportedCustomer): Promise<unknown> {
  const terms = await readPaymentTerms(client);
  return client.sendPost('/thirdparties', {
    ref_ext: customer.reference,
    client: 1,
    // Dolibarr refuses a code that does not fit its own numbering mask.
    code_client: 'auto',
    name: customer.name,
    name_alias: customer.tradeName ?? '',
    idprof1: customer.taxId ?? '',
    address: customer.address ?? '',
    country_id: SPAIN_COUNTRY_ID,
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    outstanding_limit: customer.creditLimit ?? undefined,
    cond_reglement_id: terms.find(term => term.dayCount === customer.paymentDays)?.id,
    localtax1_assuj: Number(customer.appliesSurcharge),
  });
}

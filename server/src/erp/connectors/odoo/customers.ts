import {WALK_IN_CUSTOMER} from '../accounting.ts';
import type {ErpCustomer, ErpRead, ExportedCustomer, ReadQuery} from '../connector.ts';
import {joinAddress, readCreditLimit, readText} from '../values.ts';
import {getRelatedId, INCLUDE_ARCHIVED, type OdooClient, type OdooDomain} from './odooClient.ts';
import type {OdooSession} from './session.ts';

const CUSTOMERS: OdooDomain = [
  ['customer_rank', '>', 0],
  ['parent_id', '=', false],
  ['ref', '!=', WALK_IN_CUSTOMER.code],
  INCLUDE_ARCHIVED,
];
const FIELDS = [
  'ref',
  'name',
  'vat',
  'street',
  'street2',
  'zip',
  'city',
  'phone',
  'email',
  'active',
  'credit_limit',
  'partner_latitude',
  'partner_longitude',
  'property_product_pricelist',
  'property_payment_term_id',
  'property_account_position_id',
];

/** Returns, for each payment term, the days until its last instalment. */
async function readPaymentTerms(client: OdooClient): Promise<{id: number | null; dayCount: number}[]> {
  const lines = await client.searchRecords('account.payment.term.line', [], ['payment_id', 'nb_days']);
  return [...Map.groupBy(lines, line => getRelatedId(line.payment_id))].map(([id, termLines]) => ({
    id,
    dayCount: Math.max(...termLines.map(line => Number(line.nb_days))),
  }));
}

/** A fiscal position lists its taxes directly from Odoo 19 on, and through mapping records before. */
async function readSurchargePositionIds(client: OdooClient): Promise<(number | null)[]> {
  const {tax_ids: taxField} = await client.getFields('account.fiscal.position');
  const taxPath = taxField?.relation === 'account.tax' ? 'tax_ids' : 'tax_ids.tax_dest_id';
  const positions = await client.searchRecords(
    'account.fiscal.position',
    [[`${taxPath}.l10n_es_type`, '=', 'recargo']],
    [],
  );
  return positions.map(position => position.id);
}

export async function readCustomers({client}: OdooSession, query: ReadQuery): Promise<ErpRead<ErpCustomer>> {
  const terms = await readPaymentTerms(client);
  const surchargePositionIds = await readSurchargePositionIds(client);
  const partners = await client.searchRecords('res.partner', CUSTOMERS, FIELDS, query);
  const rows = partners.map(partner => ({
    externalId: String(partner.id),
    code: readText(partner.ref) ?? String(partner.id),
    name: readText(partner.name) ?? '',
    taxId: readText(partner.vat),
    address: joinAddress([partner.street, partner.street2], partner.zip, partner.city),
    phone: readText(partner.phone),
    email: readText(partner.email),
    // A partner without a location is at 0, 0.
    ...(partner.partner_latitude
      ? {lat: Number(partner.partner_latitude), lng: Number(partner.partner_longitude)}
      : {}),
    priceListExternalId: readText(getRelatedId(partner.property_product_pricelist)),
    paymentDays: terms.find(term => term.id === getRelatedId(partner.property_payment_term_id))?.dayCount ?? 0,
    creditLimit: readCreditLimit(partner.credit_limit),
    appliesSurcharge: surchargePositionIds.includes(getRelatedId(partner.property_account_position_id)),
    deleted: !partner.active,
  }));
  return {rows, problems: [], isComplete: query.changedSince === null};
}

/** `ref` holds the customer code, so the reference goes into the partner's notes. */
export async function exportCustomer({client}: OdooSession, customer: ExportedCustomer): Promise<string> {
  const partner = await client.ensureRecord(
    'res.partner',
    [['comment', 'like', customer.reference], INCLUDE_ARCHIVED],
    [],
    async () => {
      const [street, ...otherLines] = customer.address?.split('\n') ?? [];
      const terms = await readPaymentTerms(client);
      return {
        comment: customer.reference,
        customer_rank: 1,
        ref: customer.code,
        name: customer.name,
        vat: customer.taxId ? `ES${customer.taxId}` : false,
        street: street ?? false,
        street2: otherLines.join(', ') || false,
        country_id: (await client.getRecord('res.country', [['code', '=', 'ES']], [])).id,
        phone: customer.phone ?? false,
        email: customer.email ?? false,
        partner_latitude: customer.lat ?? 0,
        partner_longitude: customer.lng ?? 0,
        credit_limit: Number(customer.creditLimit),
        property_product_pricelist: customer.priceListExternalId ? Number(customer.priceListExternalId) : undefined,
        property_payment_term_id: terms.find(term => term.dayCount === customer.paymentDays)?.id,
        property_account_position_id: customer.appliesSurcharge
          ? (await readSurchargePositionIds(client))[0]
          : undefined,
      };
    },
  );
  return String(partner.id);
}

export async function getPartnerId(session: OdooSession, customerExternalId: string | null): Promise<number> {
  return Number(customerExternalId ?? (await exportCustomer(session, WALK_IN_CUSTOMER)));
}

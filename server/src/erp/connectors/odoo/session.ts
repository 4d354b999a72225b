import type {ErpSettings} from '@trajin/domain';
import {getRelatedId, OdooClient, type OdooDomain, type OdooRecord} from './odooClient.ts';
import {readTaxes, type OdooTax} from './taxes.ts';
import type {OdooTransport} from './transports.ts';

/** The records that the settings name. The invoice journal selects the company in a database that has several. */
export interface OdooSession {
  client: OdooClient;
  invoiceJournalId: number;
  cashJournalId: number;
  bankJournalId: number;
  warehouse: OdooRecord;
  taxes: OdooTax[];
}

export async function openSession(transport: OdooTransport, settings: ErpSettings<'odoo'>): Promise<OdooSession> {
  const matchCode = (code: string): OdooDomain => [['code', '=', code]];
  const unscopedClient = new OdooClient(transport);
  const invoiceJournal = await unscopedClient.getRecord('account.journal', matchCode(settings.invoiceJournalCode), [
    'company_id',
  ]);
  // Without `lang`, names come back in English instead of the user's language.
  const {lang} = await unscopedClient.getRecord('res.users', [['login', '=', settings.login]], ['lang']);
  const client = new OdooClient(transport, {lang, allowed_company_ids: [getRelatedId(invoiceJournal.company_id)]});
  return {
    client,
    invoiceJournalId: invoiceJournal.id,
    cashJournalId: (await client.getRecord('account.journal', matchCode(settings.cashJournalCode), [])).id,
    bankJournalId: (await client.getRecord('account.journal', matchCode(settings.bankJournalCode), [])).id,
    warehouse: await client.getRecord('stock.warehouse', matchCode(settings.warehouseCode), [
      'lot_stock_id',
      'in_type_id',
      'out_type_id',
    ]),
    taxes: await readTaxes(client),
  };
}

import {amountSchema, codeSchema, dateSchema, deriveId, descriptionSchema, indexById, isPositive} from '@trajin/domain';
import * as v from 'valibot';
import type {ErpLink} from '../../database/models/erpModels.ts';
import {findRows} from '../../database/syncedRows.ts';
import {storeServerTransactions} from '../../sync/workingSetStorage.ts';
import {FULL_READ, type ErpInvoice, type RecordProblem} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';
import {findExternalIds, findOpenDocumentIds, findRecordIds, saveLinks} from '../links.ts';
import {writeInChunks, type ImportResult} from './importStep.ts';
import {createImportedInvoice} from './invoiceTransactions.ts';
import {applyInvoiceChanges, reconcileInvoices} from './reconcileInvoices.ts';
import {describeIssue} from './validateValues.ts';

const erpInvoiceSchema = v.object({
  externalId: descriptionSchema,
  number: codeSchema,
  date: dateSchema,
  dueDate: v.nullable(dateSchema),
  netTotal: amountSchema,
  grossTotal: amountSchema,
  openTotal: amountSchema,
});

/** Imports the ERP's open invoices, and then what happened in the ERP to every invoice that is open on either side. */
export async function importInvoices(run: RunScope): Promise<ImportResult> {
  const read = await run.connector.readOpenInvoices(FULL_READ);
  if (!read.isComplete) {
    return {problems: read.problems};
  }
  // Null stands for an invoice that the ERP no longer has.
  const invoices = new Map<string, ErpInvoice | null>(read.rows.map(invoice => [invoice.externalId, invoice]));
  const openInTrajin = await findOpenDocumentIds(run, 'invoice');
  const closedExternalIds = [...openInTrajin.keys()].filter(externalId => !invoices.has(externalId));
  closedExternalIds.forEach(externalId => invoices.set(externalId, null));
  (await run.connector.findInvoices(closedExternalIds)).forEach(invoice => invoices.set(invoice.externalId, invoice));

  const invalidInvoices = [...invoices.values()].flatMap(invoice => (invoice && findProblem(invoice)) ?? []);
  invalidInvoices.forEach(({externalId}) => invoices.delete(externalId));
  const linkedIds = await findRecordIds(run, 'invoices');
  const unlinkedInvoices = [...invoices.values()]
    .filter(invoice => invoice !== null)
    .filter(
      ({externalId, status, openTotal}) =>
        !linkedIds.has(externalId) && status === 'confirmed' && isPositive(openTotal),
    );

  const customerProblems = await storeNewInvoices(run, await linkKnownInvoices(run, unlinkedInvoices));
  return {problems: [...invalidInvoices, ...customerProblems, ...(await reconcileInvoices(run, invoices))]};
}

function findProblem(invoice: ErpInvoice): RecordProblem | null {
  const {issues} = v.safeParse(erpInvoiceSchema, invoice, {abortEarly: true});
  return issues ? {...describeIssue(issues[0]), externalId: invoice.externalId, label: invoice.number} : null;
}

/** Recognizes by number and date an invoice whose export was cut short or done by hand. Returns the other invoices. */
async function linkKnownInvoices(run: RunScope, invoices: ErpInvoice[]): Promise<ErpInvoice[]> {
  const getKey = ({number, date}: Pick<ErpInvoice, 'number' | 'date'>): string => `${date} ${number}`;
  const documents = await findRows(run, 'documents', {
    type: 'invoice',
    number: invoices.map(invoice => invoice.number),
  });
  const externalIds = await findExternalIds(
    run,
    documents.map(document => document.id),
  );
  // The ERP may reuse the number of its own deleted invoice, but an invoice issued on a device is never imported.
  const candidates = documents.filter(({id, installationId}) => installationId !== null || !externalIds.has(id));
  const documentIdsByKey = new Map(candidates.map(document => [getKey(document), document.id]));

  const linksByRecordId = new Map<string, ErpLink>();
  for (const invoice of invoices) {
    const recordId = documentIdsByKey.get(getKey(invoice));
    if (recordId && !externalIds.has(recordId)) {
      linksByRecordId.set(recordId, createLink(recordId, invoice));
    }
  }
  await saveLinks(run, [...linksByRecordId.values()]);
  return invoices.filter(invoice => !documentIdsByKey.has(getKey(invoice)));
}

function createLink(recordId: string, {externalId}: ErpInvoice): ErpLink {
  return {entity: 'invoices', recordId, externalId, importedValues: {}};
}

/** Returns a problem for each invoice whose customer was not imported. */
async function storeNewInvoices(run: RunScope, invoices: ErpInvoice[]): Promise<RecordProblem[]> {
  const customerIds: Map<string | null, string> = await findRecordIds(run, 'customers');
  const hasKnownCustomer = (invoice: ErpInvoice): boolean => customerIds.has(invoice.customerExternalId);
  const getCustomerId = (invoice: ErpInvoice): string => customerIds.get(invoice.customerExternalId)!;
  const getDocumentId = (invoice: ErpInvoice): string => deriveId(run.erpId, 'invoices', invoice.externalId);

  await writeInChunks(run, invoices.filter(hasKnownCustomer), async (scope, chunk) => {
    const customers = indexById(await findRows(scope, 'customers', {id: chunk.map(getCustomerId)}));
    const documents = chunk.map(invoice =>
      createImportedInvoice(scope, getDocumentId(invoice), invoice, customers.get(getCustomerId(invoice))!),
    );
    await storeServerTransactions(
      scope,
      documents.map(document => ({document})),
    );
    await saveLinks(
      scope,
      chunk.map(invoice => createLink(getDocumentId(invoice), invoice)),
    );
    // In the same transaction, so that no device sees a partly paid invoice as wholly open.
    await applyInvoiceChanges(scope, new Map(chunk.map(invoice => [invoice.externalId, invoice])));
    return chunk.length;
  });
  return invoices
    .filter(invoice => !hasKnownCustomer(invoice))
    .map(({externalId, number}) => ({externalId, label: number, code: 'erpCustomerUnknown', details: {}}));
}

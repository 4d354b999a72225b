import {
  createAlert,
  isZero,
  negateAmount,
  sumAmounts,
  type BusinessTransaction,
  type DocumentWithState,
  type SalesDocument,
} from '@trajin/domain';
import type {WriteScope} from '../../database/companyScope.ts';
import type {ErpLink} from '../../database/models/erpModels.ts';
import {saveRows} from '../../database/syncedRows.ts';
import {storeServerTransactions} from '../../sync/workingSetStorage.ts';
import type {ErpInvoice, RecordProblem} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';
import {findExcessCredits} from '../excessCredits.ts';
import {findUnexportedEffects} from '../export/exportQueue.ts';
import {findDocuments} from '../findDocuments.ts';
import {findLinks, saveLinks} from '../links.ts';
import {writeInChunks} from './importStep.ts';
import {calculateReceivedAmount, createImportedCancellation, createImportedPayment} from './invoiceTransactions.ts';

/** Null stands for an invoice that the ERP no longer has. */
type InvoicesByExternalId = Map<string, ErpInvoice | null>;

/** The `importedValues` of an invoice's link. */
interface ImportedTotals {
  /** The sum of the payments imported for the invoice. */
  receivedTotal?: string;
  /** The ERP's total when an alert last reported it. */
  alertedGrossTotal?: string;
}

interface InvoiceChange {
  link: ErpLink;
  document: SalesDocument;
  receivedAmount: string;
  isCancelled?: boolean;
  /** One side has cancelled the invoice and the other cannot follow. */
  hasStatusConflict?: boolean;
  /** Set when the ERP edited an invoice of its own after it was imported. */
  editedGrossTotal?: string;
}

/** Compares without a lock, and again under the lock for the invoices that differ. Returns the status conflicts. */
export async function reconcileInvoices(run: RunScope, invoices: InvoicesByExternalId): Promise<RecordProblem[]> {
  const changes = await listChanges(run, invoices);
  const changedInvoices = changes
    .filter(change => !change.hasStatusConflict)
    .map(({link}) => [link.externalId, invoices.get(link.externalId) ?? null] as const);
  await writeInChunks(run, changedInvoices, (scope, chunk) => applyInvoiceChanges(scope, new Map(chunk)));
  return changes
    .filter(change => change.hasStatusConflict)
    .map(({link, document}) => ({
      externalId: link.externalId,
      label: document.number,
      code: 'erpInvoiceStatusDiffers',
      details: {},
    }));
}

/** Returns the number of invoices that changed. */
export async function applyInvoiceChanges(
  scope: WriteScope & RunScope,
  invoices: InvoicesByExternalId,
): Promise<number> {
  const changes = await listChanges(scope, invoices);
  const transactions = changes.flatMap(({link, document, receivedAmount, isCancelled}): BusinessTransaction[] => [
    ...(isZero(receivedAmount)
      ? []
      : [{payment: createImportedPayment(scope, document, link.externalId, receivedAmount)}]),
    ...(isCancelled ? [{cancellation: createImportedCancellation(scope, document.id)}] : []),
  ]);
  const alerts = changes.flatMap(({document: {id, number, grossTotal}, editedGrossTotal}) =>
    editedGrossTotal
      ? createAlert('erpTotalMismatch', id, {number, grossTotal, erpGrossTotal: editedGrossTotal}, scope.now)
      : [],
  );
  await storeServerTransactions(scope, transactions);
  await saveRows(scope, 'alerts', alerts);
  await saveLinks(scope, changes.map(updateLink));
  return changes.length;
}

function updateLink({link, receivedAmount, editedGrossTotal}: InvoiceChange): ErpLink {
  const {receivedTotal = '0', alertedGrossTotal}: ImportedTotals = link.importedValues;
  return {
    ...link,
    importedValues: {
      ...link.importedValues,
      receivedTotal: sumAmounts([receivedTotal, receivedAmount]),
      alertedGrossTotal: editedGrossTotal ?? alertedGrossTotal,
    },
  };
}

async function listChanges(scope: RunScope, invoices: InvoicesByExternalId): Promise<InvoiceChange[]> {
  // While an export is outstanding, the two balances differ for a reason that is not the ERP's.
  const {documentIds: unexportedIds} = await findUnexportedEffects(scope);
  const allLinks = await findLinks(scope, {entity: 'invoices', externalId: [...invoices.keys()]});
  const links = allLinks.filter(link => !unexportedIds.has(link.recordId));
  const documents = await findDocuments(
    scope,
    links.map(link => link.recordId),
  );
  const excessCredits = await findExcessCredits(scope);
  return links.flatMap(link => {
    const erpInvoice = invoices.get(link.externalId) ?? null;
    const excessCredit = excessCredits.get(link.recordId) ?? '0.00';
    return compareInvoice(link, documents.get(link.recordId)!, erpInvoice, excessCredit) ?? [];
  });
}

function compareInvoice(
  link: ErpLink,
  {document, state}: DocumentWithState,
  erpInvoice: ErpInvoice | null,
  excessCredit: string,
): InvoiceChange | null {
  const {receivedTotal = '0.00', alertedGrossTotal = document.grossTotal}: ImportedTotals = link.importedValues;
  const isImported = document.installationId === null;
  const conflict = {link, document, receivedAmount: '0.00', hasStatusConflict: true};
  if (erpInvoice?.status === 'draft') {
    return null;
  }
  if (state.status === 'cancelled') {
    return erpInvoice?.status === 'confirmed' ? conflict : null;
  }
  if (erpInvoice === null || erpInvoice.status === 'cancelled') {
    // Only its device can cancel an invoice of Trajín, because that takes a record for AEAT.
    return isImported ? {link, document, receivedAmount: negateAmount(receivedTotal), isCancelled: true} : conflict;
  }
  const receivedAmount = calculateReceivedAmount({document, state}, erpInvoice, receivedTotal, excessCredit);
  const editedGrossTotal =
    isImported && erpInvoice.grossTotal !== alertedGrossTotal ? erpInvoice.grossTotal : undefined;
  return isZero(receivedAmount) && !editedGrossTotal ? null : {link, document, receivedAmount, editedGrossTotal};
}

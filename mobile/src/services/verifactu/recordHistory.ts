import {
  findRecordProblem,
  groupByKey,
  isAuthorOrAdmin,
  sortRecordHistory,
  type DocumentWithState,
  type RecordProblem,
  type StoredInvoiceRecord,
  type User,
} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';

const MAX_LISTED_INVOICES = 200;

export interface InvoiceWithHistory extends DocumentWithState {
  /** Oldest first. Empty for an invoice issued without VERI*FACTU. */
  history: StoredInvoiceRecord[];
  problem: RecordProblem | null;
}

export interface InvoiceToCorrect extends InvoiceWithHistory {
  problem: RecordProblem;
}

export async function getInvoiceWithHistory(
  repositories: Repositories,
  invoiceId: string,
): Promise<InvoiceWithHistory> {
  return attachHistory(
    await repositories.documents.getById(invoiceId),
    await repositories.records.listByInvoice(invoiceId),
  );
}

/** Returns the user's invoices, or all for an admin, whose latest record has a remedy. Newest first. */
export async function listInvoicesToCorrect(repositories: Repositories, user: User): Promise<InvoiceToCorrect[]> {
  const records = await repositories.recordReview.listRecordsOfFlaggedInvoices(MAX_LISTED_INVOICES);
  const recordsByInvoiceId = groupByKey(records, record => record.invoiceId);
  const invoices = await repositories.documents.findByIds([...recordsByInvoiceId.keys()]);
  return invoices
    .filter(invoice => isAuthorOrAdmin(user, invoice.document))
    .map(invoice => attachHistory(invoice, recordsByInvoiceId.get(invoice.document.id)!))
    .filter((invoice): invoice is InvoiceToCorrect => Boolean(invoice.problem?.remedies.length))
    .sort((left, right) => Date.parse(right.document.confirmedAt) - Date.parse(left.document.confirmedAt));
}

function attachHistory(invoice: DocumentWithState, records: StoredInvoiceRecord[]): InvoiceWithHistory {
  const history = sortRecordHistory(records);
  return {...invoice, history, problem: findRecordProblem(invoice, history)};
}

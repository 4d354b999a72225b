import {createGroupedInvoices, DomainError, type SalesDocument} from '@trajin/domain';
import type {DeliveryGroup} from '../../database/repositories/monthlyDeliveries.ts';
import {runWrite, type WriteContext} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {storeConfirmedDocument} from './confirmDocument.ts';

export interface GroupedInvoicingRequest {
  /** `YYYY-MM`. */
  month: string;
  customerIds: string[];
}

type IssuedInvoice = Pick<SalesDocument, 'id' | 'number' | 'grossTotal'> & {customerName: string};

export interface GroupedInvoicingResult {
  invoices: IssuedInvoice[];
  errorsByCustomerId: Map<string, unknown>;
  /** False if the closing sync failed, so other admins still see the delivery notes as uninvoiced. */
  isSynced: boolean;
}

/** Syncs before and after. Each customer has a transaction of its own, so that one customer's problem stops no other. */
export async function issueGroupedInvoices(
  context: ServiceContext,
  {month, customerIds}: GroupedInvoicingRequest,
): Promise<GroupedInvoicingResult> {
  const {rows, monthlyDeliveries} = context.database.repositories;
  await context.syncNow();
  const {role} = await rows.getById('users', context.userId);
  if (role !== 'admin') {
    throw new DomainError('forbidden', `role must be admin for grouped invoicing, got ${role}`);
  }

  const chosenIds = new Set(customerIds);
  const groups = (await monthlyDeliveries.listGroups()).filter(
    group => group.month === month && chosenIds.has(group.customerId),
  );
  // One notification at the end: each one makes every mounted screen read its data again.
  const batchContext = {...context, notifyLocalWrite: async () => {}};
  const invoices: IssuedInvoice[] = [];
  const errorsByCustomerId = new Map<string, unknown>();
  for (const group of groups) {
    try {
      invoices.push(...(await runWrite(batchContext, write => invoiceGroup(write, group))));
    } catch (error) {
      errorsByCustomerId.set(group.customerId, error);
    }
  }
  await context.notifyLocalWrite();
  const [closingSync] = await Promise.allSettled([context.syncNow()]);
  return {invoices, errorsByCustomerId, isSynced: closingSync.status === 'fulfilled'};
}

async function invoiceGroup(
  write: WriteContext,
  {deliveryNoteIds, customerName}: DeliveryGroup,
): Promise<IssuedInvoice[]> {
  const deliveryNotes = await write.repositories.documents.getByIds(deliveryNoteIds);
  const invoices: IssuedInvoice[] = [];
  for (const content of createGroupedInvoices(deliveryNotes)) {
    const {id, number, grossTotal} = await storeConfirmedDocument(write, content);
    invoices.push({id, number, grossTotal, customerName});
  }
  return invoices;
}

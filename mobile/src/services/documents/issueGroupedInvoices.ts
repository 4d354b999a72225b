import {createGroupedInvoices, DomainError, type SalesDocument} from '@trajin/domain';
import {acquireInvoicingLock, releaseInvoicingLock} from '../../api/documentsApi.ts';
import type {DeliveryGroup} from '../../database/repositories/monthlyDeliveries.ts';
import {runWrite, type WriteContext} from '../runWrite.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {storeConfirmedDocument} from './confirmDocument.ts';

// The server's lock expires after 5 minutes.
const LOCK_RENEWAL_INTERVAL_MS = 60_000;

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

/** Holds the server's invoicing lock from before it reads the delivery notes until the server has the invoices. */
export async function issueGroupedInvoices(
  context: ServiceContext,
  request: GroupedInvoicingRequest,
): Promise<GroupedInvoicingResult> {
  await context.syncNow();
  const {role} = await context.database.repositories.rows.getById('users', context.userId);
  if (role !== 'admin') {
    throw new DomainError('forbidden', `role must be admin for grouped invoicing, got ${role}`);
  }

  const outcome = await invoiceCustomers(context, request);
  const [closingSync] = await Promise.allSettled([context.syncNow()]);
  const isSynced = closingSync.status === 'fulfilled';
  if (isSynced) {
    // If this request fails, the lock expires.
    await Promise.allSettled([releaseInvoicingLock(context.api)]);
  }
  return {...outcome, isSynced};
}

/** Takes or renews the lock, and pulls the invoices of any earlier holder. Returns when to renew it, in epoch ms. */
async function lockAndSync(context: ServiceContext): Promise<number> {
  const renewalTimeMs = context.clock.getCurrentTime().getTime() + LOCK_RENEWAL_INTERVAL_MS;
  await acquireInvoicingLock(context.api);
  await context.syncNow();
  return renewalTimeMs;
}

/** Each customer has a transaction of its own, so that one customer's problem stops no other. */
async function invoiceCustomers(
  context: ServiceContext,
  {month, customerIds}: GroupedInvoicingRequest,
): Promise<Omit<GroupedInvoicingResult, 'isSynced'>> {
  const {monthlyDeliveries} = context.database.repositories;
  let renewalTimeMs = await lockAndSync(context);
  const chosenIds = new Set(customerIds);
  const groups = (await monthlyDeliveries.listGroups()).filter(
    group => group.month === month && chosenIds.has(group.customerId),
  );
  // One notification at the end: each one makes every mounted screen read its data again.
  const batchContext = {...context, notifyLocalWrite: async () => {}};
  const invoices: IssuedInvoice[] = [];
  const errorsByCustomerId = new Map<string, unknown>();
  for (const [index, group] of groups.entries()) {
    if (context.clock.getCurrentTime().getTime() >= renewalTimeMs) {
      try {
        renewalTimeMs = await lockAndSync(context);
      } catch (error) {
        groups.slice(index).forEach(({customerId}) => errorsByCustomerId.set(customerId, error));
        break;
      }
    }
    try {
      invoices.push(...(await runWrite(batchContext, write => invoiceGroup(write, group))));
    } catch (error) {
      errorsByCustomerId.set(group.customerId, error);
    }
  }
  await context.notifyLocalWrite();
  return {invoices, errorsByCustomerId};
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

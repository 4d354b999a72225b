import {DomainError, getUnallocatedAmount, isPositive} from '@trajin/domain';
import type {ExportedPayment} from '../connector.ts';
import {getPartnerId} from './customers.ts';
import {createLineCommand, getRelatedId, type OdooClient, type OdooDomain} from './odooClient.ts';
import type {OdooSession} from './session.ts';

const IS_RECEIVABLE: OdooDomain[number] = ['account_type', '=', 'asset_receivable'];

export async function exportPayment(session: OdooSession, payment: ExportedPayment): Promise<void> {
  if (payment.reversedPayment) {
    return cancelPayment(session.client, payment.reversedPayment);
  }
  const partnerId = await getPartnerId(session, payment.customerExternalId);
  if (payment.kind === 'creditApplication') {
    return applyCredit(session.client, payment, partnerId);
  }
  if (payment.kind === 'refund') {
    const moveId = await ensurePayment(session, payment, partnerId);
    return reconcileLines(session.client, ['move_id', '=', moveId], ['partner_id', '=', partnerId]);
  }
  return exportCollection(session, payment, partnerId);
}

/** Reconciling takes no amount, so each allocation becomes its own payment, and the rest one more. */
async function exportCollection(session: OdooSession, payment: ExportedPayment, partnerId: number): Promise<void> {
  for (const [index, {invoiceExternalId, amount}] of payment.allocations.entries()) {
    const moveId = await ensurePayment(
      session,
      {...payment, reference: `${payment.reference}-${index}`, amount},
      partnerId,
    );
    await reconcileLines(session.client, ['move_id', '=', Number(invoiceExternalId)], ['move_id', '=', moveId]);
  }
  const unallocatedAmount = getUnallocatedAmount(payment);
  if (isPositive(unallocatedAmount)) {
    await ensurePayment(session, {...payment, amount: unallocatedAmount}, partnerId);
  }
}

/** Returns the ID of the posted payment's journal entry. */
async function ensurePayment(
  {client, cashJournalId, bankJournalId}: OdooSession,
  {reference, amount, method, date}: ExportedPayment,
  partnerId: number,
): Promise<number> {
  const {id, state} = await client.ensureRecord('account.payment', [['memo', '=', reference]], ['state'], () => ({
    memo: reference,
    partner_id: partnerId,
    partner_type: 'customer',
    payment_type: isPositive(amount) ? 'inbound' : 'outbound',
    amount: Math.abs(Number(amount)),
    date,
    journal_id: method === 'cash' ? cashJournalId : bankJournalId,
  }));
  if (state === 'draft') {
    await client.callMethod('account.payment', 'action_post', {ids: [id]});
  }
  const moveId = getRelatedId((await client.getRecord('account.payment', [['id', '=', id]], ['move_id'])).move_id);
  if (moveId === null) {
    throw new DomainError('erpPaymentNotBooked', `move_id of payment ${id} is required, got false`);
  }
  return moveId;
}

/** A journal entry moves exactly the allocated amount from the partner's open credits to the invoice. */
async function applyCredit(
  client: OdooClient,
  {reference, date, allocations}: ExportedPayment,
  partnerId: number,
): Promise<void> {
  for (const [index, {invoiceExternalId, amount}] of allocations.entries()) {
    const isInvoiceLine: OdooDomain[number] = ['move_id', '=', Number(invoiceExternalId)];
    const ref = `${reference}-${index}`;
    const entry = await client.ensureRecord('account.move', [['ref', '=', ref]], ['state'], async () => {
      const invoiceLine = await client.getRecord('account.move.line', [isInvoiceLine, IS_RECEIVABLE], ['account_id']);
      const line = {name: 'Saldo a favor', partner_id: partnerId, account_id: getRelatedId(invoiceLine.account_id)};
      return {
        ref,
        date,
        move_type: 'entry',
        line_ids: [Number(amount), -Number(amount)].map(balance => createLineCommand({...line, balance})),
      };
    });
    if (entry.state === 'draft') {
      await client.callMethod('account.move', 'action_post', {ids: [entry.id]});
    }
    await reconcileLines(client, isInvoiceLine, ['move_id', '=', entry.id]);
    await reconcileLines(client, ['move_id', '=', entry.id], ['partner_id', '=', partnerId]);
  }
}

/** Reconciles the open receivable debits that match `debitCondition` with the credits that match `creditCondition`. */
async function reconcileLines(
  client: OdooClient,
  debitCondition: OdooDomain[number],
  creditCondition: OdooDomain[number],
): Promise<void> {
  const postedLines: OdooDomain = [IS_RECEIVABLE, ['parent_state', '=', 'posted']];
  const debits = await client.searchRecords(
    'account.move.line',
    [...postedLines, debitCondition, ['amount_residual', '>', 0]],
    [],
  );
  const credits = await client.searchRecords(
    'account.move.line',
    [...postedLines, creditCondition, ['amount_residual', '<', 0]],
    [],
  );
  if (debits.length > 0 && credits.length > 0) {
    await client.callMethod('account.move.line', 'reconcile', {ids: [...debits, ...credits].map(line => line.id)});
  }
}

/** Cancelling also undoes the reconciliation, which reopens the invoices. */
async function cancelPayment(client: OdooClient, {kind, reference}: ExportedPayment): Promise<void> {
  const [model, referenceField, method] =
    kind === 'creditApplication'
      ? ['account.move', 'ref', 'button_cancel']
      : ['account.payment', 'memo', 'action_cancel'];
  const records = await client.searchRecords(model, [[referenceField, 'like', reference]], ['state']);
  if (records.length === 0) {
    throw new DomainError('erpPaymentMissing', `${model} has no record with ${referenceField} ${reference}`);
  }
  const ids = records.filter(({state}) => state !== 'cancel' && state !== 'canceled').map(record => record.id);
  if (ids.length > 0) {
    await client.callMethod(model, method, {ids});
  }
}

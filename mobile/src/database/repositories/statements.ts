import {negateAmount, sumAllocations, type InvoiceType, type Payment} from '@trajin/domain';
import {sql} from 'kysely';
import {Repository} from './repository.ts';

interface MovementBase {
  id: string;
  date: string;
  at: string;
  /** The change in what the customer owes: positive for an invoice, negative for a collection. */
  amount: string;
}

export type BalanceMovement =
  | (MovementBase & {
      kind: 'invoice';
      invoiceType: InvoiceType;
      number: string;
      dueDate: string | null;
      openTotal: string;
    })
  | (MovementBase & {kind: 'payment'; paymentKind: Payment['kind']} & Pick<Payment, 'method' | 'allocations'>);

/** 1 if the payment moves credit to or from a walk-in invoice, whose debt is outside the customer's balance. */
const PAYS_WALK_IN_INVOICE = sql<number>`EXISTS (
  SELECT 1 FROM documentStates AS states
  WHERE states.id = payments.allocations ->> '$[0].invoiceId' AND states.customerId IS NULL)`;

export class StatementRepository extends Repository {
  /** Returns every invoice and payment that has changed the customer's balance since `startDate`, oldest first. */
  async listMovements(customerId: string, startDate: string): Promise<BalanceMovement[]> {
    const movements = [
      ...(await this.listInvoices(customerId, startDate)),
      ...(await this.listPayments(customerId, startDate)),
    ];
    return movements.sort(
      (left, right) => Date.parse(left.date) - Date.parse(right.date) || Date.parse(left.at) - Date.parse(right.at),
    );
  }

  /** Skips replacements (F3), whose debt stays on the simplified invoice that they replace. */
  private async listInvoices(customerId: string, startDate: string): Promise<BalanceMovement[]> {
    const invoices = await this.executor
      .selectFrom('documentStates as states')
      .innerJoin('documents', 'documents.id', 'states.id')
      .select(['states.id', 'states.date', 'states.confirmedAt as at', 'grossTotal as amount'])
      .select(['invoiceType', 'number', 'dueDate', 'openTotal'])
      .where('states.customerId', '=', customerId)
      .where('states.date', '>=', startDate)
      .where('states.type', '=', 'invoice')
      .where('status', '!=', 'cancelled')
      .where('invoiceType', '!=', 'F3')
      .$narrowType<{invoiceType: InvoiceType}>()
      .execute();
    return invoices.map(invoice => ({...invoice, kind: 'invoice'}));
  }

  private async listPayments(customerId: string, startDate: string): Promise<BalanceMovement[]> {
    const payments = await this.executor
      .selectFrom('payments')
      .select(['id', 'date', 'at', 'amount', 'kind as paymentKind', 'method', 'allocations'])
      .select(PAYS_WALK_IN_INVOICE.as('paysWalkInInvoice'))
      .where('customerId', '=', customerId)
      .where('date', '>=', startDate)
      .execute();
    return payments
      .filter(({paymentKind, paysWalkInInvoice}) => paymentKind !== 'creditApplication' || paysWalkInInvoice)
      .map(({paysWalkInInvoice, ...payment}) => ({
        ...payment,
        kind: 'payment',
        amount: paysWalkInInvoice ? sumAllocations(payment.allocations) : negateAmount(payment.amount),
      }));
  }
}

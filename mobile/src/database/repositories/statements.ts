import {isSimplifiedInvoiceNumber, negateAmount, sumAllocations, type InvoiceType, type Payment} from '@trajin/domain';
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

/**
 * True if the payment moves credit to or from a walk-in invoice, whose debt is outside the customer's balance.
 * The number decides, because the invoice can be older than the device's history.
 */
function paysWalkInInvoice({method, allocations}: Pick<Payment, 'method' | 'allocations'>): boolean {
  return method === null && allocations.some(({invoiceNumber}) => isSimplifiedInvoiceNumber(invoiceNumber));
}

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
      .where('customerId', '=', customerId)
      .where('date', '>=', startDate)
      .execute();
    return payments
      .filter(payment => payment.paymentKind !== 'creditApplication' || paysWalkInInvoice(payment))
      .map(payment => ({
        ...payment,
        kind: 'payment',
        amount: paysWalkInInvoice(payment) ? sumAllocations(payment.allocations) : negateAmount(payment.amount),
      }));
  }
}

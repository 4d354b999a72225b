import {subtractAmounts, type DocumentType} from '@trajin/domain';
import {convertFromCents, sumCents} from '../sqlFragments.ts';
import {Repository} from './repository.ts';

export interface CustomerBalance {
  openInvoiceTotal: string;
  creditAmount: string;
  /** `openInvoiceTotal` minus `creditAmount`; negative when the company owes the customer. */
  balance: string;
  /** Goods that are delivered and not yet invoiced. */
  uninvoicedTotal: string;
}

export class BalanceRepository extends Repository {
  async getBalance(customerId: string): Promise<CustomerBalance> {
    const totals = await this.executor
      .selectFrom('documentStates')
      .select(['type', sumCents('openTotal').as('cents')])
      .where('customerId', '=', customerId)
      .groupBy('type')
      .execute();
    const credit = await this.executor
      .selectFrom('currentCredits')
      .select('amountCents')
      .where('id', '=', customerId)
      .executeTakeFirst();

    const getOpenTotal = (type: DocumentType): string =>
      convertFromCents(totals.find(total => total.type === type)?.cents ?? 0);
    const openInvoiceTotal = getOpenTotal('invoice');
    const creditAmount = convertFromCents(credit?.amountCents ?? 0);
    return {
      openInvoiceTotal,
      creditAmount,
      balance: subtractAmounts(openInvoiceTotal, creditAmount),
      uninvoicedTotal: getOpenTotal('deliveryNote'),
    };
  }
}

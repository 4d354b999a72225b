import {calculateCashCredit, isPositive, type PayerAccount} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';

/** With a null `customerId`, the account holds only those of `invoiceIds` that are open walk-in invoices. */
export function getPayerAccount(
  repositories: Repositories,
  customerId: string | null,
  invoiceIds: readonly string[],
): Promise<PayerAccount> {
  return customerId === null
    ? getWalkInAccount(repositories, invoiceIds)
    : getCustomerAccount(repositories, customerId);
}

async function getWalkInAccount({documents}: Repositories, invoiceIds: readonly string[]): Promise<PayerAccount> {
  const openInvoices = (await documents.getByIds(invoiceIds))
    .filter(({state}) => state.type === 'invoice' && state.customerId === null && state.isOpen)
    .map(({document, state}) => ({...document, openTotal: state.openTotal}));
  return {openInvoices, creditAmount: '0.00', cashCreditAmount: '0.00'};
}

async function getCustomerAccount(repositories: Repositories, customerId: string): Promise<PayerAccount> {
  const openDocuments = await repositories.customerAccounts.listOpenDocuments([customerId]);
  const {creditAmount} = await repositories.balances.getBalance(customerId);
  return {
    openInvoices: openDocuments.filter(document => document.type === 'invoice'),
    creditAmount,
    cashCreditAmount: isPositive(creditAmount) ? await getCashCredit(repositories, customerId, creditAmount) : '0.00',
  };
}

async function getCashCredit(repositories: Repositories, customerId: string, creditAmount: string): Promise<string> {
  const payments = await repositories.payments.listByCustomer(customerId);
  const invoiceIds = payments
    .filter(payment => payment.kind === 'creditApplication')
    .flatMap(payment => payment.allocations.map(allocation => allocation.invoiceId));
  return calculateCashCredit(creditAmount, payments, await repositories.customerAccounts.listGrossTotals(invoiceIds));
}

import {createId, type DayClosingInput, type OpenInvoice, type PaymentInput} from '@trajin/domain';
import {TEST_IDS, TEST_TIME} from './builders.ts';

/** Unpaid unless `overrides` has an `openTotal`. */
export function buildOpenInvoice({grossTotal = '32.67', ...overrides}: Partial<OpenInvoice> = {}): OpenInvoice {
  return {
    id: createId(),
    number: 'A1-2027-000001',
    date: '2027-01-08',
    confirmedAt: TEST_TIME.toISOString(),
    dueDate: '2027-01-08',
    grossTotal,
    openTotal: grossTotal,
    ...overrides,
  };
}

/** By default 10.00 in cash, for no invoice. */
export function buildPaymentInput(overrides: Partial<PaymentInput> = {}): PaymentInput {
  return {
    customerId: TEST_IDS.customer,
    invoiceIds: [],
    amount: '10.00',
    method: 'cash',
    fixedAllocations: {},
    usesCredit: false,
    givesChange: false,
    note: null,
    ...overrides,
  };
}

export function buildDayClosingInput(overrides: Partial<DayClosingInput> = {}): DayClosingInput {
  return {countedCash: '0.00', countedProducts: null, unloadsVan: false, note: null, ...overrides};
}

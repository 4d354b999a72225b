import {
  calculateAmountDue,
  isCashAllowed,
  LIMITS,
  listPaymentProblems,
  nonNegativeAmountSchema,
  paymentInputSchema,
  planPayment,
  type OpenInvoice,
  type PaymentInput,
  type PaymentPlan,
} from '@trajin/domain';
import {useState} from 'react';
import * as v from 'valibot';
import {parseAmount, parseText, useForm, type Form} from '../../../components/index.ts';
import type {Payer} from '../../../hooks/payments/usePayments.ts';
import {translateError} from '../../../i18n/translateError.ts';

/** As PaymentInput, with typed text for the amounts and the note. */
interface PaymentValues extends Omit<PaymentInput, 'customerId' | 'amount' | 'note'> {
  /** Null until the seller types: the amount then follows the selected invoices. */
  amount: string | null;
  note: string;
}

export interface PaymentFormState extends Form<PaymentValues> {
  /** The outcome of the current values, with zero for any text that is not an amount. */
  plan: PaymentPlan;
}

/** Without an `invoiceId`, selects the invoices that can be paid in cash, or all of them if none can. */
function selectInitialInvoices(openInvoices: OpenInvoice[], invoiceId: string | undefined): OpenInvoice[] {
  if (invoiceId) {
    return openInvoices.filter(invoice => invoice.id === invoiceId);
  }
  const cashInvoices = openInvoices.filter(invoice => isCashAllowed(invoice.grossTotal));
  return (cashInvoices.length > 0 ? cashInvoices : openInvoices).slice(0, LIMITS.allocationsPerPayment);
}

function createInitialValues(payer: Payer, invoiceId: string | undefined): PaymentValues {
  const invoices = selectInitialInvoices(payer.openInvoices, invoiceId);
  return {
    invoiceIds: invoices.map(invoice => invoice.id),
    amount: null,
    method: invoices.every(invoice => isCashAllowed(invoice.grossTotal)) ? 'cash' : 'transfer',
    fixedAllocations: {},
    usesCredit: false,
    givesChange: false,
    note: '',
  };
}

function readAmount(text: string): string {
  return parseAmount(text) ?? '0.00';
}

function readValidAmount(text: string): string {
  const amount = readAmount(text);
  return v.is(nonNegativeAmountSchema, amount) ? amount : '0.00';
}

function readAllocations(values: PaymentValues, readText: (text: string) => string): PaymentInput['fixedAllocations'] {
  return Object.fromEntries(
    values.invoiceIds
      .filter(id => id in values.fixedAllocations)
      .map(id => [id, readText(values.fixedAllocations[id])]),
  );
}

function buildPreviewInput(values: PaymentValues, payer: Payer): PaymentInput {
  const fields = {
    ...values,
    customerId: payer.customerId,
    fixedAllocations: readAllocations(values, readValidAmount),
    note: parseText(values.note),
  };
  return {
    ...fields,
    amount: values.amount === null ? calculateAmountDue(fields, payer) : readValidAmount(values.amount),
  };
}

/** Keeps invalid text, so that the schema reports it. */
function buildSubmittedInput(values: PaymentValues, payer: Payer): PaymentInput {
  const input = buildPreviewInput(values, payer);
  return {
    ...input,
    amount: readAmount(values.amount ?? input.amount),
    fixedAllocations: readAllocations(values, readAmount),
  };
}

export function usePaymentForm(
  payer: Payer,
  invoiceId: string | undefined,
  onSubmit: (input: PaymentInput) => Promise<void>,
): PaymentFormState {
  const [initialValues] = useState(() => createInitialValues(payer, invoiceId));
  const form = useForm({
    initialValues,
    schema: paymentInputSchema,
    buildInput: values => buildSubmittedInput(values, payer),
    onSubmit,
  });
  const input = buildPreviewInput(form.values, payer);
  const plan = planPayment(input, payer);
  // An empty amount is only a mistake once it is submitted. The other problems show while the seller types.
  const problems = listPaymentProblems(input, plan).filter(problem => problem.code !== 'emptyPayment');

  function getError(path: string): string | undefined {
    const problem = problems.find(({details}) => details.field === path);
    return form.getError(path) ?? (problem && translateError(problem));
  }

  return {...form, plan, getError};
}

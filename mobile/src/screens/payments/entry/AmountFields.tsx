import {isCashAllowed, isPositive, LIMITS} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NumberField, Section, SegmentedChoice, SwitchRow} from '../../../components/index.ts';
import type {Payer} from '../../../hooks/payments/usePayments.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import {useMethodOptions} from '../useMethodOptions.ts';
import type {PaymentFormState} from './usePaymentForm.ts';

export function AmountFields({form, payer}: {form: PaymentFormState; payer: Payer}): ReactNode {
  const {t} = useTranslation('payments');
  const {formatDecimalInput} = useFormat();
  const methodOptions = useMethodOptions();
  const {values, plan} = form;
  const limit = LIMITS.cashOperationThreshold;
  const refusesCash = plan.payableInvoices.some(invoice => !isCashAllowed(invoice.grossTotal));
  const dueText = isPositive(plan.collectedAmount) ? formatDecimalInput(plan.collectedAmount) : '';
  return (
    <Section>
      <NumberField
        {...form.bindField('amount')}
        label={t('fields.amount')}
        value={values.amount ?? dueText}
        error={form.getError('amount')}
        placeholder={formatDecimalInput('0.00')}
        suffix="€"
      />
      <SegmentedChoice
        {...form.bindField('method')}
        label={t('fields.method')}
        options={methodOptions}
        error={form.getError('method')}
        hint={refusesCash ? t('entry.cashLimitHint', {limit}) : undefined}
      />
      {payer.customerId !== null && isPositive(plan.excessAmount) && payer.openInvoices.length > 0 && (
        <ExcessChoice form={form} />
      )}
      {isPositive(payer.creditAmount) && payer.openInvoices.length > 0 && (
        <SwitchRow
          {...form.bindField('usesCredit')}
          label={t('entry.usesCredit', {amount: payer.creditAmount})}
          hint={
            refusesCash && isPositive(payer.cashCreditAmount)
              ? t('entry.cashCreditHint', {amount: payer.cashCreditAmount, limit})
              : undefined
          }
        />
      )}
    </Section>
  );
}

function ExcessChoice({form}: {form: PaymentFormState}): ReactNode {
  const {t} = useTranslation('payments');
  const amount = form.plan.excessAmount;
  if (form.values.method !== 'cash') {
    return <Notice message={t('entry.excessBecomesCredit', {amount})} />;
  }
  return (
    <SegmentedChoice
      {...form.bindField('givesChange')}
      label={t('entry.excess', {amount})}
      options={[
        {value: false, label: t('entry.keepAsCredit')},
        {value: true, label: t('entry.giveChange')},
      ]}
    />
  );
}

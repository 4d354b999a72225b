import {isPositive, PAYMENT_METHODS, RECTIFICATION_REASONS, type SalesDocument} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Notice,
  Section,
  SegmentedChoice,
  SelectField,
  TextField,
  type Form,
  type Option,
} from '../../components/index.ts';
import type {ReturnValues} from './returnForm.ts';

export interface ReturnFieldsProps {
  form: Form<ReturnValues>;
  source: SalesDocument;
}

/** The fields above the lines. */
export function OpeningFields({form, source}: ReturnFieldsProps): ReactNode {
  const {t} = useTranslation('documents');
  const isInvoice = source.type === 'invoice';
  const conditionOptions: Option<ReturnValues['returnCondition']>[] = [
    {value: 'saleable', label: t('conditions.saleable')},
    {value: 'damaged', label: t('conditions.damaged')},
    ...(isInvoice ? [{value: null, label: t('returns.notReturned')}] : []),
  ];
  return (
    <Section>
      {isInvoice && (
        <SelectField
          label={t('facts.reason')}
          options={RECTIFICATION_REASONS.map(reason => ({value: reason, label: t(`reasons.${reason}`)}))}
          {...form.bindField('reason')}
        />
      )}
      <SegmentedChoice
        label={t('facts.goods')}
        hint={t(`returns.conditionHints.${form.values.returnCondition ?? 'notReturned'}`)}
        options={conditionOptions}
        {...form.bindField('returnCondition')}
      />
      <SegmentedChoice
        label={t('returns.extent')}
        options={[
          {value: false, label: t('returns.whole')},
          {value: true, label: t('returns.partial')},
        ]}
        {...form.bindField('isPartial')}
      />
    </Section>
  );
}

/** The fields below the lines. `excessAmount` is what the buyer will have overpaid. */
export function ClosingFields({form, source, excessAmount}: ReturnFieldsProps & {excessAmount: string}): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const hasExcess = source.type === 'invoice' && isPositive(excessAmount);
  const isWalkIn = source.customerId === null;
  return (
    <Section>
      {hasExcess && (
        <Notice
          tone={isWalkIn ? 'warning' : 'info'}
          message={t(isWalkIn ? 'returns.refund' : 'returns.credit', {amount: excessAmount})}
        />
      )}
      {hasExcess && isWalkIn && (
        <SegmentedChoice
          label={t('returns.refundMethod')}
          options={PAYMENT_METHODS.map(method => ({value: method, label: t(`common:paymentMethods.${method}`)}))}
          {...form.bindField('refundMethod')}
        />
      )}
      <TextField label={t('returns.notes')} multiline {...form.bindField('notes')} />
    </Section>
  );
}

import {isCorrectionReason, isPositive, RECTIFICATION_REASONS, type DocumentWithState} from '@trajin/domain';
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
import {useMethodOptions} from '../payments/useMethodOptions.ts';
import type {ReturnValues} from './returnForm.ts';

export interface ReturnFieldsProps {
  form: Form<ReturnValues>;
  source: DocumentWithState;
  /** What the buyer will have overpaid. */
  excessAmount: string;
}

export function ReturnOptions({form, source: {document, state}, excessAmount}: ReturnFieldsProps): ReactNode {
  const {t} = useTranslation('documents');
  const methodOptions = useMethodOptions();
  const isInvoice = document.type === 'invoice';
  const isPaidWalkInSale = document.customerId === null && isPositive(state.paidTotal);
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
          hint={isCorrectionReason(form.values.reason) ? t('returns.correctionHint') : undefined}
          options={RECTIFICATION_REASONS.map(reason => ({value: reason, label: t(`reasons.${reason}`)}))}
          {...form.bindField('reason')}
        />
      )}
      {isPaidWalkInSale && (
        <SelectField
          label={t('returns.refundMethod')}
          hint={t('returns.refund', {amount: excessAmount})}
          options={methodOptions}
          {...form.bindField('refundMethod')}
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

export function ReturnNotes({form, source: {document}, excessAmount}: ReturnFieldsProps): ReactNode {
  const {t} = useTranslation('documents');
  const createsCredit = document.customerId !== null && isPositive(excessAmount);
  return (
    <Section>
      {createsCredit && <Notice message={t('returns.credit', {amount: excessAmount})} />}
      <TextField label={t('returns.notes')} multiline {...form.bindField('notes')} />
    </Section>
  );
}

import {isCashAllowed, refundInputSchema, type PaymentMethod} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FormDialog,
  NumberField,
  parseAmount,
  parseText,
  SegmentedChoice,
  TextField,
  useForm,
} from '../../components/index.ts';
import {useRefundCredit} from '../../hooks/payments/usePayments.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {RefundRecipient} from '../../services/payments/refundCredit.ts';
import {useMethodOptions} from './useMethodOptions.ts';

interface RefundDialogProps {
  recipient: RefundRecipient;
  refundableAmount: string;
  onDismiss(): void;
}

export function RefundDialog({recipient, refundableAmount, onDismiss}: RefundDialogProps): ReactNode {
  const {t} = useTranslation('payments');
  const {formatDecimalInput} = useFormat();
  const methodOptions = useMethodOptions();
  const refundMutation = useRefundCredit();
  const method = (isCashAllowed(refundableAmount) ? 'cash' : 'transfer') as PaymentMethod;
  const form = useForm({
    initialValues: {amount: formatDecimalInput(refundableAmount), method, note: ''},
    schema: refundInputSchema,
    buildInput: values => ({...values, amount: parseAmount(values.amount), note: parseText(values.note)}),
    async onSubmit(input) {
      await refundMutation.mutateAsync({...recipient, ...input});
      onDismiss();
    },
  });
  return (
    <FormDialog title={t('refund.title')} form={form} submitLabel={t('refund.submit')} onDismiss={onDismiss}>
      <NumberField
        label={t('fields.amount')}
        suffix="€"
        hint={t('refund.available', {amount: refundableAmount})}
        {...form.bindField('amount')}
      />
      <SegmentedChoice label={t('fields.method')} options={methodOptions} {...form.bindField('method')} />
      <TextField label={t('fields.note')} {...form.bindField('note')} />
    </FormDialog>
  );
}

import {reversalInputSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, parseText, Text, TextField, useForm} from '../../components/index.ts';
import {useReversePayment} from '../../hooks/payments/usePayments.ts';

export function ReversalDialog({paymentId, onDismiss}: {paymentId: string; onDismiss(): void}): ReactNode {
  const {t} = useTranslation('payments');
  const reverseMutation = useReversePayment();
  const form = useForm({
    initialValues: {note: ''},
    schema: reversalInputSchema,
    buildInput: values => ({note: parseText(values.note)}),
    async onSubmit({note}) {
      await reverseMutation.mutateAsync({paymentId, note});
      onDismiss();
    },
  });
  return (
    <FormDialog title={t('reversal.title')} form={form} submitLabel={t('reversal.submit')} onDismiss={onDismiss}>
      <Text>{t('reversal.message')}</Text>
      <TextField label={t('fields.reason')} autoFocus {...form.bindField('note')} />
    </FormDialog>
  );
}

import {canBeOutsideCensus, recipientAmendmentSchema, type InvoiceRecord} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CheckboxRow, DetailRow, FormDialog, parseText, TextField, useForm} from '../../components/index.ts';
import {useCorrectRecord} from '../../hooks/verifactu/useRecords.ts';

export interface AmendmentDialogProps {
  invoiceId: string;
  recipient: NonNullable<InvoiceRecord['recipient']>;
  onDismiss(): void;
}

export function AmendmentDialog({invoiceId, recipient, onDismiss}: AmendmentDialogProps): ReactNode {
  const {t} = useTranslation('verifactu');
  const correction = useCorrectRecord();
  const form = useForm({
    initialValues: {name: recipient.name, isOutsideCensus: !recipient.isInCensus},
    schema: recipientAmendmentSchema,
    buildInput: values => ({name: parseText(values.name), isInCensus: !values.isOutsideCensus}),
    async onSubmit(changes) {
      await correction.mutateAsync({invoiceId, remedy: 'amend', recipient: changes});
      onDismiss();
    },
  });
  return (
    <FormDialog title={t('remedies.amend.title')} form={form} submitLabel={t('amendment.submit')} onDismiss={onDismiss}>
      <DetailRow label={t('amendment.taxId')} value={recipient.taxId} />
      <TextField
        label={t('amendment.name')}
        hint={t('amendment.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindField('name')}
      />
      {canBeOutsideCensus(recipient.taxId) && (
        <CheckboxRow
          label={t('amendment.outsideCensus')}
          hint={t('amendment.outsideCensusHint')}
          {...form.bindField('isOutsideCensus')}
        />
      )}
    </FormDialog>
  );
}

import {cancellationSchema, isPositive, type DocumentWithState} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Dialog, Notice, parseText, Text, TextField, useForm, useSnackbar} from '../../components/index.ts';
import {useCancelDocument, useDocumentDetail} from '../../hooks/documents/useDocument.ts';

const formSchema = v.pick(cancellationSchema, ['note']);

export interface CancellationDialogProps {
  /** An order or an invoice. */
  documentId: string;
  onDismiss(): void;
}

export function CancellationDialog({documentId, onDismiss}: CancellationDialogProps): ReactNode {
  const detail = useDocumentDetail(documentId).data;
  return detail && <CancellationForm document={detail.document} state={detail.state} onDismiss={onDismiss} />;
}

function CancellationForm({
  document,
  state: {paidTotal},
  onDismiss,
}: DocumentWithState & {onDismiss(): void}): ReactNode {
  const {t} = useTranslation('documents');
  const {showMessage} = useSnackbar();
  const cancelDocument = useCancelDocument(document);
  const kind = document.type === 'order' ? 'order' : 'invoice';
  const form = useForm({
    initialValues: {note: ''},
    schema: formSchema,
    buildInput: ({note}) => ({note: parseText(note)}),
    async onSubmit(input) {
      await cancelDocument.mutateAsync(input);
      onDismiss();
      showMessage(t(`cancellation.${kind}.done`));
    },
  });
  return (
    <Dialog
      title={t('cancellation.question', {number: document.number})}
      onDismiss={onDismiss}
      actions={[
        {label: t('cancellation.keep'), variant: 'outlined', onPress: onDismiss},
        {label: t('cancellation.confirm'), variant: 'danger', isLoading: form.isSubmitting, onPress: form.submit},
      ]}>
      <Text>{t(`cancellation.${kind}.message`)}</Text>
      {isPositive(paidTotal) && (
        <Notice
          tone="warning"
          message={t(document.customerId === null ? 'cancellation.paidByWalkIn' : 'cancellation.paidByCustomer', {
            paidTotal,
          })}
        />
      )}
      <TextField label={t('cancellation.note')} multiline {...form.bindField('note')} />
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
    </Dialog>
  );
}

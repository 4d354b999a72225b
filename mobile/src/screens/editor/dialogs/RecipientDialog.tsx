import {canEditField, customerSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormDialog, parseText, Text, TextField, useForm} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useEditor, useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useSaveRecipient} from '../../../hooks/editor/useEditorChecks.ts';
import type {DismissProps} from './dialogRequest.ts';

const recipientSchema = v.pick(customerSchema, ['id', 'taxId', 'address']);

/** Completes the customer's tax ID and address without leaving the invoice. */
export function RecipientDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation('editor');
  const workspace = useWorkspace();
  const editor = useEditor();
  const saveRecipient = useSaveRecipient();
  const customer = useEditorState(state => state.data.customer);
  const form = useForm({
    initialValues: {taxId: customer?.taxId ?? '', address: customer?.address ?? ''},
    schema: recipientSchema,
    buildInput: values => ({id: customer?.id, taxId: parseText(values.taxId), address: parseText(values.address)}),
    async onSubmit(input) {
      await saveRecipient.mutateAsync(input);
      await editor.reloadData();
      onDismiss();
    },
  });

  function getAccessProps(field: 'taxId' | 'address'): {disabled?: boolean; hint?: string} {
    return canEditField(workspace, 'customers', field) ? {} : {disabled: true, hint: t('recipient.erpField')};
  }

  return (
    <FormDialog title={t('recipient.title')} form={form} onDismiss={onDismiss}>
      <Text color="secondaryText">{t('recipient.hint', {name: customer?.name})}</Text>
      <TextField
        label={t('recipient.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getAccessProps('taxId')}
        {...form.bindField('taxId')}
      />
      <TextField
        label={t('recipient.address')}
        multiline
        {...getAccessProps('address')}
        {...form.bindField('address')}
      />
    </FormDialog>
  );
}

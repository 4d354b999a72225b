import {documentContentSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormDialog, parseText, TextField, useForm} from '../../../components/index.ts';
import {useEditor} from '../../../hooks/editor/useEditor.ts';
import type {DismissProps} from './dialogRequest.ts';

const notesSchema = v.pick(documentContentSchema, ['notes']);

export function NotesDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation('editor');
  const editor = useEditor();
  const form = useForm({
    initialValues: {notes: editor.state.content.notes ?? ''},
    schema: notesSchema,
    buildInput: values => ({notes: parseText(values.notes)}),
    onSubmit(details) {
      editor.setDetails(details);
      onDismiss();
    },
  });
  return (
    <FormDialog title={t('notes.title')} form={form} onDismiss={onDismiss}>
      <TextField label={t('notes.label')} hint={t('notes.hint')} multiline autoFocus {...form.bindField('notes')} />
    </FormDialog>
  );
}

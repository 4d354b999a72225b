import {warehouseSchema, type Warehouse} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormDialog, parseText, TextField, useForm} from '../../components/index.ts';
import {useSaveVan} from '../../hooks/team/useTeam.ts';

const vanFormSchema = v.pick(warehouseSchema, ['name']);

export interface VanDialogProps {
  /** Null creates a van. */
  van: Warehouse | null;
  onDismiss(): void;
}

export function VanDialog({van, onDismiss}: VanDialogProps): ReactNode {
  const {t} = useTranslation('team');
  const saveVan = useSaveVan();
  const form = useForm({
    initialValues: {name: van?.name ?? ''},
    schema: vanFormSchema,
    buildInput: values => ({name: parseText(values.name)}),
    async onSubmit({name}) {
      await saveVan.mutateAsync({van, name});
      onDismiss();
    },
  });
  return (
    <FormDialog title={van ? t('vans.rename') : t('vans.add')} form={form} onDismiss={onDismiss}>
      <TextField label={t('vans.name')} hint={t('vans.nameHint')} autoFocus {...form.bindField('name')} />
    </FormDialog>
  );
}

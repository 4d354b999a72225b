import {createId, priceListSchema} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Button, ErrorNotice, FormDialog, parseText, TextField, useConfirm, useForm} from '../../components/index.ts';
import type {PriceListSummary} from '../../database/repositories/priceLists.ts';
import {useDeletePriceList, useSavePriceList} from '../../hooks/prices/usePrices.ts';

const nameFormSchema = v.pick(priceListSchema, ['name']);

interface PriceListDialogProps {
  /** Omit it to create a list. */
  priceList?: PriceListSummary;
  onSaved?(priceListId: string): void;
  onDeleted?(): void;
  onDismiss(): void;
}

export function PriceListDialog({priceList, onSaved, onDeleted, onDismiss}: PriceListDialogProps): ReactNode {
  const {t} = useTranslation(['prices', 'common']);
  const confirm = useConfirm();
  const saveMutation = useSavePriceList();
  const deleteMutation = useDeletePriceList();
  const form = useForm({
    initialValues: {name: priceList?.name ?? ''},
    schema: nameFormSchema,
    buildInput: ({name}) => ({name: parseText(name)}),
    async onSubmit({name}) {
      const id = priceList?.id ?? createId();
      await saveMutation.mutateAsync({id, name});
      onDismiss();
      onSaved?.(id);
    },
  });

  async function confirmDeletion({id, name, customerCount}: PriceListSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: t('lists.deleteTitle', {name}),
      message: t('lists.deleteMessage', {count: customerCount}),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // The deletion unmounts this dialog, which would drop the callbacks of `mutate`. ErrorNotice shows a failure.
      await deleteMutation.mutateAsync(id).then(onDeleted, () => {});
    }
  }

  return (
    <FormDialog title={priceList ? t('lists.edit') : t('lists.add')} form={form} onDismiss={onDismiss}>
      <TextField {...form.bindField('name')} label={t('lists.name')} autoFocus={!priceList} />
      {priceList && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('lists.delete')}
          isLoading={deleteMutation.isPending}
          onPress={() => confirmDeletion(priceList)}
        />
      )}
      <ErrorNotice error={deleteMutation.error} />
    </FormDialog>
  );
}

import {isZero, priceTermsSchema} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Columns,
  DateField,
  ErrorNotice,
  FormDialog,
  NumberField,
  parseAmount,
  parseDecimal,
  SwitchRow,
  useConfirm,
  useForm,
  type Form,
} from '../../components/index.ts';
import {useDeletePrice, useSavePrice} from '../../hooks/prices/usePrices.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ProductPrice} from '../../services/prices/priceListItems.ts';

type PriceValues = Record<'price' | 'discountPct' | 'minQty' | 'buyQty' | 'freeQty', string> &
  Record<'validFrom' | 'validTo', string | null>;

interface PriceDialogProps extends ProductPrice {
  isNew: boolean;
  onDismiss(): void;
}

function buildInput(values: PriceValues): unknown {
  return {
    ...values,
    price: parseDecimal(values.price),
    discountPct: parseDecimal(values.discountPct) ?? '0',
    minQty: parseDecimal(values.minQty) ?? '0',
    buyQty: parseDecimal(values.buyQty),
    freeQty: parseDecimal(values.freeQty),
  };
}

export function PriceDialog({product, item, isNew, onDismiss}: PriceDialogProps): ReactNode {
  const {t} = useTranslation(['prices', 'common']);
  const {formatDecimalInput} = useFormat();
  const confirm = useConfirm();
  const saveMutation = useSavePrice();
  const deleteMutation = useDeletePrice();
  const [isPromotion, setIsPromotion] = useState([item.validFrom, item.validTo, item.buyQty].some(Boolean));
  const form = useForm<PriceValues, typeof priceTermsSchema>({
    initialValues: {
      price: formatDecimalInput(parseAmount(item.price)),
      discountPct: isZero(item.discountPct) ? '' : formatDecimalInput(item.discountPct),
      minQty: isZero(item.minQty) ? '' : formatDecimalInput(item.minQty),
      validFrom: item.validFrom,
      validTo: item.validTo,
      buyQty: formatDecimalInput(item.buyQty),
      freeQty: formatDecimalInput(item.freeQty),
    },
    schema: priceTermsSchema,
    buildInput,
    async onSubmit(terms) {
      await saveMutation.mutateAsync({...item, ...terms});
      onDismiss();
    },
  });

  function togglePromotion(isOn: boolean): void {
    setIsPromotion(isOn);
    form.setValues({validFrom: null, validTo: null, buyQty: '', freeQty: ''});
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('item.removeTitle'),
      message: t('item.removeMessage', {name: product.name}),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(item.id, {onSuccess: onDismiss});
    }
  }

  return (
    <FormDialog title={product.name} form={form} onDismiss={onDismiss}>
      <Columns>
        <NumberField
          {...form.bindField('price')}
          label={t('item.price')}
          suffix="€"
          hint={t('item.basePrice', {price: product.basePrice})}
        />
        <NumberField {...form.bindField('discountPct')} label={t('item.discount')} suffix="%" placeholder="0" />
      </Columns>
      <NumberField
        {...form.bindField('minQty')}
        label={t('item.minQty')}
        suffix={product.unit}
        placeholder="0"
        hint={t('item.minQtyHint')}
      />
      <SwitchRow
        label={t('item.promotion')}
        hint={t('item.promotionHint')}
        value={isPromotion}
        onChange={togglePromotion}
      />
      {isPromotion && <PromotionFields form={form} unit={product.unit} />}
      {!isNew && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('item.remove')}
          isLoading={deleteMutation.isPending}
          onPress={confirmRemoval}
        />
      )}
      <ErrorNotice error={deleteMutation.error} />
    </FormDialog>
  );
}

function PromotionFields({form, unit}: {form: Form<PriceValues>; unit: string}): ReactNode {
  const {t} = useTranslation('prices');
  return (
    <>
      <Columns minColumnWidth={190}>
        {(['validFrom', 'validTo'] as const).map(field => (
          <DateField
            key={field}
            {...form.bindField(field)}
            label={t(`item.${field}`)}
            placeholder={t('item.noDate')}
            onClear={() => form.setValues({[field]: null})}
          />
        ))}
      </Columns>
      <Columns>
        <NumberField {...form.bindField('buyQty')} label={t('item.buyQty')} suffix={unit} />
        <NumberField {...form.bindField('freeQty')} label={t('item.freeQty')} suffix={unit} />
      </Columns>
    </>
  );
}

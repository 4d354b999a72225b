import {applyPriceChange, isPositive, PRICE_DIRECTIONS, priceChangeSchema, type PriceChange} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  Card,
  Columns,
  DetailRow,
  FormDialog,
  Notice,
  NumberField,
  parseDecimal,
  SegmentedChoice,
  Text,
  useForm,
  useSnackbar,
} from '../../components/index.ts';
import type {PriceFilter} from '../../database/repositories/priceLists.ts';
import {useChangePrices, usePriceCount} from '../../hooks/prices/usePrices.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ProductPrice} from '../../services/prices/priceListItems.ts';

const PREVIEW_ROW_COUNT = 4;

interface PriceChangeDialogProps {
  filter: PriceFilter;
  /** The first prices that `filter` matches, for the preview. */
  firstPrices: readonly ProductPrice[];
  onDismiss(): void;
}

function buildInput({direction, percentage}: PriceChange): unknown {
  return {direction, percentage: parseDecimal(percentage)};
}

export function PriceChangeDialog({filter, firstPrices, onDismiss}: PriceChangeDialogProps): ReactNode {
  const {t} = useTranslation('prices');
  const {formatUnitPrice} = useFormat();
  const {showMessage} = useSnackbar();
  const changeMutation = useChangePrices();
  const priceCount = usePriceCount(filter).data ?? 0;
  const form = useForm<PriceChange, typeof priceChangeSchema>({
    initialValues: {direction: 'raise', percentage: ''},
    schema: priceChangeSchema,
    buildInput,
    async onSubmit(change) {
      const changedCount = await changeMutation.mutateAsync({filter, change});
      onDismiss();
      showMessage(t('change.done', {count: changedCount}));
    },
  });
  const typedChange = v.safeParse(priceChangeSchema, buildInput(form.values));
  const isFiltered = filter.searchText.trim() !== '' || filter.family !== null;

  function formatLabel({product: {name, unit}, item: {minQty}}: ProductPrice): string {
    return isPositive(minQty) ? `${name} · ${t('item.tier', {minQty, unit})}` : name;
  }

  function formatPreview(price: string): string {
    const newPrice = typedChange.success ? formatUnitPrice(applyPriceChange(price, typedChange.output)) : '…';
    return `${formatUnitPrice(price)} → ${newPrice}`;
  }

  return (
    <FormDialog
      title={t('change.title')}
      form={form}
      submitLabel={t('change.submit', {count: priceCount})}
      isSubmitDisabled={priceCount === 0}
      onDismiss={onDismiss}>
      {isFiltered && <Notice icon="filter-variant" message={t('change.filtered')} />}
      <Columns>
        <SegmentedChoice
          {...form.bindField('direction')}
          label={t('change.direction')}
          options={PRICE_DIRECTIONS.map(value => ({value, label: t(`change.directions.${value}`)}))}
        />
        <NumberField {...form.bindField('percentage')} label={t('change.percentage')} suffix="%" autoFocus />
      </Columns>
      <Card>
        {firstPrices.slice(0, PREVIEW_ROW_COUNT).map(price => (
          <DetailRow key={price.item.id} label={formatLabel(price)} value={formatPreview(price.item.price)} />
        ))}
        {priceCount > PREVIEW_ROW_COUNT && (
          <Text color="secondaryText">{t('change.more', {count: priceCount - PREVIEW_ROW_COUNT})}</Text>
        )}
      </Card>
      <Text variant="caption" color="secondaryText">
        {t('change.roundingHint')}
      </Text>
    </FormDialog>
  );
}

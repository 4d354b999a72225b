import {
  ADJUSTMENT_MODES,
  calculateAdjustedQty,
  isNegative,
  listOperableWarehouses,
  nonNegativeQuantitySchema,
  stockAdjustmentSchema,
  type Product,
  type StockAdjustment,
  type Warehouse,
} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {ProductPicker} from '../../components/catalog/index.ts';
import type {QuantityValues} from '../../components/catalog/packedQuantity.ts';
import {SuggestionField} from '../../components/fields/SuggestionField.tsx';
import {
  Columns,
  FormBody,
  KeyFigure,
  parseText,
  PickerField,
  Screen,
  Section,
  SegmentedChoice,
  SelectField,
  useForm,
  useSnackbar,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useProductOverview} from '../../hooks/products/useProducts.ts';
import {useAdjustStock} from '../../hooks/stock/useStock.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {buildQuantityInput, QuantityFields} from './QuantityFields.tsx';
import {UnavailableOperation} from './StockActions.tsx';
import {useStockTexts} from './useStockTexts.ts';

const COMMON_REASONS = ['breakage', 'expiry', 'count', 'sample', 'loss'] as const;

const adjustmentFormSchema = v.object({...stockAdjustmentSchema.entries, packCount: nonNegativeQuantitySchema});

type AdjustmentValues = QuantityValues & Pick<StockAdjustment, 'warehouseId' | 'mode' | 'reason'>;

export function StockAdjustmentScreen(screenProps: ScreenProps<'StockAdjustment'>): ReactNode {
  const {t} = useTranslation('stock');
  const warehouses = listOperableWarehouses(useWorkspace(), 'adjust');
  return (
    <Screen title={t('adjustment.title')}>
      {warehouses.length > 0 ? <AdjustmentForm {...screenProps} warehouses={warehouses} /> : <UnavailableOperation />}
    </Screen>
  );
}

function AdjustmentForm({
  route,
  navigation,
  warehouses,
}: ScreenProps<'StockAdjustment'> & {warehouses: Warehouse[]}): ReactNode {
  const {t} = useTranslation('stock');
  const {showMessage} = useSnackbar();
  const adjustMutation = useAdjustStock();
  const [productId, setProductId] = useState(route.params?.productId ?? null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {product, levels} = useProductOverview(productId).data ?? {};
  const initialWarehouse = warehouses.find(({id}) => id === route.params?.warehouseId) ?? warehouses[0];

  const form = useForm<AdjustmentValues, typeof adjustmentFormSchema>({
    initialValues: {warehouseId: initialWarehouse.id, mode: 'remove', packCount: '', qty: '', reason: ''},
    schema: adjustmentFormSchema,
    buildInput: values => ({
      ...values,
      ...buildQuantityInput(values, product),
      productId: product?.id,
      reason: parseText(values.reason),
    }),
    async onSubmit(adjustment) {
      await adjustMutation.mutateAsync(adjustment);
      showMessage(t('adjustment.done'));
      navigation.goBack();
    },
  });

  function selectProduct({id}: Product): void {
    setIsPickerOpen(false);
    setProductId(id);
    form.setValues({packCount: ''});
  }

  const {mode, warehouseId} = form.values;
  const currentQty = levels?.find(level => level.warehouse.id === warehouseId)?.qty ?? '0';
  const {qty} = buildQuantityInput(form.values, product);
  const resultingQty = v.is(nonNegativeQuantitySchema, qty)
    ? calculateAdjustedQty(currentQty, {mode, qty})
    : currentQty;
  return (
    <FormBody form={form}>
      <Section>
        <PickerField
          label={t('product')}
          text={product?.name}
          error={product ? undefined : form.getError('productId')}
          onPress={() => setIsPickerOpen(true)}
        />
        <SelectField
          {...form.bindField('warehouseId')}
          label={t('adjustment.location')}
          options={warehouses.map(({id, name}) => ({value: id, label: name}))}
          disabled={warehouses.length === 1}
        />
        <SegmentedChoice
          {...form.bindField('mode')}
          label={t('adjustment.mode')}
          options={ADJUSTMENT_MODES.map(value => ({value, label: t(`adjustment.modes.${value}`)}))}
        />
        <QuantityFields form={form} product={product} />
        <SuggestionField
          {...form.bindField('reason')}
          label={t('adjustment.reason')}
          suggestionsLabel={t('adjustment.commonReasons')}
          suggestions={COMMON_REASONS.map(reason => t(`adjustment.reasons.${reason}`))}
        />
        {product && (
          <Columns>
            <QuantityFigure label={t('adjustment.currentQty')} product={product} qty={currentQty} />
            <QuantityFigure label={t('adjustment.resultingQty')} product={product} qty={resultingQty} />
          </Columns>
        )}
      </Section>
      {isPickerOpen && (
        <ProductPicker stockedOnly includeInactive onSelect={selectProduct} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </FormBody>
  );
}

function QuantityFigure({label, product, qty}: {label: string; product: Product; qty: string}): ReactNode {
  const {formatUnits} = useStockTexts();
  return (
    <KeyFigure label={label} value={formatUnits(product, qty)} valueColor={isNegative(qty) ? 'error' : undefined} />
  );
}

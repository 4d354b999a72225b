import {
  canChangePrices,
  compareDecimals,
  getMaximumDiscountPct,
  isZero,
  listDistinct,
  TERRITORY_TAXES,
  type DraftLine,
} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExemptionField} from '../../../components/catalog/index.ts';
import {
  Button,
  ButtonRow,
  Columns,
  DetailRow,
  FormDialog,
  Notice,
  NumberField,
  parseAmount,
  SelectField,
  TextField,
} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useEditor, useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import type {CatalogItem} from '../../../services/editor/catalogItems.ts';
import {useLineTexts} from '../useLineTexts.ts';
import type {DismissProps} from './dialogRequest.ts';
import {useLineForm} from './useLineForm.ts';
import {useLineScanning} from './useLineScanning.ts';

export interface LineDialogProps extends DismissProps {
  /** A line of the document, or a new line that saving adds. */
  line: DraftLine;
  /** The line's product, if the document may not have it yet. */
  item?: CatalogItem;
}

export function LineDialog({line, item, onDismiss}: LineDialogProps): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const {formatAmount, formatDecimalInput, formatPercentage, formatQuantity} = useFormat();
  const {taxName} = useLineTexts();
  const workspace = useWorkspace();
  const editor = useEditor();
  const isNew = useEditorState(state => state.content.lines.every(({id}) => id !== line.id));
  const {form, defaultPricing, preview} = useLineForm(line, item, onDismiss);
  const {scanHandler, scanNotice} = useLineScanning(line, form);

  const {unit, packSize} = line;
  const isFreeText = line.productId === null && line.source === null;
  const isPriceTyped = form.values.unitPrice !== null || form.values.discountPct !== null;
  const maximumDiscountPct = getMaximumDiscountPct(workspace);
  const rates = listDistinct([...TERRITORY_TAXES[workspace.company.territory].rates, line.vatRate]);

  function removeLine(): void {
    editor.removeLine(line.id);
    onDismiss();
  }

  return (
    <FormDialog
      title={isFreeText ? t('line.freeText') : line.description}
      form={form}
      submitLabel={isNew ? t('common:actions.add') : undefined}
      onDismiss={onDismiss}>
      {scanNotice && <Notice {...scanNotice} />}
      {isFreeText && <TextField label={t('line.description')} autoFocus={isNew} {...form.bindField('description')} />}
      <Columns>
        {packSize !== null && (
          <NumberField
            label={t('line.boxes')}
            suffix={`× ${formatQuantity(packSize)}`}
            scanHandler={scanHandler}
            {...form.bindField('packCount')}
          />
        )}
        <NumberField
          label={packSize === null ? t('line.quantity') : t('line.looseUnits')}
          suffix={unit}
          scanHandler={scanHandler}
          {...form.bindField('qty')}
        />
        {isFreeText && (
          <SelectField
            label={taxName}
            options={rates.map(rate => ({value: rate, label: formatPercentage(rate)}))}
            {...form.bindField('vatRate')}
          />
        )}
      </Columns>
      {isFreeText && isZero(form.values.vatRate) && <ExemptionField {...form.bindField('exemptionCode')} />}
      {packSize !== null && (
        <DetailRow label={t('line.quantity')} value={preview ? `${formatQuantity(preview.qty)} ${unit}` : '–'} />
      )}
      <Columns>
        <NumberField
          {...form.bindField('unitPrice')}
          value={form.values.unitPrice ?? formatDecimalInput(parseAmount(defaultPricing.unitPrice))}
          label={t('line.unitPrice')}
          suffix="€"
          scanHandler={scanHandler}
          disabled={!canChangePrices(workspace)}
          hint={isFreeText ? undefined : t(`priceSources.${isPriceTyped ? 'manual' : defaultPricing.priceSource}`)}
        />
        <NumberField
          {...form.bindField('discountPct')}
          value={form.values.discountPct ?? formatDecimalInput(defaultPricing.discountPct)}
          label={t('line.discount')}
          suffix="%"
          scanHandler={scanHandler}
          hint={
            compareDecimals(maximumDiscountPct, '100') < 0
              ? t('line.discountLimit', {limit: maximumDiscountPct})
              : undefined
          }
        />
      </Columns>
      {line.productId !== null && (
        <TextField
          label={t('line.lotNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField('lotNumber')}
        />
      )}
      <DetailRow label={t('line.amount')} value={preview ? formatAmount(preview.lineNet) : '–'} isTotal />
      <ButtonRow>
        {isPriceTyped && !isFreeText && (
          <Button
            variant="outlined"
            icon="restore"
            label={t('line.resetPrice')}
            onPress={() => form.setValues({unitPrice: null, discountPct: null})}
          />
        )}
        {!isNew && <Button variant="danger" icon="trash-can-outline" label={t('line.remove')} onPress={removeLine} />}
      </ButtonRow>
    </FormDialog>
  );
}

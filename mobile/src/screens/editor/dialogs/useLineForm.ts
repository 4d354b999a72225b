import {
  assertPricingAllowed,
  calculateLineNet,
  canChangePrices,
  draftLineSchema,
  getDefaultPricing,
  isPositive,
  isZero,
  nonNegativeQuantitySchema,
  parseDecimalInput,
  positiveQuantitySchema,
  resolvePriceSource,
  upsertLine,
  type DraftLine,
  type ExemptionCode,
  type LinePricing,
} from '@trajin/domain';
import * as v from 'valibot';
import {formatQuantityValues, parseBaseQty, type QuantityValues} from '../../../components/catalog/packedQuantity.ts';
import {parseAmount, parseDecimal, parseText, useForm, type Form} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useEditor} from '../../../hooks/editor/useEditor.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import type {CatalogItem} from '../../../services/editor/catalogItems.ts';

const lineInputSchema = v.object({
  ...draftLineSchema.entries,
  qty: positiveQuantitySchema,
  packCount: nonNegativeQuantitySchema,
});

interface LineValues extends QuantityValues {
  description: string;
  /** The price fields are null until the user types in them, and meanwhile follow the quantity's tier. */
  unitPrice: string | null;
  discountPct: string | null;
  vatRate: string;
  exemptionCode: ExemptionCode | null;
  lotNumber: string;
}

interface LineForm {
  form: Form<LineValues>;
  defaultPricing: LinePricing;
  /** The base quantity and the net amount. Null while a number is invalid. */
  preview: {qty: string; lineNet: string} | null;
}

export function useLineForm(line: DraftLine, item: CatalogItem | undefined, onSaved: () => void): LineForm {
  const {language, formatDecimalInput} = useFormat();
  const workspace = useWorkspace();
  const editor = useEditor();

  function getPricing(values: LineValues): LinePricing {
    const {content, data} = editor.state;
    const typedQty = parseDecimalInput(parseBaseQty(values, line.packSize) ?? '');
    const editedLine = {...line, qty: typedQty !== null && isPositive(typedQty) ? typedQty : line.qty};
    const products = item ? new Map([[item.product.id, item]]) : data.products;
    return getDefaultPricing(editedLine, upsertLine(content.lines, editedLine), {...data, products});
  }

  function buildInput(values: LineValues): object {
    const pricing = getPricing(values);
    return {
      ...line,
      description: parseText(values.description),
      packCount: parseDecimal(values.packCount) ?? '0',
      qty: parseBaseQty(values, line.packSize),
      unitPrice: parseDecimal(values.unitPrice ?? pricing.unitPrice),
      discountPct: parseDecimal(values.discountPct ?? pricing.discountPct) ?? '0',
      vatRate: values.vatRate,
      exemptionCode: isZero(values.vatRate) ? values.exemptionCode : null,
      lotNumber: parseText(values.lotNumber),
    };
  }

  const isPriceTyped = line.priceSource === 'manual';
  const form = useForm<LineValues, typeof lineInputSchema>({
    initialValues: {
      description: line.description,
      ...formatQuantityValues(line.qty, line.packSize, language),
      unitPrice: isPriceTyped && canChangePrices(workspace) ? formatDecimalInput(parseAmount(line.unitPrice)) : null,
      discountPct: isPriceTyped ? formatDecimalInput(line.discountPct) : null,
      vatRate: line.vatRate,
      exemptionCode: line.exemptionCode,
      lotNumber: line.lotNumber ?? '',
    },
    schema: lineInputSchema,
    buildInput,
    onSubmit({packCount: _packCount, ...editedLine}) {
      assertPricingAllowed(workspace, editedLine, defaultPricing);
      editor.saveLine(resolvePriceSource(editedLine, defaultPricing), item);
      onSaved();
    },
  });

  const defaultPricing = getPricing(form.values);
  const figures = v.safeParse(v.pick(lineInputSchema, ['qty', 'unitPrice', 'discountPct']), buildInput(form.values));
  const preview = figures.success ? {qty: figures.output.qty, lineNet: calculateLineNet(figures.output)} : null;
  return {form, defaultPricing, preview};
}

import {isZero, splitIntoPacks, TERRITORY_TAXES, type DraftLine} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useEditorState} from '../../hooks/editor/useEditor.ts';
import {useFormat} from '../../i18n/useFormat.ts';

interface LineTexts {
  /** `VAT`, `IGIC` or `IPSI`. */
  taxName: string;
  /** `€10.00 − 10%`. */
  formatPrice(line: Pick<DraftLine, 'unitPrice' | 'discountPct'>): string;
  /** `2 boxes + 6`. Null below one box. */
  formatPacks(qty: string, packSize: string | null): string | null;
  formatStock(stockQty: string | null): string | null;
  formatTax(line: DraftLine): string;
}

export function useLineTexts(): LineTexts {
  const {t} = useTranslation(['editor', 'common']);
  const {formatPercentage, formatQuantity, formatUnitPrice} = useFormat();
  const {territory} = useWorkspace().company;
  const isOrder = useEditorState(state => state.content.type === 'order');
  const taxName = t(`common:taxNames.${TERRITORY_TAXES[territory].taxName}`);
  return {
    taxName,
    formatPrice({unitPrice, discountPct}) {
      const price = formatUnitPrice(unitPrice);
      return isZero(discountPct) ? price : `${price} − ${formatPercentage(discountPct)}`;
    },
    formatPacks(qty, packSize) {
      const packs = packSize === null ? null : splitIntoPacks(qty, packSize);
      if (packs === null || isZero(packs.packCount)) {
        return null;
      }
      const boxes = t('line.boxCount', {count: Number(packs.packCount)});
      return isZero(packs.looseQty) ? boxes : `${boxes} + ${formatQuantity(packs.looseQty)}`;
    },
    formatStock: qty => (qty === null ? null : t(isOrder ? 'line.available' : 'line.stock', {qty})),
    formatTax({vatRate, surchargeRate, exemptionCode}) {
      if (exemptionCode !== null) {
        return t('line.exempt', {taxName});
      }
      const tax = `${taxName} ${formatPercentage(vatRate)}`;
      return isZero(surchargeRate) ? tax : `${tax} + ${formatPercentage(surchargeRate)}`;
    },
  };
}

import {isZero, TERRITORY_TAXES, type DraftLine} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useEditorState} from '../../hooks/editor/useEditor.ts';
import {formatPackedQuantity} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';

interface LineTexts {
  /** `VAT`, `IGIC` or `IPSI`. */
  taxName: string;
  /** `€10.00 − 10%`. */
  formatPrice(line: Pick<DraftLine, 'unitPrice' | 'discountPct'>): string;
  formatPacks(line: Pick<DraftLine, 'qty' | 'packSize' | 'unit'>): string | null;
  formatStock(stockQty: string | null): string | null;
  formatTax(line: DraftLine): string;
}

export function useLineTexts(): LineTexts {
  const {t} = useTranslation(['editor', 'common']);
  const {language, formatPercentage, formatUnitPrice} = useFormat();
  const {territory} = useWorkspace().company;
  const isOrder = useEditorState(state => state.content.type === 'order');
  const taxName = t(`common:taxNames.${TERRITORY_TAXES[territory].taxName}`);
  return {
    taxName,
    formatPrice({unitPrice, discountPct}) {
      const price = formatUnitPrice(unitPrice);
      return isZero(discountPct) ? price : `${price} − ${formatPercentage(discountPct)}`;
    },
    formatPacks: line => formatPackedQuantity(line, language),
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

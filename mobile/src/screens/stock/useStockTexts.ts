import {listStockFigures, type Product, type StockScope} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import {formatPackedQuantity} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ProductStock} from '../../services/stock/productStock.ts';

interface StockTexts {
  /** `54 ud`. */
  formatUnits(product: Product, qty: string): string;
  /** `2 boxes + 6 ud`, without a sign. Null for less than one box. */
  formatPacks(product: Product, qty: string): string | null;
  /** `Van 54` and `Warehouse 240`, as far as `scope` has them. */
  listLevelTexts(stock: ProductStock, scope: StockScope): string[];
}

export function useStockTexts(): StockTexts {
  const {t} = useTranslation('stock');
  const {language, formatQuantity} = useFormat();
  return {
    formatUnits: (product, qty) => `${formatQuantity(qty)} ${product.unit}`,
    formatPacks: (product, qty) => formatPackedQuantity({...product, qty}, language),
    listLevelTexts: (stock, scope) =>
      listStockFigures(scope)
        .filter(figure => figure !== 'reservedQty')
        .map(figure => `${t(`figures.${figure}`)} ${formatQuantity(stock[figure])}`),
  };
}

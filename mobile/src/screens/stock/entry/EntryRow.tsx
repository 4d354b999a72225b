import {compareDecimals, isPositive, type Product, type StockScope} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Stepper, Text} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import type {EntryLines} from '../../../hooks/stock/useEntryLines.ts';
import type {ProductStock} from '../../../services/stock/productStock.ts';
import {useStockTexts} from '../useStockTexts.ts';

export interface EntryRowProps {
  stock: ProductStock;
  entryLines: EntryLines;
  scope: StockScope;
  /** The warehouse of `scope` that the goods leave, if any. */
  sourceWarehouseId: string | null;
  /** True in the list of entered lines, false in the catalogue. */
  isLine?: boolean;
  onEdit(product: Product): void;
}

export function EntryRow({
  stock,
  entryLines,
  scope,
  sourceWarehouseId,
  isLine = false,
  onEdit,
}: EntryRowProps): ReactNode {
  const {t} = useTranslation(['stock', 'editor']);
  const {formatPacks, listLevelTexts} = useStockTexts();
  const {allowNegativeStock} = useWorkspace().config;
  const {product} = stock;
  const qty = entryLines.getQty(product);
  const packs = formatPacks(product, qty);
  const sourceQty = sourceWarehouseId === scope.vanId ? stock.vanQty : stock.warehouseQty;
  const exceedsStock = sourceWarehouseId !== null && isPositive(qty) && compareDecimals(qty, sourceQty) > 0;
  return (
    <ListRow
      title={product.name}
      details={listLevelTexts(stock, scope)}
      isSelected={!isLine && isPositive(qty)}
      onPress={() => onEdit(product)}
      trailing={
        // The key stops a recycled row from handing a focused input to another product.
        <Stepper
          key={product.id}
          label={isLine ? t('editor:line.quantityOf', {description: product.name}) : product.name}
          value={qty}
          onChange={nextQty => entryLines.upsertLines([{product, qty: nextQty}])}
          onRemove={isLine ? () => entryLines.removeLine(product) : undefined}
        />
      }>
      {packs !== null && (
        <Text variant="caption" color="primary">
          {packs}
        </Text>
      )}
      {exceedsStock && (
        <Text variant="caption" color={allowNegativeStock ? 'warning' : 'error'}>
          {t('entry.exceedsStock')}
        </Text>
      )}
    </ListRow>
  );
}

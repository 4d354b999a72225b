import {listStockFigures, type Language, type StockScope} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {ProductFilter, ProductLabel} from '../../database/repositories/products.ts';
import {i18n} from '../../i18n/i18n.ts';
import {assertRowCount, buildSheet, type SheetColumn, type Spreadsheet} from '../spreadsheets/spreadsheetFile.ts';
import {attachStock, type ProductStock} from './productStock.ts';

type StockRow = ProductStock<ProductLabel>;

interface StockExport {
  filter: ProductFilter;
  scope: StockScope;
  language: Language;
  today: string;
}

export async function loadStockSpreadsheet(
  repositories: Repositories,
  {filter, scope, language, today}: StockExport,
): Promise<Spreadsheet> {
  assertRowCount(await repositories.products.countProducts(filter), 'stockExportTooLarge');
  const t = i18n.getFixedT(language, ['stock', 'products']);
  const van = await repositories.rows.findById('warehouses', scope.vanId);
  const rows = await attachStock(repositories, await repositories.products.listProductLabels(filter), scope);
  const columns: SheetColumn<StockRow>[] = [
    {title: t('products:fields.sku'), type: 'text', getValue: row => row.product.sku},
    {title: t('product'), type: 'text', getValue: row => row.product.name, width: 44},
    {title: t('products:fields.family'), type: 'text', getValue: row => row.product.family},
    {title: t('products:fields.unit'), type: 'text', getValue: row => row.product.unit},
    ...listStockFigures(scope).map((figure): SheetColumn<StockRow> => ({
      title: figure === 'vanQty' ? t('export.vanColumn', {name: van?.name}) : t(`figures.${figure}`),
      type: 'number',
      getValue: row => row[figure],
      width: 24,
    })),
  ];
  return {baseName: `${t('title')} ${today}`, sheets: [buildSheet(t('title'), columns, rows)]};
}

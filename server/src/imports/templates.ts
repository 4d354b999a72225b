import {
  XLSX_MIME_TYPE,
  type ImportKind,
  type ImportTemplate,
  type ImportTemplateQuery,
  type Language,
} from '@trajin/domain';
import xlsx, {type CellObject} from 'xlsx';
import {getColumnDefinitions} from './parsing/columnDefinitions.ts';

const FORMATTED_ROW_COUNT = 1000;
const COLUMN_WIDTH = 24;

/** Excel keeps the leading zeros of what is typed in a cell with the text format. */
const EMPTY_TEXT_CELL: CellObject = {t: 's', v: '', z: '@'};

const TEMPLATE_NAMES: Record<ImportKind, Record<Language, string>> = {
  customers: {es: 'Clientes', en: 'Customers'},
  products: {es: 'Productos', en: 'Products'},
  prices: {es: 'Tarifas', en: 'Prices'},
  stock: {es: 'Existencias', en: 'Stock'},
};

/** Returns a workbook with the headers of `kind` and no example row, which could be imported by mistake. */
export function createTemplate({kind, language}: ImportTemplateQuery): ImportTemplate {
  const definitions = [...getColumnDefinitions(kind).values()];
  const headers = definitions.map(definition => definition[language][0]);
  const emptyRow = definitions.map(({type}) => (type === 'code' || type === 'postalCode' ? EMPTY_TEXT_CELL : null));
  const sheet = xlsx.utils.aoa_to_sheet([headers, ...Array(FORMATTED_ROW_COUNT).fill(emptyRow)]);
  sheet['!cols'] = headers.map(() => ({wch: COLUMN_WIDTH}));

  const name = TEMPLATE_NAMES[kind][language];
  const workbook = xlsx.utils.book_new();
  xlsx.utils.book_append_sheet(workbook, sheet, name);
  const base64: string = xlsx.write(workbook, {type: 'base64', compression: true});
  return {fileName: `${name}.xlsx`, mimeType: XLSX_MIME_TYPE, base64};
}

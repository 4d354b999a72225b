import type {Language} from '@trajin/domain';
import type {
  ActivityFilter,
  CustomerSales,
  DailySales,
  DocumentSales,
  Sales,
} from '../../database/repositories/activity.ts';
import type {Repositories} from '../../database/repositories/index.ts';
import {ALL_ROWS} from '../../database/tables.ts';
import {i18n} from '../../i18n/i18n.ts';
import {assertRowCount, buildSheet, type SheetColumn, type Spreadsheet} from '../spreadsheets/spreadsheetFile.ts';
import {limitToHistory} from './activityReport.ts';

/** Documents, days and customers. The column `Sales` has the same sum on all three sheets. */
export async function loadSalesSpreadsheet(
  repositories: Repositories,
  requestedFilter: ActivityFilter,
  language: Language,
): Promise<Spreadsheet> {
  const t = i18n.getFixedT(language, ['activity', 'common']);
  const {activity} = repositories;
  const filter = await limitToHistory(repositories, requestedFilter);
  assertRowCount(await activity.countDocuments(filter), 'salesExportTooLarge');
  const typeNames = t('common:documentTypes', {returnObjects: true});
  const invoiceTypeNames = t('common:invoiceTypes', {returnObjects: true});
  const statusNames = t('common:documentStatuses', {returnObjects: true});

  const dateColumn: SheetColumn<{date: string}> = {title: t('export.date'), type: 'date', getValue: row => row.date};
  const countColumn: SheetColumn<Sales> = {
    title: t('export.saleCount'),
    type: 'number',
    getValue: row => String(row.saleCount),
  };
  const salesColumn: SheetColumn<{salesTotal: string}> = {
    title: t('figures.sales'),
    type: 'amount',
    getValue: row => row.salesTotal,
  };
  const customerColumn = {title: t('export.customer'), type: 'text', width: 36} as const;
  const documentColumns: SheetColumn<DocumentSales>[] = [
    dateColumn,
    {
      title: t('export.type'),
      type: 'text',
      getValue: ({type, invoiceType}) => (invoiceType ? invoiceTypeNames[invoiceType] : typeNames[type]),
    },
    {title: t('export.number'), type: 'text', getValue: row => row.number, width: 20},
    {title: t('export.status'), type: 'text', getValue: row => statusNames[row.status]},
    {...customerColumn, getValue: row => row.recipientName ?? t('common:walkInCustomer')},
    {title: t('export.taxId'), type: 'text', getValue: row => row.recipientTaxId},
    {title: t('seller'), type: 'text', getValue: row => row.userName},
    {title: t('common:totals.net'), type: 'amount', getValue: row => row.netTotal},
    {title: t('export.tax'), type: 'amount', getValue: row => row.vatTotal},
    {title: t('common:totals.surcharge'), type: 'amount', getValue: row => row.surchargeTotal},
    {title: t('common:totals.total'), type: 'amount', getValue: row => row.grossTotal},
    salesColumn,
  ];
  const customerColumns: SheetColumn<CustomerSales>[] = [
    {...customerColumn, getValue: row => row.customerName ?? t('common:walkInCustomer')},
    countColumn,
    salesColumn,
  ];
  return {
    baseName: t('export.baseName', {...filter.period}),
    sheets: [
      buildSheet(t('export.documents'), documentColumns, await activity.listDocumentSales(filter)),
      buildSheet<DailySales>(
        t('charts.days'),
        [dateColumn, countColumn, salesColumn],
        await activity.listDailySales(filter),
      ),
      buildSheet(t('export.customers'), customerColumns, await activity.listCustomerSales(filter, ALL_ROWS)),
    ],
  };
}

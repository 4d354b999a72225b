import {CUSTOMER_DEFAULTS, isAllowedTaxRate, percentageSchema, PRODUCT_DEFAULTS} from '@trajin/domain';
import * as v from 'valibot';
import {selectRows} from '../../database/companyScope.ts';
import type {ErpProduct, ReadQuery} from '../connectors/connector.ts';
import type {RunScope} from '../context.ts';
import {findRecordIds} from '../links.ts';
import {importMasterRows} from './importMasterRows.ts';
import type {ImportResult} from './importStep.ts';

const DEBTORS_SQL = `SELECT DISTINCT customer_id AS id FROM document_states WHERE company_id = $companyId AND type = 'invoice' AND is_open`;

export async function importPriceLists(run: RunScope, query: ReadQuery): Promise<ImportResult> {
  const read = await run.connector.readPriceLists(query);
  const rows = read.rows.map(({externalId, name}) => ({externalId, name}));
  return importMasterRows(run, {
    table: 'priceLists',
    read: {...read, rows},
    defaults: {},
    editableFields: [],
    naturalKeys: [['name']],
  });
}

export async function importCustomers(run: RunScope, query: ReadQuery): Promise<ImportResult> {
  const read = await run.connector.readCustomers(query);
  const priceListIds = await findRecordIds(run, 'priceLists');
  const rows = read.rows.map(({priceListExternalId, ...customer}) => ({
    ...customer,
    priceListId: priceListExternalId && (priceListIds.get(priceListExternalId) ?? null),
  }));
  const priceListProblems = read.rows
    .filter(({priceListExternalId}) => priceListExternalId && !priceListIds.has(priceListExternalId))
    .map(({externalId, name}) => ({externalId, label: name, code: 'erpPriceListUnknown', details: {}}));
  const debtors = await selectRows<{id: string}>(run, DEBTORS_SQL);

  return importMasterRows(run, {
    table: 'customers',
    read: {...read, rows, problems: [...read.problems, ...priceListProblems]},
    defaults: CUSTOMER_DEFAULTS,
    editableFields: run.config.erpEditableCustomerFields.flatMap(field =>
      field === 'location' ? ['lat', 'lng'] : field,
    ),
    // A code alone is no proof: a tablet and the ERP can give the same next code to different customers.
    naturalKeys: [
      ['code', 'taxId'],
      ['code', 'name'],
      ['name', 'taxId'],
    ],
    protectedIds: new Set(debtors.map(debtor => debtor.id)),
  });
}

export async function importProducts(run: RunScope, query: ReadQuery): Promise<ImportResult> {
  const read = await run.connector.readProducts(query);
  const hasUnknownRate = ({vatRate}: ErpProduct): boolean =>
    v.is(percentageSchema, vatRate) && !isAllowedTaxRate(vatRate, run.company.territory);
  const rows = read.rows.filter(product => !hasUnknownRate(product)).map(product => ({...product}));
  const rateProblems = read.rows.filter(hasUnknownRate).map(({externalId, name, vatRate}) => ({
    externalId,
    label: name,
    code: 'erpTaxRateUnknown',
    details: {rate: vatRate},
  }));

  return importMasterRows(run, {
    table: 'products',
    read: {...read, rows, problems: [...read.problems, ...rateProblems]},
    defaults: PRODUCT_DEFAULTS,
    editableFields: run.config.erpEditableProductFields,
    naturalKeys: [['sku']],
  });
}

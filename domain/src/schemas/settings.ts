// The settings forms. Each one edits fields of the company, config entries, or both.
import * as v from 'valibot';
import {companyChoiceEntries, hasRequiredStatement} from './account.ts';
import {companySchema} from './company.ts';
import {configSchema} from './config.ts';

export const companySettingsSchema = v.pipe(
  v.object({
    ...companyChoiceEntries,
    ...v.pick(companySchema, ['phone', 'email', 'iban']).entries,
    ...v.pick(configSchema, ['invoiceFooter', 'invoiceLogo']).entries,
  }),
  v.forward(
    v.partialCheck(
      [['verifactu'], ['isOutsideVerifactu']],
      settings => hasRequiredStatement(settings),
      'statementRequired',
    ),
    ['isOutsideVerifactu'],
  ),
);
export type CompanySettings = v.InferOutput<typeof companySettingsSchema>;

export const salesSettingsSchema = v.pick(configSchema, [
  'requiredFields',
  'allowNegativeStock',
  'trackWarehouseStock',
  'blockOverCreditLimit',
  'sellersCanChangePrices',
  'maxSellerDiscountPct',
]);

import {deleteConnection, saveConnection} from '../../server/src/erp/connection.ts';
import type {ErpContext} from '../../server/src/erp/context.ts';
import {runErpSync} from '../../server/src/erp/runErpSync.ts';
import {createTestAccount, createTestCompany, TEST_PASSWORD, type TestAccount} from '../server/testAccounts.ts';
import type {ErpSeed} from './fakeErp.ts';
import {startFakeRestErp, type FakeRestErp} from './fakeRestErp.ts';

export const ERP_LOGIN = {email: 'erp@trajin.test', name: 'Amparo Vidal', password: TEST_PASSWORD};

const DEMO_SEED: ErpSeed = {
  customers: [
    {
      code: '430001',
      name: 'Cafetería El Puerto',
      taxId: '12345678Z',
      street: 'Calle de la Reina 41',
      postalCode: '46011',
      city: 'Valencia',
      paymentDays: 30,
      hasPriceList: true,
    },
    {
      code: '430002',
      name: 'Horno San Vicente',
      taxId: '87654321X',
      street: 'Calle de San Vicente 88',
      postalCode: '46007',
      city: 'Valencia',
      hasPriceList: true,
    },
    {
      code: '430003',
      name: 'Ultramarinos Ruzafa',
      taxId: '11111111H',
      street: 'Calle de Cádiz 17',
      postalCode: '46006',
      city: 'Valencia',
      appliesSurcharge: true,
    },
    {
      code: '430004',
      name: 'Restaurante La Albufera',
      taxId: '22222222J',
      street: 'Avenida de los Pinares 5',
      postalCode: '46012',
      city: 'Valencia',
      paymentDays: 30,
      hasPriceList: true,
    },
  ],
  products: [
    {sku: 'CAF-001', name: 'Café en grano natural 1 kg', price: 14.5, vatRate: 10, stock: 320, listPrice: 12.9},
    {sku: 'CAF-002', name: 'Café descafeinado 500 g', price: 8.2, vatRate: 10, stock: 140, listPrice: 7.4},
    {sku: 'INF-001', name: 'Manzanilla 100 bolsitas', price: 4.6, vatRate: 10, stock: 85},
    {sku: 'AZU-001', name: 'Azúcar en sobres, caja de 1.000', price: 11.75, vatRate: 10, stock: 60},
    {sku: 'LEC-001', name: 'Leche entera 1,5 l', price: 1.45, vatRate: 4, stock: 900, listPrice: 1.32},
    {sku: 'VAS-001', name: 'Vasos de cartón, 50 unidades', price: 3.1, vatRate: 21, stock: 410},
  ],
  invoices: [
    {number: 'FV-2026-1184', customerId: 1, date: '2026-11-24', netTotal: 186, paidTotal: 100},
    {number: 'FV-2026-1251', customerId: 4, date: '2026-12-15', netTotal: 93, paidTotal: 0},
  ],
};

interface ErpDemo {
  companyId: string;
  admin: TestAccount;
  erp: FakeRestErp;
}

/** Starts a fake ERP, links the company of ERP_LOGIN with it and imports its data. Close `erp.server` to stop it. */
export async function startErpDemo(context: ErpContext): Promise<ErpDemo> {
  const erp = await startFakeRestErp(DEMO_SEED);
  const admin = await createTestAccount(context, ERP_LOGIN);
  const companyId = await createTestCompany(context, admin, {
    name: 'Cafés del Turia, S.L.',
    taxId: 'B76543214',
    address: 'Calle de Sagunto 30, 46009 Valencia',
    mode: 'erp',
  });
  // The fake keeps its data in memory, so the links of an earlier start no longer hold.
  await deleteConnection(context, companyId);
  await saveConnection(context, companyId, {settings: erp.settings, apiKey: erp.apiKey, isSameErp: false});
  await runErpSync(context, companyId);
  return {companyId, admin, erp};
}

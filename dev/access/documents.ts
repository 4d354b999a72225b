import type {SalesDocument} from '@trajin/domain';
import {addProduct, confirmSale} from '../testing/deviceActions.ts';
import {signInDevice} from '../testing/signInDevice.ts';
import type {TestMember, TestServer} from '../testing/testServer.ts';
import type {AccessCase} from './accessCase.ts';

async function pushOldInvoice(admin: TestMember, server: TestServer): Promise<SalesDocument> {
  const device = await signInDevice(server, admin.account.id);
  device.currentTime = new Date('2026-03-02T10:00:00Z');
  const invoice = await confirmSale(device, {customer: null, product: await addProduct(device)});
  await device.syncNow();
  return invoice;
}

export const DOCUMENT_ACCESS_CASES: AccessCase[] = [
  {
    route: 'GET /documents',
    access: 'member',
    prepareRequest: async (admin, server) => ({privateText: (await pushOldInvoice(admin, server)).id}),
    otherCompanyStatus: 200,
  },
  {
    route: 'GET /documents/:documentId',
    access: 'member',
    async prepareRequest(admin, server) {
      const {id, number} = await pushOldInvoice(admin, server);
      return {path: `/documents/${id}`, privateText: number};
    },
    otherCompanyStatus: 404,
  },
  {route: 'PUT /invoicing-lock', access: 'admin', otherCompanyStatus: 204},
  {route: 'DELETE /invoicing-lock', access: 'admin', otherCompanyStatus: 204},
];

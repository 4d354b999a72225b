import type {DocumentType} from '@trajin/domain';
import type {TestDevice} from '../../dev/testing/testDevice.ts';

/** Trade names from dev/seed/customers.ts. */
export const DEMO_CUSTOMERS = {
  cash: 'Bodega Cascorro',
  preSale: 'Mesón La Alacena',
  latePayer: 'Cervecería El Chaflán',
  monthly: 'Hostal Curtidores',
};

export async function getCustomerId(device: TestDevice, tradeName: string): Promise<string> {
  const [customer] = await device.repositories.customers.searchCustomers(
    {searchText: tradeName},
    {offset: 0, limit: 1},
  );
  return customer.id;
}

export async function getOpenDocumentId({repositories}: TestDevice, type: DocumentType): Promise<string> {
  const routes = await repositories.rows.listAll('routes');
  const documents = await repositories.customerAccounts.listOpenDocuments(routes.flatMap(route => route.customerIds));
  return documents.find(document => document.type === type)!.id;
}

import {createId, WEEKDAYS, type Customer, type Product, type Route, type SalesDocument} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {saveRoute} from '../../mobile/src/services/routes/saveRoute.ts';
import {addCustomer, buildSaleContent} from './deviceActions.ts';
import type {TestDevice} from './testDevice.ts';

/** Three customers with a location, in an order that is not alphabetical. */
export async function addStopCustomers(device: TestDevice): Promise<Customer[]> {
  return [
    await addCustomer(device, {name: 'Mesón Norte', lat: 40.43, lng: -3.7}),
    await addCustomer(device, {name: 'Bar Centro', lat: 40.42, lng: -3.71}),
    await addCustomer(device, {name: 'Café Sur', lat: 40.41, lng: -3.69}),
  ];
}

/** By default the device's user runs the route every day. */
export function addRoute(
  device: TestDevice,
  customers: readonly Customer[],
  fields: Partial<Route> = {},
): Promise<Route> {
  return saveRoute(device.context, {
    id: createId(),
    name: 'Ruta 1',
    userId: device.context.userId,
    weekdays: [...WEEKDAYS],
    customerIds: customers.map(customer => customer.id),
    deleted: false,
    ...fields,
  });
}

export async function confirmOrder(
  device: TestDevice,
  customer: Customer,
  product: Product,
  deliveryDate: string | null,
): Promise<SalesDocument> {
  const content = await buildSaleContent(device, {type: 'order', customer, product});
  return confirmDocument(device.context, {...content, deliveryDate});
}

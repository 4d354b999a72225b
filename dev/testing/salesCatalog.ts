import {createEmptyContent, type Customer, type DocumentType, type Product, type SalesDocument} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {buildPriceList, buildPriceListItem} from './builders.ts';
import {addCustomer, addProduct, buildSaleContent, saveRow} from './deviceActions.ts';
import type {TestDevice} from './testDevice.ts';

/** A customer with a price list, and one product for each way of pricing and counting. */
export interface SalesCatalog {
  customer: Customer;
  /** 10.00 at 21%, with a barcode. Not in the price list. */
  coffee: Product;
  /** 1.00 at 21%, in boxes of 24. In the price list 0.90, and 0.80 from 48 units. */
  beer: Product;
  /** 0.50 at 10%. In the price list, every 10 earn 1 free. */
  water: Product;
  /** 18.50 per kg at 4%. */
  cheese: Product;
}

export async function addSalesCatalog(
  device: TestDevice,
  customerFields: Partial<Customer> = {},
): Promise<SalesCatalog> {
  const coffee = await addProduct(device, {sku: 'CAF1', name: 'Café molido', barcode: '8410000000016'});
  const beer = await addProduct(device, {
    sku: 'CER1',
    name: 'Cerveza rubia',
    basePrice: '1',
    packSize: '24',
    family: 'Bebidas',
  });
  const water = await addProduct(device, {
    sku: 'AGU1',
    name: 'Agua mineral',
    basePrice: '0.5',
    vatRate: '10',
    family: 'Bebidas',
  });
  const cheese = await addProduct(device, {
    sku: 'QUE1',
    name: 'Queso curado',
    basePrice: '18.5',
    vatRate: '4',
    unit: 'kg',
  });
  const {id: priceListId} = await saveRow(device, 'priceLists', buildPriceList());
  const items = [
    {productId: beer.id, price: '0.9'},
    {productId: beer.id, price: '0.8', minQty: '48'},
    {productId: water.id, price: '0.5', buyQty: '10', freeQty: '1'},
  ];
  for (const item of items) {
    await saveRow(device, 'priceListItems', buildPriceListItem({priceListId, ...item}));
  }
  return {customer: await addCustomer(device, {priceListId, ...customerFields}), coffee, beer, water, cheese};
}

/** Confirms a document with one line per product and quantity, at base prices. */
export async function confirmProducts(
  device: TestDevice,
  type: DocumentType,
  customer: Customer,
  quantities: [product: Product, qty: string][],
): Promise<SalesDocument> {
  const contents = await Promise.all(
    quantities.map(([product, qty]) => buildSaleContent(device, {customer, product, qty})),
  );
  const lines = contents.flatMap(content => content.lines);
  return confirmDocument(device.context, {...createEmptyContent(type, customer.id), lines});
}

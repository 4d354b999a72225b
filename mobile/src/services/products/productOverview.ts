import type {Product, Warehouse} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {NamedPriceListItem} from '../../database/repositories/priceLists.ts';

export interface ProductOverview {
  product: Product;
  levels: {warehouse: Warehouse; qty: string}[];
  reservedQty: string;
  priceListItems: NamedPriceListItem[];
}

export async function findProductOverview(
  {rows, inventory, stock, priceLists}: Repositories,
  productId: string,
  warehouses: readonly Warehouse[],
): Promise<ProductOverview | null> {
  const product = await rows.findById('products', productId);
  if (!product) {
    return null;
  }
  const quantities = await inventory.getProductQuantities(
    productId,
    warehouses.map(({id}) => id),
  );
  const reservedQuantities = await stock.getReservedQuantities([productId]);
  return {
    product,
    levels: warehouses.map(warehouse => ({warehouse, qty: quantities.get(warehouse.id) ?? '0'})),
    reservedQty: reservedQuantities.get(productId) ?? '0',
    priceListItems: await priceLists.listProductItems(productId),
  };
}

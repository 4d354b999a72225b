import {createId, DomainError, PRODUCT_DEFAULTS, type Product} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows, type EditedRow} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';
import type {Workspace} from '../workspace.ts';

export type EditedProduct = EditedRow<'products'>;

const UNIQUE_FIELDS = [
  {field: 'sku', errorCode: 'skuInUse'},
  {field: 'barcode', errorCode: 'barcodeInUse'},
] as const;

/** Returns an unsaved product with the installation's next free SKU and the company's default tax rate. */
export async function createBlankProduct(
  {proposedCodes}: Repositories,
  {company, installation}: Workspace,
): Promise<EditedProduct> {
  const sku = await proposedCodes.getNextCode('products', installation);
  return {...PRODUCT_DEFAULTS, id: createId(), sku, name: '', basePrice: '', vatRate: company.defaultVat};
}

/** Throws DomainError `skuInUse` or `barcodeInUse` if another product on this device has the code. */
export function saveProduct(context: ServiceContext, product: EditedProduct): Promise<Product> {
  return runWrite(context, async write => {
    const {rows, products} = write.repositories;
    const storedProduct = await rows.findById('products', product.id);
    for (const {field, errorCode} of UNIQUE_FIELDS) {
      const code = product[field];
      // A duplicate that arrived through sync must not block edits of the other fields.
      const isNewCode = code !== null && code !== storedProduct?.[field];
      const owner = isNewCode ? await products.findDuplicate(product.id, field, code) : null;
      if (owner) {
        throw new DomainError(errorCode, `${field} must be unique, got ${code}`, {field, name: owner.name});
      }
    }
    const [savedProduct] = await saveMasterRows(write, 'products', [product]);
    return savedProduct;
  });
}

/** The row stays, so the documents and stock moves that refer to it still resolve. */
export async function deleteProduct(context: ServiceContext, productId: string): Promise<void> {
  await runWrite(context, async write => {
    const product = await write.repositories.rows.getById('products', productId);
    await saveMasterRows(write, 'products', [{...product, deleted: true}]);
  });
}

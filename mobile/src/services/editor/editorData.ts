import {
  canChangePrices,
  getLocalDate,
  listDistinct,
  listSourceIds,
  type Customer,
  type DocumentContent,
  type EditingContext,
} from '@trajin/domain';
import type {ServiceContext} from '../serviceContext.ts';
import {getWorkspace} from '../workspace.ts';
import {indexByProductId, loadCatalogItems, type CatalogItem} from './catalogItems.ts';

/** The stored rows that a document in the editor refers to. */
export interface EditorData extends EditingContext {
  customer: Customer | null;
  products: ReadonlyMap<string, CatalogItem>;
}

export async function loadEditorData(context: ServiceContext, content: DocumentContent): Promise<EditorData> {
  const {rows, documents} = context.database.repositories;
  const workspace = await getWorkspace(context.database.repositories, context.userId);
  const {territory, timeZone} = workspace.company;
  const products = await rows.findByIds('products', listDistinct(content.lines.map(line => line.productId)));
  return {
    territory,
    hasFixedPrices: !canChangePrices(workspace),
    date: getLocalDate(context.clock.getCurrentTime(), timeZone),
    customer: await rows.findById('customers', content.customerId),
    sources: await documents.getByIds(listSourceIds(content)),
    products: indexByProductId(await loadCatalogItems(context, content, products)),
  };
}

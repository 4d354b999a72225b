import {DomainError, type PriceList} from '@trajin/domain';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export type PriceListName = Pick<PriceList, 'id' | 'name'>;

/** Creates the list or renames it. Throws DomainError `priceListNameInUse`. */
export function savePriceList(context: ServiceContext, {id, name}: PriceListName): Promise<void> {
  return runWrite(context, async write => {
    const priceLists = await write.repositories.rows.listAll('priceLists');
    if (priceLists.some(list => list.id !== id && !list.deleted && list.name.toLowerCase() === name.toLowerCase())) {
      throw new DomainError('priceListNameInUse', `name must be unique, got ${name}`, {field: 'name'});
    }
    const storedList = priceLists.find(list => list.id === id) ?? {id, deleted: false, externalId: null};
    await saveMasterRows(write, 'priceLists', [{...storedList, name}]);
  });
}

/** Its items and customers stay as they are: a deleted list prices nothing. */
export function deletePriceList(context: ServiceContext, priceListId: string): Promise<void> {
  return runWrite(context, async write => {
    const priceList = await write.repositories.rows.getById('priceLists', priceListId);
    await saveMasterRows(write, 'priceLists', [{...priceList, deleted: true}]);
  });
}

import {createId, type Warehouse} from '@trajin/domain';
import {runWrite} from '../runWrite.ts';
import {saveMasterRows} from '../saveMasterRows.ts';
import type {ServiceContext} from '../serviceContext.ts';

export interface VanEdit {
  /** Null creates a van. */
  van: Warehouse | null;
  name: string;
}

export async function saveVan(context: ServiceContext, {van, name}: VanEdit): Promise<void> {
  const row = van ?? {id: createId(), kind: 'van', externalId: null, deleted: false};
  await runWrite(context, write => saveMasterRows(write, 'warehouses', [{...row, name}]));
}

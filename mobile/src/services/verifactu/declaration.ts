import type {Declaration} from '@trajin/domain';
import type {ApiClient} from '../../api/client.ts';
import {fetchDeclaration} from '../../api/verifactuApi.ts';
import type {KeyValueStore} from '../../platform/types.ts';

const DECLARATION_KEY = 'declaration';

/** Fetches the declaration and caches it, so that it opens offline. */
export async function refreshDeclaration(api: ApiClient, store: KeyValueStore): Promise<Declaration> {
  const declaration = await fetchDeclaration(api);
  await store.setItem(DECLARATION_KEY, JSON.stringify(declaration));
  return declaration;
}

/** Returns the cached declaration, or fetches it if there is none. */
export async function getDeclaration(api: ApiClient, store: KeyValueStore): Promise<Declaration> {
  const cachedText = await store.getItem(DECLARATION_KEY);
  return cachedText === null ? refreshDeclaration(api, store) : JSON.parse(cachedText);
}

import type {UseQueryResult} from '@tanstack/react-query';
import type {Purchase} from '@trajin/domain';
import {useMemo} from 'react';
import {loadCatalogItems, type CatalogItem, type SaleScope} from '../../services/editor/catalogItems.ts';
import {listUsualItems, type UsualItem, type UsualItems} from '../../services/editor/listUsualItems.ts';
import {useLocalQuery, usePagedQuery, type PagedQuery} from '../core/index.ts';
import {useEditorState} from './useEditor.ts';

export interface CatalogFilter {
  searchText: string;
  family: string | null;
}

export interface CatalogEntry extends CatalogItem {
  lastPurchase?: Purchase;
  /** Set on the first entry of a section. */
  section?: 'usual' | 'other';
}

function useSaleScope(): SaleScope {
  return useEditorState(({content}) => ({type: content.type, customerId: content.customerId}));
}

export function useUsualItems(): UseQueryResult<UsualItems> {
  const scope = useSaleScope();
  return useLocalQuery(['usualItems', scope], (_repositories, context) => listUsualItems(context, scope));
}

/** Without a filter, the customer's usual products come first and the rest of the catalog follows. */
export function useCatalog(filter: CatalogFilter): PagedQuery<CatalogEntry> {
  const scope = useSaleScope();
  const usualQuery = useUsualItems();
  const query = usePagedQuery(['catalog', scope, filter], async ({products}, page, context) => {
    const items = await loadCatalogItems(context, scope, await products.searchProducts(filter, page));
    return items.map(item => ({...item, customerId: scope.customerId}));
  });
  // The query keeps its previous rows while it loads, and a line added from one would take another customer's prices.
  const hasStalePrices = query.rows.length > 0 && query.rows[0].customerId !== scope.customerId;
  const isFiltered = filter.searchText.trim() !== '' || filter.family !== null;
  const isPending = query.isPending || usualQuery.isPending || hasStalePrices;
  const usualItems = usualQuery.data?.items;
  const rows = useMemo(() => {
    const listEntries = isFiltered ? attachLastPurchases : listSections;
    return isPending ? [] : listEntries(query.rows, usualItems ?? []);
  }, [isFiltered, isPending, query.rows, usualItems]);
  return {...query, rows, isPending};
}

function attachLastPurchases(items: CatalogItem[], usualItems: UsualItem[]): CatalogEntry[] {
  const purchases = new Map(usualItems.map(item => [item.product.id, item.lastPurchase]));
  return items.map(item => ({...item, lastPurchase: purchases.get(item.product.id)}));
}

function listSections(items: CatalogItem[], usualItems: UsualItem[]): CatalogEntry[] {
  if (usualItems.length === 0) {
    return items;
  }
  const usualIds = new Set(usualItems.map(item => item.product.id));
  const otherItems = items.filter(item => !usualIds.has(item.product.id));
  return [...markSection('usual', usualItems), ...markSection('other', otherItems)];
}

function markSection(section: CatalogEntry['section'], items: CatalogItem[]): CatalogEntry[] {
  return items.map((item, index) => (index === 0 ? {...item, section} : item));
}

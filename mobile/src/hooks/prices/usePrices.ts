import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {PriceFilter, PriceListSummary} from '../../database/repositories/priceLists.ts';
import {
  changePrices,
  copyBasePrices,
  deletePrice,
  listProductPrices,
  savePrice,
  type BulkPriceChange,
  type EditedPrice,
  type ProductPrice,
} from '../../services/prices/priceListItems.ts';
import {deletePriceList, savePriceList, type PriceListName} from '../../services/prices/priceLists.ts';
import {useLocalQuery, usePagedQuery, useServiceMutation, type PagedQuery} from '../core/index.ts';

export function usePriceLists(): UseQueryResult<PriceListSummary[]> {
  return useLocalQuery(['priceLists'], ({priceLists}) => priceLists.listSummaries());
}

export function useProductPrices(filter: PriceFilter): PagedQuery<ProductPrice> {
  return usePagedQuery(['productPrices', filter], (repositories, page) =>
    listProductPrices(repositories, filter, page),
  );
}

export function usePriceCount(filter: PriceFilter): UseQueryResult<number> {
  return useLocalQuery(['priceCount', filter], ({priceLists}) => priceLists.countItems(filter));
}

export function useSavePriceList(): UseMutationResult<void, Error, PriceListName> {
  return useServiceMutation(savePriceList);
}

export function useDeletePriceList(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deletePriceList);
}

export function useSavePrice(): UseMutationResult<void, Error, EditedPrice> {
  return useServiceMutation(savePrice);
}

export function useDeletePrice(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deletePrice);
}

export function useCopyBasePrices(): UseMutationResult<void, Error, string> {
  return useServiceMutation(copyBasePrices);
}

export function useChangePrices(): UseMutationResult<number, Error, BulkPriceChange> {
  return useServiceMutation(changePrices);
}

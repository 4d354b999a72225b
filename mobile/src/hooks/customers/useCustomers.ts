import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import type {AddressMatch, Customer} from '@trajin/domain';
import type {CustomerFilter} from '../../database/repositories/customers.ts';
import {
  findCustomerOverview,
  listCustomerEntries,
  type CustomerListEntry,
  type CustomerOverview,
} from '../../services/customers/customerOverview.ts';
import {geocodeAddress} from '../../services/customers/geocodeAddress.ts';
import {
  createBlankCustomer,
  deleteCustomer,
  saveCustomer,
  type EditedCustomer,
} from '../../services/customers/saveCustomer.ts';
import {useLocalQuery, usePagedQuery, useServiceMutation, useWorkspace, type PagedQuery} from '../core/index.ts';

export function useCustomerList(filter: CustomerFilter): PagedQuery<CustomerListEntry> {
  const {today} = useWorkspace();
  return usePagedQuery(['customerList', filter, today], (repositories, page) =>
    listCustomerEntries(repositories, filter, page, today),
  );
}

export function useCustomerOverview(customerId: string): UseQueryResult<CustomerOverview | null> {
  const {today} = useWorkspace();
  return useLocalQuery(['customerOverview', customerId, today], repositories =>
    findCustomerOverview(repositories, customerId, today),
  );
}

/** Without a `customerId`, returns a blank customer with a proposed code. */
export function useEditedCustomer(customerId: string | undefined): UseQueryResult<EditedCustomer | null> {
  const {installation} = useWorkspace();
  return useLocalQuery<EditedCustomer | null>(['editedCustomer', customerId], repositories =>
    customerId ? repositories.rows.findById('customers', customerId) : createBlankCustomer(repositories, installation),
  );
}

export function useSaveCustomer(): UseMutationResult<Customer, Error, EditedCustomer> {
  return useServiceMutation(saveCustomer);
}

export function useDeleteCustomer(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteCustomer);
}

export function useGeocodeAddress(): UseMutationResult<AddressMatch, Error, string> {
  return useServiceMutation(geocodeAddress);
}

import type {Customer, Versioned} from '@trajin/domain';
import type {CustomerFilter} from '../../database/repositories/customers.ts';
import {usePagedQuery, type PagedQuery} from '../core/index.ts';

export function useCustomerSearch(filter: CustomerFilter): PagedQuery<Versioned<Customer>> {
  return usePagedQuery(['customerSearch', filter], ({customers}, page) => customers.searchCustomers(filter, page));
}

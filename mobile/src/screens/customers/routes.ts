import type {ScreenTable} from '../../navigation/types.ts';
import {CustomerDetailScreen} from './CustomerDetailScreen.tsx';
import {CustomerListScreen} from './CustomerListScreen.tsx';
import {CustomerFormScreen} from './form/CustomerFormScreen.tsx';

export type CustomersParams = {
  CustomerList: {selectedCustomerId?: string} | undefined;
  CustomerDetail: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
};

export const CUSTOMERS_SCREENS: ScreenTable<keyof CustomersParams> = {
  CustomerList: CustomerListScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerForm: CustomerFormScreen,
};

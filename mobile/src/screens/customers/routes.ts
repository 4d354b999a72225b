import type {ScreenTable} from '../../navigation/types.ts';

export type CustomersParams = {
  CustomerList: undefined;
  CustomerDetail: {customerId: string};
  CustomerForm: {customerId?: string} | undefined;
};

export const CUSTOMERS_SCREENS: ScreenTable<keyof CustomersParams> = {};

import type {ScreenTable} from '../../navigation/types.ts';

export type PaymentsParams = {
  PaymentList: undefined;
  PaymentDetail: {paymentId: string};
  PaymentEntry: {customerId: string | null; invoiceId?: string};
  CustomerLedger: {customerId: string};
};

export const PAYMENTS_SCREENS: ScreenTable<keyof PaymentsParams> = {};

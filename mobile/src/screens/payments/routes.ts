import type {ScreenTable} from '../../navigation/types.ts';
import {CustomerLedgerScreen} from './CustomerLedgerScreen.tsx';
import {PaymentEntryScreen} from './entry/PaymentEntryScreen.tsx';
import {PaymentDetailScreen} from './PaymentDetailScreen.tsx';
import {PaymentListScreen} from './PaymentListScreen.tsx';

export type PaymentsParams = {
  PaymentList: undefined;
  PaymentDetail: {paymentId: string};
  /** With an `invoiceId`, it starts from that invoice's open amount and goes back once the payment is recorded. */
  PaymentEntry: {customerId: string | null; invoiceId?: string};
  CustomerLedger: {customerId: string};
};

export const PAYMENTS_SCREENS: ScreenTable<keyof PaymentsParams> = {
  PaymentList: PaymentListScreen,
  PaymentDetail: PaymentDetailScreen,
  PaymentEntry: PaymentEntryScreen,
  CustomerLedger: CustomerLedgerScreen,
};

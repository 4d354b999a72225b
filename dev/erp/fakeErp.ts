import type {ErpSettings} from '@trajin/domain';
import type {FakeServer} from './fakeServer.ts';

export const FAKE_API_KEY = 'fake-erp-key-7f3a';

/** When the seeded records last changed. */
export const SEED_TIME = new Date('2020-01-01T00:00:00.000Z');

/** What a fake ERP holds when it starts. Each record's ID is its position, from 1. */
export interface ErpSeed {
  customers: {
    code: string;
    name: string;
    taxId: string;
    street: string;
    postalCode: string;
    city: string;
    paymentDays?: 30;
    hasPriceList?: boolean;
    appliesSurcharge?: boolean;
  }[];
  /** `listPrice` is the product's price in the ERP's one price list. */
  products: {sku: string; name: string; price: number; vatRate: number; stock: number; listPrice?: number}[];
  /** Each has one line at 21% VAT. */
  invoices: {number: string; customerId: number; date: string; netTotal: number; paidTotal: number}[];
}

export interface FakeErp {
  server: FakeServer;
  settings: ErpSettings;
  apiKey: string;
  /** Returns the number of each order, note and invoice in the ERP, once per record. */
  listDocumentNumbers(): string[];
  /** Returns the money received from a customer, less what was paid back. */
  sumPayments(customerExternalId: string): number;
}

export const TEST_SEED: ErpSeed = {
  customers: [
    {
      code: 'C001',
      name: 'Bar La Plaza',
      taxId: '12345678Z',
      street: 'Plaza Mayor 3',
      postalCode: '28012',
      city: 'Madrid',
      paymentDays: 30,
      hasPriceList: true,
    },
    {
      code: 'C002',
      name: 'Ultramarinos Soto',
      taxId: '87654321X',
      street: 'Calle Real 8',
      postalCode: '28901',
      city: 'Getafe',
      appliesSurcharge: true,
    },
  ],
  products: [
    {sku: 'P1', name: 'Cerveza', price: 10, vatRate: 21, stock: 100, listPrice: 9},
    {sku: 'P2', name: 'Café molido', price: 4.5, vatRate: 10, stock: 50},
  ],
  invoices: [{number: 'F-2026-0001', customerId: 1, date: '2026-12-01', netTotal: 100, paidTotal: 21}],
};

export function roundCents(amount: number): number {
  return (Math.sign(amount) * Math.round(Number((Math.abs(amount) * 100).toFixed(6)))) / 100 || 0;
}

export function sumCents(amounts: number[]): number {
  return roundCents(amounts.reduce((sum, amount) => sum + amount, 0));
}

export function formatSqlTime(instant: Date): string {
  return instant.toISOString().slice(0, 19).replace('T', ' ');
}

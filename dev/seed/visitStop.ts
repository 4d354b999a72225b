import {
  addDays,
  createEmptyContent,
  createProductLine,
  repriceLines,
  sumAmounts,
  type DocumentContent,
  type DocumentType,
  type PaymentMethod,
  type SalesDocument,
} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {attachPrices, indexByProductId} from '../../mobile/src/services/editor/catalogItems.ts';
import {recordPayment} from '../../mobile/src/services/payments/recordPayment.ts';
import {logVisit} from '../../mobile/src/services/routes/logVisit.ts';
import {convertDocument} from '../testing/deviceActions.ts';
import {collectInvoice} from '../testing/paymentActions.ts';
import {buildPaymentInput} from '../testing/paymentBuilders.ts';
import type {TestDevice} from '../testing/testDevice.ts';
import type {DemoCustomer} from './customers.ts';
import type {DemoProduct} from './products.ts';
import {getRandomFraction} from './random.ts';

const USUAL_PRODUCT_COUNT = 7;
const LATE_PAYMENT_DAYS = 4;
const VISITS_WITHOUT_SALE = [
  {outcome: 'noOrder', note: null},
  {outcome: 'noOrder', note: null},
  {outcome: 'noOrder', note: 'Tiene género para toda la semana.'},
  {outcome: 'noOrder', note: 'No estaba el encargado. Llamar por la tarde.'},
  {outcome: 'noOrder', note: 'Quiere probar el verdejo: llevar una muestra.'},
  {outcome: 'closed', note: null},
  {outcome: 'closed', note: 'Cerrado por descanso del personal.'},
] as const;

export interface DemoStop {
  device: TestDevice;
  customer: DemoCustomer;
  products: readonly DemoProduct[];
  date: string;
  nextVisitDate: string;
  hasSale: boolean;
}

/** Does what a seller does at one stop: delivers, collects what is due, and then sells or logs the visit. */
export async function visitStop(stop: DemoStop): Promise<void> {
  const {device, customer, date} = stop;
  await deliverOrders(stop);
  await collectDueInvoices(stop);
  if (!stop.hasSale) {
    const visitIndex = Math.floor(getRandomFraction('visit', customer.code, date) * VISITS_WITHOUT_SALE.length);
    await logVisit(device.context, {customerId: customer.id, ...VISITS_WITHOUT_SALE[visitIndex]});
  } else if (customer.profile === 'preSale') {
    await confirmUsualSale(stop, 'order', {deliveryDate: stop.nextVisitDate});
  } else if (customer.profile === 'monthly') {
    await confirmUsualSale(stop, 'deliveryNote');
  } else {
    const invoice = await confirmUsualSale(stop, 'invoice');
    if (customer.paymentDays === 0) {
      await collectInvoice(device, invoice, {
        method: getRandomFraction('method', customer.code) < 0.6 ? 'cash' : 'card',
      });
    }
  }
}

async function deliverOrders({device, customer}: DemoStop): Promise<void> {
  const openDocuments = await device.repositories.customerAccounts.listOpenDocuments([customer.id]);
  for (const order of openDocuments.filter(({type}) => type === 'order')) {
    await convertDocument(device, await convertDocument(device, order, 'deliveryNote'), 'invoice');
  }
}

async function collectDueInvoices({device, customer, date, nextVisitDate}: DemoStop): Promise<void> {
  const isLatePayer = customer.profile === 'latePayer';
  const lastDueDate = isLatePayer ? addDays(date, -LATE_PAYMENT_DAYS) : nextVisitDate;
  const method: PaymentMethod = isLatePayer ? 'cheque' : 'transfer';
  const openDocuments = await device.repositories.customerAccounts.listOpenDocuments([customer.id]);
  const invoices = openDocuments.filter(({dueDate}) => dueDate !== null && dueDate <= lastDueDate);
  if (invoices.length > 0) {
    const amount = sumAmounts(invoices.map(invoice => invoice.openTotal));
    const invoiceIds = invoices.map(invoice => invoice.id);
    await recordPayment(device.context, buildPaymentInput({customerId: customer.id, invoiceIds, amount, method}));
  }
}

/** Returns the quantity by product ID of some of the products that the customer usually buys. */
function selectQuantities({customer, products, date}: DemoStop): Map<string, string> {
  const getRank = ({sku}: DemoProduct): number => getRandomFraction('rank', customer.code, sku);
  const selectedProducts = products
    .toSorted((left, right) => getRank(left) - getRank(right))
    .slice(0, USUAL_PRODUCT_COUNT)
    .filter(({sku}, index) => index < 2 || getRandomFraction('line', customer.code, sku, date) < 0.6);
  return new Map(
    selectedProducts.map(({id, sku, usualQty}) => [
      id,
      String(getRandomFraction('qty', customer.code, sku, date) < 0.3 ? usualQty * 2 : usualQty),
    ]),
  );
}

async function confirmUsualSale(
  stop: DemoStop,
  type: DocumentType,
  details: Partial<DocumentContent> = {},
): Promise<SalesDocument> {
  const {repositories, context} = stop.device;
  const quantities = selectQuantities(stop);
  const customer = await repositories.rows.getById('customers', stop.customer.id);
  const products = await repositories.rows.findByIds('products', [...quantities.keys()]);
  const pricedProducts = await attachPrices(repositories, customer, products);
  const pricing = {customer, date: stop.date, territory: 'mainland'} as const;
  const lines = repriceLines(
    pricedProducts.map(({product, priceListItems}) =>
      createProductLine(product, quantities.get(product.id)!, {...pricing, priceListItems}),
    ),
    {...pricing, products: indexByProductId(pricedProducts)},
  );
  return confirmDocument(context, {...createEmptyContent(type, customer.id), ...details, lines});
}

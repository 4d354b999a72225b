import {createId, DomainError, getReversalFields} from '@trajin/domain';
import {buildInvoicePayment, TEST_TIME} from '../../../../dev/testing/builders.ts';
import {decodeReceipt} from '../../../../dev/testing/decodeReceipt.ts';
import {addCustomer, addProduct, confirmSale, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {createMemoryKeyValueStore} from '../../../../dev/testing/testDevice.ts';
import {loadPrintout} from '../printouts/loadPrintout.ts';
import {updatePrinterSettings} from './printerSettings.ts';
import {printReceipt} from './printReceipt.ts';

let company, device, customer, product, invoice, keyValueStore;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  device.currentTime = TEST_TIME;
  customer = await addCustomer(device);
  product = await addProduct(device);
  invoice = await confirmSale(device, {customer, product});
  keyValueStore = createMemoryKeyValueStore();
  await updatePrinterSettings(keyValueStore, {printer: {id: 'printer-1', name: 'MTP-II'}});
});

async function printText(target, printingDevice = device) {
  let printedBytes;
  const printer = {printBytes: async (_printerId, bytes) => (printedBytes = bytes)};
  await printReceipt(printingDevice.context, {printer, keyValueStore}, target, 'es');
  return decodeReceipt(printedBytes).text;
}

function printDocumentText({id}, printingDevice) {
  return printText({kind: 'document', id}, printingDevice);
}

async function printPaymentText(changes) {
  const payment = {...buildInvoicePayment(invoice), ...changes};
  await device.repositories.rows.upsertRows('payments', [payment]);
  return printText({kind: 'payment', id: payment.id});
}

describe('duplicates', () => {
  test('prints an invoice first as the original', async () => {
    expect(await printDocumentText(invoice)).not.toContain('DUPLICADO');
  });

  test('marks a reprinted invoice, also after a restart', async () => {
    await printDocumentText(invoice);
    await device.restartApp();

    expect(await printDocumentText(invoice)).toContain('DUPLICADO');
  });

  test('marks an invoice that another device issued', async () => {
    await device.syncNow();

    expect(await printDocumentText(invoice, await company.addDevice())).toContain('DUPLICADO');
  });

  test('prints the original after a failed attempt', async () => {
    const printer = {printBytes: () => Promise.reject(new DomainError('printerUnreachable', 'timed out'))};
    await expect(
      printReceipt(device.context, {printer, keyValueStore}, {kind: 'document', id: invoice.id}, 'es'),
    ).rejects.toThrow('timed out');

    expect(await printDocumentText(invoice)).not.toContain('DUPLICADO');
  });

  test('never marks a delivery note', async () => {
    const deliveryNote = await confirmSale(device, {type: 'deliveryNote', customer, product});
    await printDocumentText(deliveryNote);

    expect(await printDocumentText(deliveryNote)).not.toContain('DUPLICADO');
  });

  test('never marks the file of a printed invoice', async () => {
    await printDocumentText(invoice);

    const {marks} = await loadPrintout(
      device.context,
      {kind: 'document', id: invoice.id},
      {language: 'es', medium: 'file'},
    );

    expect(marks).not.toContain('DUPLICADO');
  });
});

test('prints no tax QR on a delivery note', async () => {
  expect(await printDocumentText(await confirmSale(device, {type: 'deliveryNote', customer, product}))).not.toContain(
    'QR tributario',
  );
});

test('prints what is paid and outstanding on an invoice', async () => {
  await payInvoice(device, invoice, '10.00');

  expect(await printDocumentText(invoice)).toContain('Total 12,10 € Pagado 10,00 € Pendiente 2,10 €');
});

describe('payment receipts', () => {
  test('lists the invoices and what is left as credit', async () => {
    expect(await printPaymentText({amount: '20.00'})).toMatch(
      /A1-2027-000001 12,10 € -+ Queda a su favor 7,90 € Total 20,00 €/,
    );
  });

  test('shows the change that was handed back', async () => {
    expect(await printPaymentText({changeAmount: '7.90'})).toContain('Entregado 20,00 € Cambio 7,90 € Total 12,10 €');
  });

  test('totals the credit that was applied', async () => {
    expect(await printPaymentText({kind: 'creditApplication', amount: '0.00', method: null})).toContain(
      'Total 12,10 €',
    );
  });

  test('marks a payment that was reversed', async () => {
    const payment = await payInvoice(device, invoice);
    await device.repositories.rows.upsertRows('payments', [{...payment, ...getReversalFields(payment)}]);

    expect(await printText({kind: 'payment', id: payment.id})).toContain('ANULADO');
  });
});

test('prints a statement from its opening to its closing balance', async () => {
  await payInvoice(device, invoice, '10.00');

  const text = await printText({
    kind: 'statement',
    id: customer.id,
    period: {startDate: '2027-01-01', endDate: '2027-01-31'},
  });

  expect(text).toMatch(/Saldo anterior 0,00 € Factura A1-2027-000001.*Cobro.*-10,00 €.*Saldo pendiente 2,10 €/);
});

test('prints the van count, the takings and the cash difference of a settlement', async () => {
  const settlement = {
    id: createId(),
    userId: device.context.userId,
    at: TEST_TIME.toISOString(),
    date: '2027-01-08',
    paymentIds: [],
    takings: {cash: '20.00', card: '5.00', transfer: '0.00', cheque: '0.00'},
    countedCash: '19.00',
    cashDifference: '-1.00',
    salesTotal: '25.00',
    stockCounts: [{productId: product.id, description: 'Café', unit: 'ud', expectedQty: '14', countedQty: '13'}],
    isVanUnloaded: false,
    note: null,
  };
  await device.repositories.rows.upsertRows('settlements', [settlement]);

  expect(await printText({kind: 'settlement', id: settlement.id})).toMatch(
    /Café Contado 13 de 14 -1 ud.*Total cobrado 25,00 € Efectivo contado 19,00 € Descuadre de caja -1,00 €/,
  );
});

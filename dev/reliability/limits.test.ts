import {LIMITS} from '@trajin/domain';
import {confirmDocument} from '../../mobile/src/services/documents/confirmDocument.ts';
import {confirmReturn} from '../../mobile/src/services/documents/confirmReturn.ts';
import {recordStockEntry} from '../../mobile/src/services/stock/stockOperations.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {buildContent, buildLine} from '../testing/builders.ts';
import {addCustomer, confirmSale, payInvoice, setConfig} from '../testing/deviceActions.ts';
import {TestDevice} from '../testing/testDevice.ts';
import {startTestServer} from '../testing/testServer.ts';
import {createSalesSetup} from './salesSetup.ts';

let server, setup, device;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  setup = await createSalesSetup(server);
  device = setup.device;
});

/** Repeats `unit` to exactly `length` UTF-16 code units, without splitting it. */
const fillText = (unit, length) => unit.repeat(Math.floor(length / unit.length)).padEnd(length, 'x');

function confirmInvoice(lineFields, lineCount = 1, contentFields = {}) {
  const {customer, product} = setup.sale;
  const lines = Array.from({length: lineCount}, () => buildLine({productId: product.id, ...lineFields}));
  return confirmDocument(device.context, buildContent('invoice', {customerId: customer.id, lines, ...contentFields}));
}

async function confirmInvoiceWithLongestTexts(unit, lineCount) {
  const [name, code, address] = [LIMITS.nameLength, LIMITS.codeLength, LIMITS.addressLength].map(length =>
    fillText(unit, length),
  );
  const customer = await addCustomer(device, {code, name, tradeName: name, address, deliveryAddress: address});
  return confirmInvoice(
    {description: fillText(unit, LIMITS.descriptionLength), sku: code, unit: code, lotNumber: code},
    lineCount,
    {
      customerId: customer.id,
      notes: fillText(unit, LIMITS.noteLength),
      signature: {signerName: name, path: fillText('M1 1', LIMITS.signatureLength), width: 600, height: 200},
    },
  );
}

/** The invoice must reach a second device unchanged, with AEAT's acceptance. */
async function expectAcceptedEverywhere(invoice) {
  await device.syncNow();
  await submitCompanyRecords(server.context, setup.companyId);
  const {repositories} = await setup.signIn(new TestDevice({serverUrl: server.url}));

  expect((await repositories.documents.getById(invoice.id)).document).toEqual(invoice);
  expect(await repositories.records.listByInvoice(invoice.id)).toMatchObject([{submitStatus: 'accepted'}]);
}

describe('the server and AEAT accept', () => {
  test.each([
    ['take three bytes', '€'],
    ['JSON escapes', '"'],
  ])('1,000 lines with the longest texts, in characters that %s', async (_description, unit) => {
    await expectAcceptedEverywhere(await confirmInvoiceWithLongestTexts(unit, 1000));
  });

  test.each(['&<>]]>', '"\\\'', '$1 :name %_;--', '😀', 'n\u0303\u202e\u200b\u2028', ' a\u00a0', '\\u0000'])(
    'texts made of %j',
    async unit => {
      await expectAcceptedEverywhere(await confirmInvoiceWithLongestTexts(unit, 1));
    },
  );

  test.each([
    ['the largest total', {unitPrice: '82644628.09'}],
    ['the largest quantity', {qty: '9999999.999', unitPrice: '0.0001'}],
    ['a total of zero', {qty: '0.001', unitPrice: '0.0001'}],
  ])('%s, and its rectification', async (_description, lineFields) => {
    const invoice = await confirmInvoice(lineFields);
    const request = {reason: 'returnedGoods', returnCondition: 'saleable', notes: null, refundMethod: 'card'};
    const rectification = await confirmReturn(device.context, {...request, documentId: invoice.id});

    await expectAcceptedEverywhere(invoice);
    await expectAcceptedEverywhere(rectification);
  });
});

describe('the server stores', () => {
  test('credit that adds up past the largest amount', async () => {
    const invoice = await confirmSale(device, setup.sale);
    await payInvoice(device, invoice, LIMITS.maxAmount);
    await payInvoice(device, invoice, LIMITS.maxAmount);

    await device.syncNow();

    expect(await setup.listServerRows('customerCredits')).toMatchObject([{amount: '199999987.88'}]);
  });

  test('a stock entry of 5,000 lines with the largest quantity', async () => {
    const {salesWarehouseId} = await device.getWorkspace();
    const lines = Array(5000).fill({productId: setup.sale.product.id, qty: '9999999.999'});
    await recordStockEntry(device.context, {kind: 'load', warehouseId: salesWarehouseId, lines});

    await device.syncNow();

    expect((await setup.listServerRows('stockLevels')).map(level => level.qty).sort()).toEqual([
      '-49999999995',
      '49999999995',
    ]);
  });

  test('a queue that is larger than one request', async () => {
    for (let logoCount = 0; logoCount < 25; logoCount++) {
      await setConfig(device, {invoiceLogo: 'data:image/png;base64,'.padEnd(LIMITS.logoLength, 'A')});
    }

    await device.syncNow();

    expect(device.syncStatus).toMatchObject({pendingCount: 0, failedCount: 0, conflictCount: 0});
  });
});

test.each([
  ['1,001 lines', 'tooManyLines', () => confirmInvoice({}, 1001)],
  ['a total of 100,000,000.00', 'totalTooLarge', () => confirmInvoice({unitPrice: '82644628.1'})],
  ['a description of 251 characters', 'invalidInput', () => confirmInvoice({description: 'x'.repeat(251)})],
  ['a NUL character', 'invalidInput', () => confirmInvoice({description: 'a\u0000'})],
  ['half of a surrogate pair', 'invalidInput', () => confirmInvoice({description: 'a\ud83d'})],
])('the app refuses %s and uses no number', async (_description, code, confirm) => {
  await expect(confirm()).rejects.toMatchObject({code});

  expect((await confirmSale(device, setup.sale)).sequence).toBe(1);
});

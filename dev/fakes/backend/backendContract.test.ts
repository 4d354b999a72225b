import {convertDocuments, createRectification} from '@trajin/domain';
import {postSyncItems} from '../../../mobile/src/api/syncApi.ts';
import {cancelInvoice} from '../../../mobile/src/services/verifactu/cancelInvoice.ts';
import {confirmDocument} from '../../../mobile/src/services/documents/confirmDocument.ts';
import {
  addCustomer,
  addProduct,
  addVanStock,
  confirmSale,
  getVanStock,
  payInvoice,
  saveRow,
} from '../../testing/deviceActions.ts';
import {createFakeCompany} from '../../testing/fakeCompany.ts';
import {signInDevice} from '../../testing/signInDevice.ts';
import {startTestServer} from '../../testing/testServer.ts';
import {findRows} from '../../../server/src/database/syncedRows.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

async function connectToFakeBackend() {
  const {device, addDevice, store} = await createFakeCompany();
  return {device, addDevice, listRows: async table => store.listRows(table)};
}

async function connectToServer() {
  const {account, companyId} = await server.createCompany();
  const addDevice = () => signInDevice(server, account.id);
  return {
    device: await addDevice(),
    addDevice,
    listRows: table => findRows({database: server.context.database, companyId}, table),
  };
}

async function pushEditedQueue(device, editItem) {
  const {epoch} = await device.repositories.localState.getValue('registration');
  const items = await device.repositories.syncItems.listNextBatch(null, Infinity);
  items.forEach(editItem);
  return (await postSyncItems(device.context.api, {epoch, items})).results;
}

async function syncInTurn(...devices) {
  for (const device of [...devices, ...devices]) {
    await device.syncNow();
  }
}

describe.each([
  ['fake backend', connectToFakeBackend],
  ['server', connectToServer],
])('%s', (_name, connect) => {
  async function setUpCatalog() {
    const backend = await connect();
    const customer = await addCustomer(backend.device);
    const product = await addProduct(backend.device, {basePrice: '10', vatRate: '21'});
    await backend.device.syncNow();
    return {...backend, customer, product};
  }

  test('R1: stores one invoice, one stock effect and one record when two syncs start together', async () => {
    const {device, customer, product, listRows} = await setUpCatalog();
    await confirmSale(device, {customer, product, qty: '3'});

    await Promise.all([device.syncNow(), device.syncNow()]);

    expect(await listRows('documents')).toHaveLength(1);
    expect(await listRows('stockLevels')).toMatchObject([{qty: '-3'}]);
    expect(await listRows('invoiceRecords')).toHaveLength(1);
  });

  test('R1: stores one invoice, one stock effect and one record when the push response is lost', async () => {
    const {device, customer, product, listRows} = await setUpCatalog();
    await confirmSale(device, {customer, product, qty: '3'});
    device.lostResponsePath = '/sync/push';

    await expect(device.syncNow()).rejects.toMatchObject({code: 'offline'});
    await device.syncNow();

    expect(await listRows('documents')).toHaveLength(1);
    expect(await listRows('stockLevels')).toMatchObject([{qty: '-3'}]);
    expect(await listRows('invoiceRecords')).toHaveLength(1);
  });

  test('R2: keeps sales that make the stock negative, and a later payment, with an alert', async () => {
    const {device, addDevice, customer, product, listRows} = await setUpCatalog();
    const earlierInvoice = await confirmSale(device, {
      customer: await addCustomer(device),
      product: await addProduct(device, {tracksStock: false}),
    });
    await addVanStock(device, product, '2');
    await device.syncNow();
    const otherDevice = await addDevice();
    await addVanStock(otherDevice, product, '-2');
    await otherDevice.syncNow();

    await confirmSale(device, {customer, product});
    await confirmSale(device, {customer, product});
    await payInvoice(device, earlierInvoice);
    await device.syncNow();

    expect(await listRows('documents')).toHaveLength(3);
    expect(await listRows('payments')).toHaveLength(1);
    expect(await getVanStock(device, product)).toBe('-2');
    expect(await listRows('alerts')).toMatchObject([{kind: 'negativeStock'}]);
  });

  test('R4: continues the series after a restart although the server has stored fewer invoices', async () => {
    const {device, customer, product} = await setUpCatalog();
    for (let invoiceCount = 0; invoiceCount < 10; invoiceCount++) {
      await confirmSale(device, {customer, product});
    }
    await device.syncNow();
    await confirmSale(device, {customer, product});
    await confirmSale(device, {customer, product});
    await device.restartApp();

    const invoice = await confirmSale(device, {customer, product});

    expect(invoice.number).toMatch(/-000013$/);
  });

  test('R5: gives two tablets and a reinstall three sub-series', async () => {
    const {device, addDevice} = await connect();

    const workspaces = await Promise.all(
      [device, await addDevice(), await addDevice()].map(each => each.getWorkspace()),
    );

    expect(new Set(workspaces.map(({installation}) => installation.subSeries)).size).toBe(3);
  });

  test('delivers a document to another device unchanged', async () => {
    const {device, addDevice, customer, product} = await setUpCatalog();
    const invoice = await confirmSale(device, {customer, product, qty: '2.5'});
    await device.syncNow();

    const otherDevice = await addDevice();

    expect((await otherDevice.repositories.documents.getById(invoice.id)).document).toEqual(invoice);
  });

  test('keeps both payments of one invoice and turns the excess into credit', async () => {
    const {device, addDevice, customer, product} = await setUpCatalog();
    const invoice = await confirmSale(device, {customer, product});
    await device.syncNow();
    const otherDevice = await addDevice();

    await payInvoice(device, invoice);
    await payInvoice(otherDevice, invoice);
    await syncInTurn(device, otherDevice);

    for (const {repositories} of [device, otherDevice]) {
      expect(await repositories.balances.getBalance(customer.id)).toMatchObject({
        openInvoiceTotal: '0.00',
        creditAmount: '12.10',
      });
    }
  });

  test('turns the rectification of a paid invoice into credit', async () => {
    const {device, customer, product, listRows} = await setUpCatalog();
    const invoice = await confirmSale(device, {customer, product});
    await payInvoice(device, invoice);
    const original = await device.repositories.documents.getById(invoice.id);

    await confirmDocument(
      device.context,
      createRectification(original, {reason: 'returnedGoods', returnCondition: 'saleable'}),
    );
    await device.syncNow();

    expect(await listRows('customerCredits')).toMatchObject([{amount: '12.10'}]);
  });

  test('keeps both conversions of one order, with an alert', async () => {
    const {device, addDevice, customer, product, listRows} = await setUpCatalog();
    const order = await confirmSale(device, {type: 'order', customer, product});
    await device.syncNow();
    const otherDevice = await addDevice();

    for (const {context, repositories} of [device, otherDevice]) {
      await confirmDocument(
        context,
        convertDocuments([await repositories.documents.getById(order.id)], 'deliveryNote'),
      );
    }
    await syncInTurn(device, otherDevice);

    expect(await listRows('documents')).toHaveLength(3);
    expect(await listRows('alerts')).toMatchObject([{kind: 'duplicateConversion', subjectId: order.id}]);
  });

  test('opens a delivery note again when its invoice is cancelled', async () => {
    const {device, customer, product, listRows} = await setUpCatalog();
    const deliveryNote = await confirmSale(device, {type: 'deliveryNote', customer, product});
    const source = await device.repositories.documents.getById(deliveryNote.id);
    const invoice = await confirmDocument(device.context, convertDocuments([source], 'invoice'));
    await device.syncNow();

    await cancelInvoice(device.context, {invoiceId: invoice.id, note: 'Duplicada'});
    await device.syncNow();

    expect((await listRows('documentStates')).filter(state => state.isOpen)).toMatchObject([{id: deliveryNote.id}]);
  });

  test('restores a deleted customer that a sale refers to', async () => {
    const {device, addDevice, customer, product, listRows} = await setUpCatalog();
    const otherDevice = await addDevice();
    await saveRow(otherDevice, 'customers', {...customer, deleted: true});

    await confirmSale(device, {customer, product});
    await syncInTurn(otherDevice, device);

    expect(await listRows('customers')).toMatchObject([{deleted: false}]);
  });

  test('accepts consecutive edits of one installation from one base version', async () => {
    const {device, customer, listRows} = await setUpCatalog();
    await saveRow(device, 'customers', {...customer, name: 'Bar Uno'});
    await saveRow(device, 'customers', {...customer, name: 'Bar Dos'});

    await device.syncNow();

    expect(await listRows('customers')).toMatchObject([{name: 'Bar Dos'}]);
  });

  test('answers conflict, with its row, to an edit of a row that another installation changed', async () => {
    const {device, addDevice, customer} = await setUpCatalog();
    const otherDevice = await addDevice();
    await saveRow(otherDevice, 'customers', {...customer, name: 'Bar Uno'});
    await otherDevice.syncNow();
    await saveRow(device, 'customers', {...customer, name: 'Bar Dos'});

    const results = await pushEditedQueue(device, () => {});

    expect(results).toMatchObject([{status: 'conflict', serverRows: [{name: 'Bar Uno'}]}]);
  });

  test('refuses a known item ID with other content', async () => {
    const {device} = await setUpCatalog();
    await addCustomer(device);
    await pushEditedQueue(device, () => {});

    const results = await pushEditedQueue(device, item => (item.payload.edits[0].row.name = 'Otro'));

    expect(results).toMatchObject([{status: 'failed', errorCode: 'duplicateId'}]);
  });

  test('names the invalid field of a payload', async () => {
    const {device} = await setUpCatalog();
    await addCustomer(device);

    const results = await pushEditedQueue(device, item => (item.payload.edits[0].row.paymentDays = -1));

    expect(results).toMatchObject([
      {status: 'failed', error: 'edits.0.row.paymentDays is invalid (belowMinimum), got -1'},
    ]);
  });

  test.each([
    ['arithmeticMismatch', payload => (payload.document.grossTotal = '1.00')],
    ['hashMismatch', payload => (payload.record.hash = 'A'.repeat(64))],
    ['hashMismatch', payload => (payload.record = null)],
    ['ownershipMismatch', payload => (payload.document.series = 'A99')],
  ])('quarantines an invoice with %s', async (errorCode, editPayload) => {
    const {device, customer, product, listRows} = await setUpCatalog();
    await confirmSale(device, {customer, product});

    await pushEditedQueue(device, item => editPayload(item.payload));

    expect(await listRows('documents')).toEqual([]);
    expect(await listRows('alerts')).toMatchObject([{kind: 'quarantinedItem', details: {errorCode}}]);
  });
});

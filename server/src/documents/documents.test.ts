import {
  addCustomer,
  addProduct,
  buildSaleContent,
  confirmSale,
  payInvoice,
} from '../../../dev/testing/deviceActions.ts';
import {signInDevice} from '../../../dev/testing/signInDevice.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {searchArchive} from '../../../mobile/src/api/documentsApi.ts';
import {confirmDocument} from '../../../mobile/src/services/documents/confirmDocument.ts';
import {confirmReturn} from '../../../mobile/src/services/documents/confirmReturn.ts';
import {getDocumentDetail} from '../../../mobile/src/services/documents/getDocumentDetail.ts';

const INVOICE = 'A2-2026-000001';
const ORDER = 'A2P-2026-000001';

let server, admin, device, cafe, invoice;

function openDevice() {
  return signInDevice(server, admin.account.id);
}

beforeAll(async () => {
  server = await startTestServer();
  admin = await server.createCompany();
  device = await openDevice();
  cafe = await addCustomer(device, {name: 'ÁNGELA PEÑA', tradeName: 'Cafetería Muñoz'});
  const product = await addProduct(device);

  device.currentTime = new Date('2026-03-02T10:00:00Z');
  const content = await buildSaleContent(device, {customer: cafe, product});
  invoice = await confirmDocument(device.context, {...content, lines: [{...content.lines[0], lotNumber: 'L-7731'}]});
  await payInvoice(device, invoice);
  device.currentTime = new Date('2026-04-02T10:00:00Z');
  await confirmSale(device, {type: 'order', customer: await addCustomer(device), product});
  device.currentTime = null;
  await confirmSale(device, {type: 'deliveryNote', customer: cafe, product});
  await device.syncNow();
});
afterAll(() => server.stop());

describe('GET /documents', () => {
  async function searchNumbers(filter, offset = 0) {
    return (await searchArchive(device.context.api, filter, offset)).map(summary => summary.number);
  }

  test.each([
    [{}, [ORDER, INVOICE]],
    [{searchText: 'a2p-2026-000001'}, [ORDER]],
    [{searchText: 'munoz cafet'}, [INVOICE]],
    [{searchText: 'ángela'}, [INVOICE]],
    [{searchText: 'L-7731'}, [INVOICE]],
    [{searchText: "') | !:* --"}, [ORDER, INVOICE]],
    [{type: 'invoice'}, [INVOICE]],
    [{status: 'open'}, [ORDER]],
    [{status: 'cancelled'}, []],
    [{startDate: '2026-03-01', endDate: '2026-03-31'}, [INVOICE]],
  ])('finds the old documents that match %j', async (filter, expectedNumbers) => {
    expect(await searchNumbers(filter)).toEqual(expectedNumbers);
  });

  test('filters by customer', async () => {
    expect(await searchNumbers({customerId: cafe.id})).toEqual([INVOICE]);
  });

  test('skips `offset` documents', async () => {
    expect(await searchNumbers({}, 1)).toEqual([INVOICE]);
  });

  test('names the field of an invalid query', async () => {
    expect(await admin.sendRequest('get', '/documents?offset=-1')).toMatchObject({
      status: 400,
      body: {details: {field: 'offset'}},
    });
  });
});

describe('an invoice older than the history of a new device', () => {
  test('cannot be opened offline at first', async () => {
    const newDevice = await openDevice();
    newDevice.setConnected(false);

    await expect(getDocumentDetail(newDevice.context, invoice.id)).rejects.toMatchObject({code: 'offline'});
  });

  test('opens offline, with its state and record, once it has been opened online', async () => {
    const newDevice = await openDevice();
    await getDocumentDetail(newDevice.context, invoice.id);
    newDevice.setConnected(false);

    expect(await getDocumentDetail(newDevice.context, invoice.id)).toMatchObject({
      document: invoice,
      state: {paidTotal: '12.10'},
      records: [{invoiceNumber: INVOICE}],
    });
  });

  test('can be rectified', async () => {
    const newDevice = await openDevice();
    await getDocumentDetail(newDevice.context, invoice.id);

    await confirmReturn(newDevice.context, {
      documentId: invoice.id,
      reason: 'returnedGoods',
      returnCondition: null,
      refundMethod: 'cash',
      notes: null,
    });
    await newDevice.syncNow();
    await device.syncNow();

    expect((await device.repositories.balances.getBalance(cafe.id)).creditAmount).toBe('12.10');
  });
});

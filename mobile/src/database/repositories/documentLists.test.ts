import {createInitialState} from '@trajin/domain';
import {buildInvoice} from '../../../../dev/testing/builders.ts';
import {
  addCustomer,
  addProduct,
  buildSaleContent,
  confirmSale,
  payInvoice,
  saveRow,
} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from '../../services/documents/confirmDocument.ts';

const ORDER = 'A1P-2027-000001';
const DELIVERY_NOTE = 'A1A-2027-000001';
const INVOICE = 'A1-2027-000001';

let device, cafe;

beforeAll(async () => {
  ({device} = await createFakeCompany());
  cafe = await addCustomer(device, {name: 'María Peña', tradeName: 'Cafetería Muñoz'});
  const bar = await addCustomer(device);
  const product = await addProduct(device);

  device.currentTime = new Date('2027-01-04T10:00:00Z');
  await confirmSale(device, {type: 'order', customer: cafe, product});
  device.currentTime = new Date('2027-01-05T10:00:00Z');
  const delivery = await buildSaleContent(device, {type: 'deliveryNote', customer: bar, product});
  await confirmDocument(device.context, {...delivery, lines: [{...delivery.lines[0], lotNumber: 'L-7731'}]});
  device.currentTime = new Date('2027-01-06T10:00:00Z');
  await payInvoice(device, await confirmSale(device, {customer: bar, product}));

  const content = await buildSaleContent(device, {type: 'order', customer: cafe, product, qty: '2'});
  const {user, installation} = await device.getWorkspace();
  await saveRow(device, 'drafts', {
    id: content.id,
    deleted: false,
    userId: user.id,
    installationId: installation.id,
    content,
  });
});

async function listNumbers(filter, page = {offset: 0, limit: 50}) {
  return (await device.repositories.documentLists.listDocuments(filter, page)).map(summary => summary.number);
}

function listDrafts(filter) {
  return device.repositories.documentLists.listDrafts(filter, device.context.userId, 'Europe/Madrid');
}

test.each([
  [{}, [INVOICE, DELIVERY_NOTE, ORDER]],
  [{type: 'deliveryNote'}, [DELIVERY_NOTE]],
  [{status: 'open'}, [DELIVERY_NOTE, ORDER]],
  [{status: 'draft'}, []],
  [{startDate: '2027-01-05', endDate: '2027-01-05'}, [DELIVERY_NOTE]],
  [{searchText: 'A1P-2027-000001'}, [ORDER]],
  [{searchText: 'munoz cafeteria'}, [ORDER]],
  [{searchText: 'l-7731'}, [DELIVERY_NOTE]],
])('lists the documents that match %j, newest first', async (filter, expectedNumbers) => {
  expect(await listNumbers(filter)).toEqual(expectedNumbers);
});

test('filters by customer', async () => {
  expect(await listNumbers({customerId: cafe.id})).toEqual([ORDER]);
});

test('returns one page', async () => {
  expect(await listNumbers({}, {offset: 1, limit: 1})).toEqual([DELIVERY_NOTE]);
});

test('lists a draft with its trade name and total', async () => {
  expect(await listDrafts({searchText: 'munoz', type: 'order'})).toMatchObject([
    {customerName: 'Cafetería Muñoz', grossTotal: '24.20', date: '2027-01-06'},
  ]);
});

test.each([{status: 'open'}, {type: 'invoice'}, {searchText: 'ejemplo'}, {endDate: '2027-01-05'}])(
  'omits a draft that does not match %j',
  async filter => {
    expect(await listDrafts(filter)).toEqual([]);
  },
);

test('lists the newest documents first when a search has hundreds of matches', async () => {
  const {repositories} = (await createFakeCompany()).device;
  const invoices = Array.from({length: 600}, (_, index) =>
    buildInvoice({}, {sequence: index + 1, now: new Date(Date.parse('2027-06-01T10:00:00Z') - index * 3_600_000)}),
  );
  await repositories.rows.upsertRows('documents', invoices);
  await repositories.rows.upsertRows('documentStates', invoices.map(createInitialState));

  const page = await repositories.documentLists.listDocuments({searchText: 'ejemplo'}, {offset: 0, limit: 2});

  expect(page.map(({number}) => number)).toEqual(['A1-2027-000001', 'A1-2027-000002']);
});

import {createRectification, replaceSimplifiedInvoice} from '@trajin/domain';
import readExcelFile from 'read-excel-file/node';
import {createTestIssuer} from '../../../../dev/aeat/testIssuer.ts';
import {attachInitialState, buildCustomer, TEST_IDS, TEST_TIME} from '../../../../dev/testing/builders.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {assertBookRowCount} from './bookInvoices.ts';

let server;
let issuer;
let sheets;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(TEST_TIME);
  issuer = await createTestIssuer(server);

  const twoRates = issuer.issueLines({unitPrice: '100', surchargeRate: '5.2'}, {unitPrice: '50', vatRate: '10'});
  const exempt = issuer.issueLines({vatRate: '0', exemptionCode: 'E1'});
  const simplified = issuer.issueInvoice({customerId: null});
  const cancelled = issuer.issueLines({unitPrice: '999'});
  const [rectifiedSource, replacedSource] = [twoRates.document, simplified.document].map(attachInitialState);
  const returnInput = {
    reason: 'returnedGoods',
    returnCondition: null,
    quantities: {[twoRates.document.lines[1].id]: '0.5'},
  };
  await issuer.pushTransactions([
    twoRates,
    exempt,
    simplified,
    cancelled,
    issuer.cancelInvoice(cancelled),
    issuer.issueInvoice(replaceSimplifiedInvoice(replacedSource, TEST_IDS.customer), {sources: [replacedSource]}),
    issuer.issueInvoice(createRectification(rectifiedSource, returnInput), {sources: [rectifiedSource]}),
    issuer.issueInvoice({}, {now: new Date('2026-12-31T10:00:00Z'), customer: buildCustomer({name: '=1+1'})}),
  ]);
  await issuer.submitRecords();
  sheets = await fetchSheets('startDate=2027-01-01&endDate=2027-03-31');
});
afterAll(() => server.stop());

async function fetchSheets(query, admin = issuer.member) {
  const {body} = await admin.sendRequest('get', `/accounting/invoice-book.xlsx?${query}`);
  const workbook = await readExcelFile(body);
  return Object.fromEntries(workbook.map(({sheet, data}) => [sheet, data]));
}

test('declares the length of the file', async () => {
  const path = '/accounting/invoice-book.xlsx?startDate=2027-01-01&endDate=2027-03-31';

  const {headers, body} = await issuer.member.sendRequest('get', path);

  expect(body).toHaveLength(Number(headers.get('Content-Length')));
});

test('writes one row for each tax rate of an invoice', () => {
  const invoiceCells = [new Date('2027-01-08'), null, 'A1-2027-000001', 'F1', '12345678Z', 'Bar Ejemplo', 'IVA', null];

  expect(sheets['Facturas expedidas'].slice(1, 3)).toEqual([
    [...invoiceCells, 21, 5.2, 100, 21, 5.2, 126.2, null, 'Aceptada', issuer.member.company.taxId],
    [...invoiceCells, 10, 0, 50, 5, 0, 55, null, 'Aceptada', issuer.member.company.taxId],
  ]);
});

test('writes a rectifying invoice with negative amounts and the number of its original', () => {
  expect(sheets['Facturas expedidas'].find(row => row[3] === 'R1').slice(10, 15)).toEqual([
    -25,
    -2.5,
    0,
    -27.5,
    'A1-2027-000001',
  ]);
});

test('totals the period by tax rate', () => {
  expect(sheets.Resumen.slice(-5)).toEqual([
    ['IVA', null, 21, 5.2, 100, 21, 5.2, 126.2],
    ['IVA', null, 21, 0, 10, 2.1, 0, 12.1],
    ['IVA', null, 10, 0, 25, 2.5, 0, 27.5],
    ['IVA', 'E1', null, null, 10, 0, 0, 10],
    ['Total', null, null, null, 145, 25.6, 5.2, 175.8],
  ]);
});

test('lists cancelled invoices and replacements on a sheet of their own', () => {
  expect(sheets['Anuladas y sustitutivas'].slice(1).map(row => [row[2], row.at(-1)])).toEqual([
    ['A1-2027-000004', 'Anulada'],
    ['A1-2027-000005', 'Ya suma su factura simplificada'],
  ]);
});

test('totals each tax ID of the company by itself', async () => {
  const otherIssuer = await createTestIssuer(server);
  const issueInvoiceWithTaxId = taxId =>
    otherIssuer.issueInvoice({}, {company: {...otherIssuer.member.company, taxId}});
  await otherIssuer.pushTransactions([issueInvoiceWithTaxId('X1234567L'), issueInvoiceWithTaxId('L1111111G')]);

  const {Resumen} = await fetchSheets('startDate=2027-01-01&endDate=2027-03-31', otherIssuer.member);

  expect(Resumen.filter(row => row[0] === 'Total').map(row => row.at(-1))).toEqual([12.1, 12.1]);
});

test('lists and totals the invoices of several pages', async () => {
  const otherIssuer = await createTestIssuer(server);
  for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
    await otherIssuer.pushTransactions(Array.from({length: 90}, () => otherIssuer.issueInvoice()));
  }

  const otherSheets = await fetchSheets('startDate=2027-01-01&endDate=2027-03-31', otherIssuer.member);

  expect(otherSheets['Facturas expedidas'].slice(1)).toHaveLength(270);
  expect(otherSheets.Resumen.at(-1)).toEqual(['Total', null, null, null, 2700, 567, 0, 3267]);
});

test('keeps a name that looks like a formula as text', async () => {
  const decemberSheets = await fetchSheets('startDate=2026-12-01&endDate=2026-12-31');

  expect(decemberSheets['Facturas expedidas'].map(row => row[5])).toEqual(['Cliente', '=1+1']);
});

test('writes zero totals for a period without invoices, in the requested language', async () => {
  const {Summary} = await fetchSheets('startDate=2025-01-01&endDate=2025-12-31&language=en');

  expect(Summary.at(-1)).toEqual(['Total', null, null, null, 0, 0, 0, 0]);
});

test("holds no other company's invoices", async () => {
  const otherSheets = await fetchSheets('startDate=2027-01-01&endDate=2027-03-31', await server.createCompany());

  expect(otherSheets['Facturas expedidas'].slice(1)).toEqual([]);
});

test('refuses a period that ends before it starts', async () => {
  const response = await issuer.member.sendRequest(
    'get',
    '/accounting/invoice-book.xlsx?startDate=2027-02-01&endDate=2027-01-01',
  );

  expect(response).toMatchObject({status: 400, body: {details: {field: 'endDate'}}});
});

describe('a book of 6 invoices in 7 rows', () => {
  function checkRowCount(maxRowCount) {
    const scope = {database: server.context.database, companyId: issuer.member.companyId};
    return assertBookRowCount(
      scope,
      {startDate: '2027-01-01', endDate: '2027-03-31', environment: 'test'},
      maxRowCount,
    );
  }

  test('is accepted by a limit of 7 rows', async () => {
    await expect(checkRowCount(7)).resolves.toBeUndefined();
  });

  test('is refused by a limit of 6 rows', async () => {
    await expect(checkRowCount(6)).rejects.toMatchObject({code: 'periodTooLarge', details: {limit: 6}});
  });
});

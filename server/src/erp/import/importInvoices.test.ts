import {roundCents} from '../../../../dev/erp/fakeErp.ts';
import {startFakeRestErp} from '../../../../dev/erp/fakeRestErp.ts';
import {createLinkedCompany} from '../../../../dev/erp/linkedCompany.ts';
import {confirmSale, payInvoice} from '../../../../dev/testing/deviceActions.ts';
import {startTestServer} from '../../../../dev/testing/testServer.ts';
import {confirmReturn} from '../../../../mobile/src/services/documents/confirmReturn.ts';
import {cancelInvoice} from '../../../../mobile/src/services/verifactu/cancelInvoice.ts';

let server, erp, company, device;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  erp = await startFakeRestErp();
  company = await createLinkedCompany(server, erp);
  await company.runSync();
  device = await company.openDevice();
});
afterEach(() => erp.server.close());
afterAll(() => server.stop());

async function syncAndGetState({id}) {
  await device.syncNow();
  await company.runSync();
  const [state] = await company.findRows('documentStates', {id});
  return state;
}

describe("the ERP's own invoice of 121.00, with 21.00 paid", () => {
  let invoice, erpInvoice;

  beforeEach(async () => {
    [invoice] = await company.findRows('documents');
    [erpInvoice] = erp.tables.invoices;
  });

  test('belongs to no user or installation and is outside VERI*FACTU', () => {
    expect(invoice).toMatchObject({
      number: 'F-2026-0001',
      userId: null,
      installationId: null,
      issuer: {verifactu: false},
    });
  });

  test('reaches a device with what is left to collect, and is not a sale', async () => {
    const [state] = await device.repositories.rows.findByIds('documentStates', [invoice.id]);

    expect(state).toMatchObject({openTotal: '100.00', salesTotal: '0.00'});
  });

  test('closes when the office receives the rest', async () => {
    erpInvoice.openTotal = 0;

    expect(await syncAndGetState(invoice)).toMatchObject({isOpen: false, paidTotal: '121.00'});
  });

  test('reopens when that payment bounces', async () => {
    erpInvoice.openTotal = 0;
    await company.runSync();
    erpInvoice.openTotal = 100;

    expect(await syncAndGetState(invoice)).toMatchObject({isOpen: true, openTotal: '100.00'});
  });

  test("counts a seller's payment and the office's once each", async () => {
    await payInvoice(device, invoice, '30.00');
    erpInvoice.openTotal -= 50;

    expect([(await syncAndGetState(invoice)).openTotal, erpInvoice.openTotal]).toEqual(['20.00', 20]);
  });

  test("keeps a seller's payment that the ERP refused", async () => {
    await payInvoice(device, invoice, '30.00');
    erp.server.interceptRequest = ({method}, processRequest) => (method === 'POST' ? {status: 422} : processRequest());

    expect(await syncAndGetState(invoice)).toMatchObject({openTotal: '70.00'});
  });

  test('is cancelled when the ERP cancels it, and leaves no credit', async () => {
    erpInvoice.cancelled = true;

    expect(await syncAndGetState(invoice)).toMatchObject({status: 'cancelled', allocatedTotal: '0.00'});
  });

  test('is cancelled when the ERP deletes it', async () => {
    erp.tables.invoices = [{...erpInvoice, id: 2, number: 'F-2026-0002'}];

    expect(await syncAndGetState(invoice)).toMatchObject({status: 'cancelled'});
  });

  test('stays open when its lookup fails', async () => {
    erpInvoice.openTotal = 0;
    erp.server.interceptRequest = ({path}, processRequest) =>
      path === '/invoices/1' ? {status: 500} : processRequest();

    expect(await syncAndGetState(invoice)).toMatchObject({status: 'confirmed', openTotal: '100.00'});
  });

  test('stays open when the ERP sends no open amount', async () => {
    delete erpInvoice.openTotal;

    expect(await syncAndGetState(invoice)).toMatchObject({openTotal: '100.00'});
  });

  test('raises an alert when the ERP changes its total', async () => {
    Object.assign(erpInvoice, {grossTotal: 131, openTotal: 110});

    await company.runSync();

    expect(await company.findRows('alerts')).toMatchObject([
      {kind: 'erpTotalMismatch', details: {grossTotal: '121.00', erpGrossTotal: '131.00'}},
    ]);
  });
});

describe("a seller's invoice of 12.10", () => {
  let invoice;

  beforeEach(async () => {
    const [customer] = await company.findRows('customers', {code: 'C001'});
    const [product] = await company.findRows('products', {sku: 'P1'});
    invoice = await confirmSale(device, {customer, product});
  });

  test('does not come back as a second invoice', async () => {
    await syncAndGetState(invoice);

    await company.runFullSync();

    expect(await company.findRows('documents', {number: invoice.number})).toHaveLength(1);
  });

  test('does not come back when the ERP stored it but answered with an error', async () => {
    erp.server.interceptRequest = ({method}, processRequest) => ({
      ...processRequest(),
      ...(method === 'POST' && {status: 500}),
    });

    await syncAndGetState(invoice);

    expect(await company.findRows('documents', {number: invoice.number})).toHaveLength(1);
  });

  test('does not get its exported payment a second time', async () => {
    await payInvoice(device, invoice, '5.00');
    await syncAndGetState(invoice);

    expect(await syncAndGetState(invoice)).toMatchObject({allocatedTotal: '5.00'});
  });

  test('closes when the office receives a transfer', async () => {
    await syncAndGetState(invoice);
    erp.tables.invoices[1].openTotal = 0;

    expect(await syncAndGetState(invoice)).toMatchObject({isOpen: false});
  });

  test('gets no payment from a total that is a cent lower in the ERP', async () => {
    await syncAndGetState(invoice);
    Object.assign(erp.tables.invoices[1], {grossTotal: 12.09, openTotal: 12.09});

    expect(await syncAndGetState(invoice)).toMatchObject({openTotal: '12.10'});
  });

  describe.each([-6.06, -6.04])('with a rectification of -6.05 that the ERP rounds to %d', erpGrossTotal => {
    let rectification;

    beforeEach(async () => {
      await syncAndGetState(invoice);
      erp.server.interceptRequest = async ({method, path}, processRequest) => {
        const response = await processRequest();
        if (method === 'POST' && path === '/invoices') {
          erp.tables.invoices[2].grossTotal = erpGrossTotal;
          erp.tables.invoices[1].openTotal = roundCents(12.1 + erpGrossTotal);
        }
        return response;
      };
      rectification = await confirmReturn(device.context, {
        documentId: invoice.id,
        reason: 'returnedGoods',
        returnCondition: 'saleable',
        quantities: {[invoice.lines[0].id]: String(invoice.lines[0].qty / 2)},
        notes: null,
        refundMethod: 'cash',
      });
    });

    test('gets no payment from the difference', async () => {
      expect(await syncAndGetState(invoice)).toMatchObject({openTotal: '6.05'});
    });

    test('gets the exact amount of a later payment at the office', async () => {
      await syncAndGetState(invoice);
      erp.tables.invoices[1].openTotal = roundCents(erp.tables.invoices[1].openTotal - 2);

      expect(await syncAndGetState(invoice)).toMatchObject({openTotal: '4.05'});
    });

    test('ignores the difference once the rectification is cancelled', async () => {
      await syncAndGetState(invoice);
      await cancelInvoice(device.context, {invoiceId: rectification.id, note: null});
      await syncAndGetState(invoice);
      erp.tables.invoices[1].openTotal = 10.1;

      expect(await syncAndGetState(invoice)).toMatchObject({openTotal: '10.10'});
    });
  });

  test('is reported, not cancelled, when the office cancels it', async () => {
    await syncAndGetState(invoice);
    erp.tables.invoices[1].cancelled = true;

    expect(await syncAndGetState(invoice)).toMatchObject({status: 'confirmed'});
    expect((await company.getStatus()).errors).toMatchObject([
      {label: invoice.number, code: 'erpInvoiceStatusDiffers'},
    ]);
  });
});

test('reports an open invoice of a customer that was not imported', async () => {
  erp.tables.invoices.push({...erp.tables.invoices[0], id: 2, number: 'F-2026-0002', customerId: 99});

  await company.runSync();

  expect((await company.getStatus()).errors).toMatchObject([{label: 'F-2026-0002', code: 'erpCustomerUnknown'}]);
});

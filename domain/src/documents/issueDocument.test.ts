import {
  buildCompany,
  buildContent,
  buildCustomer,
  buildDocument,
  buildInstallation,
  buildInvoice,
  buildLine,
} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';

test.each([
  ['Europe/Madrid', '2027-01-01', 'A1-2027-000001'],
  ['Atlantic/Canary', '2026-12-31', 'A1-2026-000001'],
])('R7: an invoice confirmed at 2026-12-31T23:30:00Z in %s is dated %s', (timeZone, date, number) => {
  const invoice = buildInvoice({}, {company: buildCompany({timeZone}), now: new Date('2026-12-31T23:30:00Z')});

  expect(invoice).toMatchObject({date, number});
});

test('sets the due date from the payment terms', () => {
  expect(buildInvoice({}, {customer: buildCustomer({paymentDays: 30})}).dueDate).toBe('2027-02-07');
});

test('stores only the invoicing fields of the customer', () => {
  const customer = buildCustomer({address: 'Plaza 2', notes: 'Pays late', creditLimit: '500.00'});

  expect(buildInvoice({}, {customer}).recipient).toEqual({
    code: 'C001',
    name: 'Bar Ejemplo',
    tradeName: null,
    taxId: '12345678Z',
    address: 'Plaza 2',
    deliveryAddress: null,
  });
});

test('gives an order no warehouse', () => {
  expect(buildDocument(buildContent('order')).warehouseId).toBeNull();
});

test.each([
  ['no lines', {lines: []}, 'emptyDocument'],
  ['1,001 lines', {lines: Array(1001).fill(buildLine())}, 'tooManyLines'],
  ['a quantity of 0', {lines: [buildLine({qty: '0'})]}, 'invalidQuantity'],
  ['a negative quantity', {lines: [buildLine({qty: '-1'})]}, 'invalidQuantity'],
  ['a VAT rate that does not exist', {lines: [buildLine({vatRate: '16'})]}, 'invalidTaxRate'],
  ['a total above the maximum', {lines: [buildLine({unitPrice: '99999999'})]}, 'totalTooLarge'],
  ['type F1 and no customer', {customerId: null, invoiceType: 'F1'}, 'customerRequired'],
  ['type R1 and no source', {invoiceType: 'R1', lines: [buildLine({qty: '-1'})]}, 'invalidDocument'],
  ['a control character', {lines: [buildLine({description: 'Café\u0007'})]}, 'invalidInput'],
])('refuses an invoice with %s', (_description, content, expectedCode) => {
  expect(getErrorCode(() => buildInvoice(content))).toBe(expectedCode);
});

test.each([
  ['400.00', null],
  ['400.01', 'simplifiedLimitExceeded'],
])('a simplified invoice of %s gives the error %s', (unitPrice, expectedCode) => {
  const content = {customerId: null, lines: [buildLine({unitPrice, vatRate: '0'})]};

  expect(getErrorCode(() => buildInvoice(content))).toBe(expectedCode);
});

test.each([
  [{taxId: null}, 'test', 'recipientTaxIdMissing'],
  [{taxId: 'B12345678'}, 'test', null],
  [{taxId: 'B12345678'}, 'production', 'recipientTaxIdChecksum'],
  [{address: null}, 'test', null],
  [{address: null}, 'production', 'recipientAddressMissing'],
])('an invoice for a customer with %j in %s gives the error %s', (fields, environment, expectedCode) => {
  const context = {customer: buildCustomer(fields), installation: buildInstallation({environment})};

  expect(getErrorCode(() => buildInvoice({}, context))).toBe(expectedCode);
});

test('issues a delivery note to a customer without a tax ID', () => {
  const deliveryNote = buildDocument(buildContent('deliveryNote'), {customer: buildCustomer({taxId: null})});

  expect(deliveryNote.number).toBe('A1A-2027-000001');
});

import {buildQrPayload} from './qrPayload.ts';

const INPUT = {
  environment: 'test',
  issuerTaxId: '89890001K',
  invoiceNumber: 'A1-2027-000123',
  issueDate: '2027-01-08',
  grossTotal: '32.67',
};

test.each([
  ['test', 'https://prewww2.aeat.es'],
  ['production', 'https://www2.agenciatributaria.gob.es'],
])('builds the validation URL of the %s environment', (environment, origin) => {
  expect(buildQrPayload({...INPUT, environment})).toBe(
    `${origin}/wlpl/TIKE-CONT/ValidarQR?nif=89890001K&numserie=A1-2027-000123&fecha=08-01-2027&importe=32.67`,
  );
});

test('percent-encodes the invoice number', () => {
  expect(buildQrPayload({...INPUT, invoiceNumber: '12345678&G33'})).toContain('numserie=12345678%26G33&');
});

test('writes a negative total with its sign and two decimals', () => {
  expect(buildQrPayload({...INPUT, grossTotal: '-126.2'})).toMatch(/&importe=-126\.20$/);
});

test('refuses an unknown environment', () => {
  expect(() => buildQrPayload({...INPUT, environment: 'staging'})).toThrow('got "staging"');
});

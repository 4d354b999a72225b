import {
  buildCompany,
  buildCustomer,
  buildInstallation,
  buildInvoice,
  buildLine,
} from '../../../dev/testing/builders.ts';

const installation = buildInstallation({environment: 'production'});

function expectRefusal(code, content, context) {
  expect(() => buildInvoice(content, context)).toThrow(expect.objectContaining({code}));
}

test.each([
  {vatRate: '21', exemptionCode: 'E1'},
  {vatRate: '10', surchargeRate: '5.2'},
  {vatRate: '0', surchargeRate: '0.5'},
])('refuses a line with %j', line => {
  expectRefusal('inconsistentLineTaxes', {lines: [buildLine(line)]});
});

test('refuses a surcharge under IPSI', () => {
  expectRefusal(
    'inconsistentLineTaxes',
    {lines: [buildLine({vatRate: '4', surchargeRate: '0.5'})]},
    {company: buildCompany({territory: 'ceutaMelilla'})},
  );
});

test('refuses the intra-EU exemption, which needs a foreign recipient', () => {
  expectRefusal('invalidInput', {lines: [buildLine({vatRate: '0', exemptionCode: 'E5'})]});
});

test('refuses an invoice from a device whose clock was reset', () => {
  expectRefusal('wrongDeviceDate', {}, {now: new Date('2020-01-01')});
});

test("refuses a production invoice if the issuer's tax ID has a wrong check character", () => {
  expectRefusal('issuerTaxIdChecksum', {}, {installation, company: buildCompany({taxId: 'B12345678'})});
});

test('refuses a production invoice to the issuer itself', () => {
  expectRefusal('recipientIsIssuer', {}, {installation, customer: buildCustomer({taxId: 'B12345674'})});
});

test.each(['x'.repeat(121), 'Bar\u0007Ejemplo', 'Bar\uD800'])(
  'R13: refuses the customer name %j before confirmation',
  name => {
    expectRefusal('invalidInput', {}, {customer: buildCustomer({name})});
  },
);

import type {CertificateUpload} from '@trajin/domain';
import {createHolderCertificate, exportPkcs12} from '../aeat/certificates.ts';
import {TestIssuer} from '../aeat/testIssuer.ts';
import {buildLine} from '../testing/builders.ts';
import type {AccessCase} from './accessCase.ts';

const PRIVATE_TAX_ID = 'X1234567L';

function createUpload(taxId: string): CertificateUpload {
  return {pkcs12: exportPkcs12(createHolderCertificate({taxId}), 'secret').toString('base64'), password: 'secret'};
}

export const VERIFACTU_ACCESS_CASES: AccessCase[] = [
  {
    route: 'GET /verifactu/status',
    access: 'admin',
    async prepareRequest(admin) {
      await admin.sendRequest('put', '/verifactu/certificate', createUpload(PRIVATE_TAX_ID));
      return {privateText: PRIVATE_TAX_ID};
    },
    otherCompanyStatus: 200,
  },
  {route: 'POST /verifactu/retry', access: 'admin', otherCompanyStatus: 204},
  {
    route: 'PUT /verifactu/certificate',
    access: 'admin',
    prepareRequest: admin => ({body: createUpload(admin.company.taxId)}),
    otherCompanyStatus: 204,
  },
  {route: 'DELETE /verifactu/certificate', access: 'admin', otherCompanyStatus: 204},
  {route: 'GET /verifactu/declaration', access: 'member', otherCompanyStatus: 200},
  {
    // The file is compressed, so invoiceBook.test.ts checks that it holds no other company's invoices.
    route: 'GET /accounting/invoice-book.xlsx',
    access: 'admin',
    prepareRequest: () => ({path: '/accounting/invoice-book.xlsx?startDate=2027-01-01&endDate=2027-03-31'}),
    otherCompanyStatus: 200,
  },
  {
    route: 'GET /accounting/integrity',
    access: 'admin',
    async prepareRequest(admin, server) {
      const issuer = new TestIssuer(server, await server.addDevice(admin.account));
      const content = {customerId: null, lines: [buildLine({productId: null, tracksStock: false})]};
      await issuer.pushTransactions([
        issuer.issueInvoice(content, {company: {...admin.company, taxId: PRIVATE_TAX_ID}}),
      ]);
      return {privateText: PRIVATE_TAX_ID};
    },
    otherCompanyStatus: 200,
  },
];

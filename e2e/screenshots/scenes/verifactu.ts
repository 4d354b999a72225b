import {expect} from '@playwright/test';
import {createHolderCertificate, exportPkcs12} from '../../../dev/aeat/certificates.ts';
import {createTestIssuer} from '../../../dev/aeat/testIssuer.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

const TEN_DAYS_MS = 10 * 86_400_000;

// These scenes use companies of their own, so that the demo company shows no errors in the other scenes.
async function openRejectedInvoice({server, openApp}: SceneContext) {
  const issuer = await createTestIssuer(server);
  const invoice = issuer.issueLines({qty: '24', unitPrice: '8.45'});
  server.aeat.behavior.errorCodes[invoice.document.number] = 1239;
  await issuer.pushTransactions([invoice]);
  await expect.poll(() => issuer.listStatuses()).toEqual(['rejected']);
  server.aeat.reset();
  const app = await openApp(issuer.member.account);
  await app.openScreen('RecordCorrection', {invoiceId: invoice.document.id});
  await app.getButton('Amend').waitFor();
  return {app, issuer};
}

export const scenes: SceneTable = {
  'record-correction': async context => (await openRejectedInvoice(context)).app,
  'record-amendment': async context => {
    const {app} = await openRejectedInvoice(context);
    await app.getButton('Amend').click();
    return app;
  },
  'verifactu-settings': async ({app}) => {
    await app.openScreen('VerifactuSettings');
    await app.getButton('Replace').waitFor();
  },
  'verifactu-blocked': async context => {
    const {app, issuer} = await openRejectedInvoice(context);
    const certificate = createHolderCertificate({taxId: '12345678Z', expiresAt: new Date(Date.now() + TEN_DAYS_MS)});
    await issuer.member.sendRequest('put', '/verifactu/certificate', {
      pkcs12: exportPkcs12(certificate, 'secret').toString('base64'),
      password: 'secret',
    });
    await issuer.pushInvoices(3);
    await app.openScreen('VerifactuSettings');
    await app.getButton('Try now').waitFor();
    return app;
  },
  declaration: async ({app}) => {
    await app.openScreen('Declaration');
    await app.getText(/^DECLARACIÓN RESPONSABLE/).waitFor();
  },
  accounting: async ({server, openApp}) => {
    const issuer = await createTestIssuer(server);
    await issuer.pushInvoices(12);
    issuer.issueInvoice();
    await issuer.pushInvoices(3);
    const app = await openApp(issuer.member.account);
    await app.openScreen('Accounting');
    await app.getButton('Verify now').click();
    await app.getText('2 breaks found').waitFor();
    return app;
  },
};

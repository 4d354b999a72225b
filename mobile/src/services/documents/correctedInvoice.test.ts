import {createCorrectedInvoice, createRectification} from '@trajin/domain';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from './confirmDocument.ts';
import {getDocumentDetail} from './getDocumentDetail.ts';

async function issueCorrectedInvoice() {
  const {device} = await createFakeCompany();
  const {context, repositories} = device;
  const invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
  const original = await repositories.documents.getById(invoice.id);
  const {id} = await confirmDocument(
    context,
    createRectification(original, {reason: 'wrongData', returnCondition: 'saleable'}),
  );
  const rectification = await repositories.documents.getById(id);
  await confirmDocument(context, createCorrectedInvoice(rectification));
  return {context, rectification};
}

test('stops offering a corrected invoice once it is issued', async () => {
  const {context, rectification} = await issueCorrectedInvoice();

  const {actions} = await getDocumentDetail(context, rectification.document.id);

  expect(actions.canIssueCorrection).toBe(false);
});

test('refuses a second corrected invoice of one rectification', async () => {
  const {context, rectification} = await issueCorrectedInvoice();

  await expect(confirmDocument(context, createCorrectedInvoice(rectification))).rejects.toMatchObject({
    code: 'alreadyConfirmed',
  });
});

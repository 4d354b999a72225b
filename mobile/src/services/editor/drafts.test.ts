import {addCustomer, addProduct, buildSaleContent} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {confirmDocument} from '../documents/confirmDocument.ts';
import {deleteDraft, saveDraft} from './drafts.ts';

let device, store, addDevice, content;

beforeEach(async () => {
  ({device, store, addDevice} = await createFakeCompany());
  content = await buildSaleContent(device, {customer: await addCustomer(device), product: await addProduct(device)});
  await device.syncNow();
  await saveDraft(device.context, content);
});

test('counts a draft and its confirmation as one waiting change', async () => {
  await confirmDocument(device.context, content);

  expect(device.syncStatus.pendingCount).toBe(1);
});

test('deletes the draft that is confirmed', async () => {
  await confirmDocument(device.context, content);

  expect((await device.repositories.rows.getById('drafts', content.id)).deleted).toBe(true);
});

test('refuses to save a confirmed document as a draft', async () => {
  await confirmDocument(device.context, content);

  await expect(saveDraft(device.context, content)).rejects.toMatchObject({code: 'alreadyConfirmed'});
});

test('syncs the deletion of a draft', async () => {
  await deleteDraft(device.context, content.id);
  await device.syncNow();

  expect(store.findRow('drafts', content.id).deleted).toBe(true);
});

describe('a draft from another installation', () => {
  let otherDevice;

  beforeEach(async () => {
    await device.syncNow();
    otherDevice = await addDevice();
  });

  test('gives two invoices on the server when both installations confirm it offline', async () => {
    await saveDraft(otherDevice.context, content);
    await confirmDocument(otherDevice.context, content);
    await confirmDocument(device.context, content);
    await otherDevice.syncNow();
    await device.syncNow();

    expect(store.listRows('documents').map(document => document.series)).toEqual(['A2', 'A1']);
  });

  test('is deleted on the server once confirmed', async () => {
    await confirmDocument(otherDevice.context, content);
    await otherDevice.syncNow();

    expect(store.findRow('drafts', content.id).deleted).toBe(true);
  });

  test('is not confirmed twice by one installation', async () => {
    await confirmDocument(otherDevice.context, content);

    await expect(confirmDocument(otherDevice.context, content)).rejects.toMatchObject({code: 'alreadyConfirmed'});
  });
});

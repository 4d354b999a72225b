import {jest} from '@jest/globals';
import {addCustomer, addVanStock, confirmSale, saveRow, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {addSalesCatalog, confirmProducts} from '../../../../dev/testing/salesCatalog.ts';
import {loadCatalogItems} from './catalogItems.ts';
import {listUsualItems} from './listUsualItems.ts';
import {openEditor} from './openEditor.ts';
import {listUnsavedDocuments} from './unsavedDocuments.ts';

let device, addMember, customer, coffee, beer, editor;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
  ({customer, coffee, beer} = await addSalesCatalog(device));
  editor = await openEditor(device.context, {type: 'invoice', customerId: customer.id});
});

const reopenEditor = () => openEditor(device.context, {draftId: editor.state.content.id});
const listEditorUsualItems = () => listUsualItems(device.context, editor.state.content);

describe('prices', () => {
  test('follow a change of customer', async () => {
    await editor.addByBarcode('CER1');

    await editor.setCustomer((await addCustomer(device, {appliesSurcharge: true})).id);

    expect(editor.state.content.lines).toMatchObject([
      {unitPrice: '1', priceSource: 'basePrice', surchargeRate: '5.2'},
    ]);
  });

  test('follow a change of customer for a product added during it', async () => {
    const [item] = await loadCatalogItems(device.context, editor.state.content, [beer]);
    const customerChange = editor.setCustomer((await addCustomer(device)).id);

    editor.setProductQty(item, '1');
    await customerChange;

    expect(editor.state.content.lines).toMatchObject([{unitPrice: '1', priceSource: 'basePrice'}]);
  });

  test('are those of today in a reopened draft', async () => {
    await editor.addByBarcode('CAF1');
    await editor.saveDraft();
    await saveRow(device, 'products', {...coffee, basePrice: '11'});

    expect((await reopenEditor()).state.totals.netTotal).toBe('11.00');
  });

  test('follow the tier under the typed discount of a seller who cannot change them', async () => {
    await setConfig(device, {sellersCanChangePrices: false});
    await device.syncNow();
    const sellerEditor = await openEditor((await addMember('seller')).context, {customerId: customer.id});
    await sellerEditor.addByBarcode('CER1');

    sellerEditor.saveLine({...sellerEditor.state.content.lines[0], qty: '48', discountPct: '5', priceSource: 'manual'});

    expect((await sellerEditor.confirmDocument()).lines).toMatchObject([{unitPrice: '0.8', discountPct: '5'}]);
  });

  test('ignore a deleted price list', async () => {
    const priceList = await device.repositories.rows.getById('priceLists', customer.priceListId);
    await saveRow(device, 'priceLists', {...priceList, deleted: true});

    await editor.addByBarcode('CER1');

    expect(editor.state.totals.netTotal).toBe('1.00');
  });
});

describe('the last order', () => {
  test("is repeated at today's prices", async () => {
    await confirmProducts(device, 'invoice', customer, [[beer, '48']]);

    editor.repeatPurchases((await listEditorUsualItems()).lastOrderItems);

    expect(editor.state.content.lines).toMatchObject([{qty: '48', unitPrice: '0.8'}]);
  });

  test('does not change a product that the document already has', async () => {
    await confirmProducts(device, 'invoice', customer, [
      [beer, '48'],
      [coffee, '3'],
    ]);
    await editor.addByBarcode('CAF1');

    editor.repeatPurchases((await listEditorUsualItems()).lastOrderItems);

    expect(editor.state.content.lines.map(line => line.qty)).toEqual(['1', '48']);
  });

  test('leaves out a product that is no longer sold', async () => {
    await confirmProducts(device, 'invoice', customer, [
      [beer, '48'],
      [coffee, '3'],
    ]);
    await saveRow(device, 'products', {...beer, active: false});

    expect(await listEditorUsualItems()).toMatchObject({
      lastOrderItems: [{product: {sku: 'CAF1'}}],
      discontinuedCount: 1,
    });
  });

  test('is the whole order after a partial delivery', async () => {
    const order = await confirmProducts(device, 'order', customer, [[coffee, '10']]);
    const delivery = await openEditor(device.context, {type: 'deliveryNote', sourceDocId: order.id});
    delivery.saveLine({...delivery.state.content.lines[0], qty: '4'});
    await delivery.confirmDocument();

    expect((await listEditorUsualItems()).lastOrderItems).toMatchObject([{lastPurchase: {qty: '10'}}]);
  });
});

test.each([
  ['invoice', '10'],
  ['order', '6'],
])('with 10 in the van and 4 reserved, an %s shows a stock of %s', async (type, stockQty) => {
  await addVanStock(device, coffee, '10');
  await confirmSale(device, {type: 'order', customer, product: coffee, qty: '4'});

  expect(await loadCatalogItems(device.context, {type, customerId: null}, [coffee])).toMatchObject([{stockQty}]);
});

test.each([
  [true, null],
  [false, '0'],
])('with no stock recorded and allowNegativeStock %s, the stock shown is %s', async (allowNegativeStock, stockQty) => {
  await setConfig(device, {allowNegativeStock});

  expect(await loadCatalogItems(device.context, editor.state.content, [coffee])).toMatchObject([{stockQty}]);
});

describe('unsaved work', () => {
  beforeEach(() => editor.addByBarcode('CAF1'));

  test('survives a restart', async () => {
    await device.restartApp();

    expect(await listUnsavedDocuments(device.context)).toMatchObject([
      {customerName: 'Bar Ejemplo', grossTotal: '12.10'},
    ]);
  });

  test('is not replaced by another document', async () => {
    const otherEditor = await openEditor(device.context, {type: 'order'});
    await otherEditor.addByBarcode('CER1');

    expect(await listUnsavedDocuments(device.context)).toMatchObject([{grossTotal: '1.21'}, {grossTotal: '12.10'}]);
  });

  test('is hidden from another user of the device', async () => {
    const {userId} = (await addMember('seller')).context;

    expect(await listUnsavedDocuments({...device.context, userId})).toEqual([]);
  });

  test.each(['confirmDocument', 'saveDraft', 'discardChanges'])('is cleared by %s', async action => {
    await editor[action]();

    expect(await listUnsavedDocuments(device.context)).toEqual([]);
  });

  test('is not written again by an edit during Confirm', async () => {
    const confirmation = editor.confirmDocument();
    await editor.addByBarcode('CER1');
    await confirmation;

    expect(await listUnsavedDocuments(device.context)).toEqual([]);
  });

  test('stays when Confirm fails', async () => {
    editor.saveLine({...editor.state.content.lines[0], qty: '0'});

    await expect(editor.confirmDocument()).rejects.toMatchObject({code: 'invalidQuantity'});

    expect(await listUnsavedDocuments(device.context)).toHaveLength(1);
  });

  test('is reopened instead of the older saved draft', async () => {
    await editor.saveDraft();
    await (await reopenEditor()).addByBarcode('CAF1');

    expect((await reopenEditor()).state.content.lines).toMatchObject([{qty: '2'}]);
  });

  test('reports a failed autosave', async () => {
    jest.spyOn(device.repositories.unsavedDocuments, 'saveContent').mockRejectedValue(new Error('disk is full'));

    await editor.addByBarcode('CAF1');

    expect(editor.state.hasAutosaveFailed).toBe(true);
  });
});

describe('a checkpoint', () => {
  test('restores a removed line with its typed price', async () => {
    await editor.addByBarcode('CER1');
    const [line] = editor.state.content.lines;
    editor.saveLine({...line, unitPrice: '0.5', priceSource: 'manual'});
    const restoreCheckpoint = editor.createCheckpoint();
    editor.removeLine(line.id);

    restoreCheckpoint();

    expect(editor.state.content.lines).toMatchObject([{qty: '1', unitPrice: '0.5'}]);
  });

  test('keeps a scan whose lookup ended after it', async () => {
    const scan = editor.addByBarcode('CER1');
    const restoreCheckpoint = editor.createCheckpoint();
    await scan;

    restoreCheckpoint();

    expect(editor.state.content.lines).toMatchObject([{sku: 'CER1', qty: '1'}]);
  });
});

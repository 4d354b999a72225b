import {fireEvent, screen} from '@testing-library/react-native';
import {addCustomer, addVanStock, confirmSale, setConfig} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addSalesCatalog, confirmProducts} from '../../../../dev/testing/salesCatalog.ts';
import {openEditor} from '../../services/editor/openEditor.ts';
import {listUnsavedDocuments} from '../../services/editor/unsavedDocuments.ts';

let device, backend, customer, coffee, beer;

beforeEach(async () => {
  ({device, backend} = await createFakeCompany());
  device.currentTime = new Date('2027-01-08T09:00:00Z');
  ({customer, coffee, beer} = await addSalesCatalog(device, {creditLimit: '100.00'}));
  await device.syncNow();
  device.setConnected(false);
});

function renderEditor(params = {type: 'invoice', customerId: customer.id}) {
  return renderApp(device, {screen: 'DocumentEditor', params});
}

test('invoices a repeat sale in two presses', async () => {
  await confirmSale(device, {customer, product: coffee, qty: '3'});
  await renderEditor();

  await pressButton('Repeat last order');
  await pressButton('Confirm');

  expect(await screen.findAllByText(/A1-2027-000002/)).not.toHaveLength(0);
});

test('asks for the customer of a new order', async () => {
  await renderEditor({type: 'order'});

  await pressButton(/^Bar Ejemplo/);

  expect(await screen.findByRole('button', {name: 'Customer: Bar Ejemplo'})).toBeOnTheScreen();
});

test('gives the open document to a customer who is added from the picker', async () => {
  await renderEditor();
  await fireEvent.changeText(await screen.findByLabelText('Café molido'), '1');
  await pressButton('Customer: Bar Ejemplo');

  await pressButton(/New customer/);
  await fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Bar Nuevo');
  await pressButton('Save');

  expect(await screen.findByRole('button', {name: 'Customer: Bar Nuevo'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: €12.10')).toBeOnTheScreen();
});

test('shows open invoices and uninvoiced deliveries as owed', async () => {
  await confirmSale(device, {customer, product: coffee});
  await confirmSale(device, {type: 'deliveryNote', customer, product: coffee});

  await renderEditor();

  expect(await screen.findByText('Owes €24.20')).toBeOnTheScreen();
});

test('warns as soon as the sale exceeds the credit limit', async () => {
  await renderEditor();

  await fireEvent.changeText(await screen.findByLabelText('Café molido'), '10');

  expect(await screen.findByText('€21.00 over the credit limit')).toBeOnTheScreen();
});

test('warns as soon as a walk-in sale exceeds the limit of a simplified invoice', async () => {
  await renderEditor({type: 'invoice', isWalkIn: true});

  await fireEvent.changeText(await screen.findByLabelText('Café molido'), '34');

  expect(await screen.findByRole('alert')).toHaveTextContent('Over €400.00: choose a customer.');
});

test('warns when the clock is behind the last record', async () => {
  await confirmSale(device, {customer, product: coffee});
  device.currentTime = new Date('2027-01-08T08:58:00Z');

  await renderEditor();

  expect(await screen.findByText(/clock is behind its last invoice/)).toBeOnTheScreen();
});

test('lists every short product when Confirm is blocked', async () => {
  await confirmProducts(device, 'order', customer, [
    [coffee, '3'],
    [beer, '6'],
  ]);
  await addVanStock(device, coffee, '2');
  await setConfig(device, {allowNegativeStock: false});
  await renderEditor();

  await pressButton('Repeat last order');
  await pressButton('Confirm');

  expect(await screen.findByText('Needs 3 ud')).toBeOnTheScreen();
  expect(screen.getByText('Needs 6 ud')).toBeOnTheScreen();
});

test('takes a missing tax ID without leaving the invoice', async () => {
  const {id: customerId} = await addCustomer(device, {taxId: null});
  await renderEditor({type: 'invoice', customerId});
  await pressButton('Increase Café molido');

  await pressButton('Confirm');
  await fireEvent.changeText(await screen.findByLabelText('Tax ID'), 'b12345674');
  await pressButton('Save');
  await pressButton('Confirm');

  expect(await screen.findAllByText(/A1-2027-000001/)).not.toHaveLength(0);
});

test('offers no way to change the lines of a replacement invoice', async () => {
  const {id: sourceDocId} = await confirmSale(device, {customer: null, product: coffee});

  await renderEditor({sourceDocId, customerId: customer.id});

  expect(await screen.findByText('1 ud × €10.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Café molido|Free-text line|Scan barcode/})).toBeNull();
});

test('removes the autosaved work that the user discards on Back', async () => {
  await renderEditor();
  await pressButton('Increase Café molido');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  expect(await listUnsavedDocuments(device.context)).toEqual([]);
});

test('deletes a draft after asking', async () => {
  const editor = await openEditor(device.context, {type: 'order', customerId: customer.id});
  await editor.saveDraft();
  const draftId = editor.state.content.id;
  await renderEditor({draftId});

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
  expect((await device.repositories.rows.getById('drafts', draftId)).deleted).toBe(true);
});

test('says why a converted order cannot be converted again', async () => {
  const {id: sourceDocId} = await confirmSale(device, {type: 'order', customer, product: coffee});
  await (await openEditor(device.context, {type: 'invoice', sourceDocId})).confirmDocument();

  await renderEditor({type: 'invoice', sourceDocId});

  expect(await screen.findByText(/A1P-2027-000001 can no longer be converted/)).toBeOnTheScreen();
});

test('disables Confirm while the session is read-only', async () => {
  backend.failure = 401;
  device.setConnected(true);

  await renderEditor();

  expect(await screen.findByRole('button', {name: 'Confirm', disabled: true})).toBeOnTheScreen();
});

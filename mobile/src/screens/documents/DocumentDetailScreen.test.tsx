import {fireEvent, screen} from '@testing-library/react-native';
import {convertDocuments} from '@trajin/domain';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {confirmDocument} from '../../services/documents/confirmDocument.ts';

let company, device, customer, product;

beforeEach(async () => {
  company = await createFakeCompany();
  device = company.device;
  device.currentTime = TEST_TIME;
  customer = await addCustomer(device);
  product = await addProduct(device);
});

function renderDetail({id}, options = {}, viewingDevice = device) {
  return renderApp(viewingDevice, {screen: 'DocumentDetail', params: {documentId: id}, ...options});
}

async function listActions() {
  await screen.findByRole('button', {name: 'Print'});
  const labels = screen.getAllByRole('button').map(button => button.props.accessibilityLabel);
  return labels.filter(label => !/^(Back|Customer:|View PDF|Tax breakdown)/.test(label));
}

describe('an invoice', () => {
  test('can be saved, shared, rectified, cancelled, printed and collected, but not edited or deleted', async () => {
    await renderDetail(await confirmSale(device, {customer, product}));

    expect(await listActions()).toEqual(['Save PDF', 'Share', 'Rectify', 'Cancel invoice', 'Print', 'Collect']);
  });

  test('cannot be rectified or cancelled by another seller', async () => {
    const invoice = await confirmSale(device, {customer, product});
    await device.syncNow();
    await renderDetail(invoice, {}, await company.addMember('seller'));

    expect(await listActions()).toEqual(['Save PDF', 'Share', 'Print', 'Collect']);
  });

  test('offers a full invoice if it is simplified', async () => {
    await renderDetail(await confirmSale(device, {customer: null, product}));

    expect(await listActions()).toContain('Issue full invoice');
  });

  test('shows its PDF beside the summary on a tablet', async () => {
    await renderDetail(await confirmSale(device, {customer, product}), {viewport: 'tablet'});

    expect(await screen.findByRole('img', {name: 'PDF preview'})).toBeOnTheScreen();
  });

  test('shows its PDF on request on a phone', async () => {
    await renderDetail(await confirmSale(device, {customer, product}));

    await pressButton('View PDF');

    expect(await screen.findByRole('img', {name: 'PDF preview'})).toBeOnTheScreen();
  });

  test('keeps its QR on a device that cannot draw the PDF', async () => {
    await renderDetail(await confirmSale(device, {customer, product}), {
      viewport: 'tablet',
      deviceState: {canDrawPdf: false},
    });

    await screen.findByText('This device cannot show the PDF');

    expect(screen.getByRole('img', {name: 'Tax QR code'})).toBeOnTheScreen();
  });

  test('is saved if sharing is unavailable', async () => {
    const {deviceState} = await renderDetail(await confirmSale(device, {customer, product}), {
      deviceState: {canShare: false},
    });

    await pressButton('Share');
    await screen.findByText('Sharing is not available, so the PDF was saved to your files.');

    expect(deviceState.savedFiles).toMatchObject([
      {fileName: 'Invoice-A1-2027-000001.pdf', mimeType: 'application/pdf'},
    ]);
  });

  test('is one tap from its payment', async () => {
    await renderDetail(await confirmSale(device, {customer, product}));

    await pressButton('Collect');

    expect(await screen.findByRole('button', {name: 'Record payment'})).toBeOnTheScreen();
  });
});

describe('an order', () => {
  test('can be converted to a delivery note or an invoice, or cancelled', async () => {
    await renderDetail(await confirmSale(device, {type: 'order', customer, product}));

    expect(await listActions()).toEqual([
      'Save PDF',
      'Share',
      'Convert to invoice',
      'Cancel order',
      'Print',
      'Convert to delivery note',
    ]);
  });

  test('shows the reason for its cancellation', async () => {
    await renderDetail(await confirmSale(device, {type: 'order', customer, product}));

    await pressButton('Cancel order');
    await fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), 'Closed for works');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled on 8 Jan 2027. Closed for works')).toBeOnTheScreen();
  });

  test('opens from its partial delivery and shows what is left', async () => {
    const order = await confirmSale(device, {type: 'order', customer, product, qty: '5'});
    const delivery = convertDocuments([await device.repositories.documents.getById(order.id)], 'deliveryNote');
    await renderDetail(await confirmDocument(device.context, {...delivery, lines: [{...delivery.lines[0], qty: '3'}]}));

    await pressButton(/A1P-2027-000001/);

    expect(await screen.findByText('2 left to deliver')).toBeOnTheScreen();
  });
});

test('does not let a seller invoice the delivery note of a monthly customer', async () => {
  const monthlyCustomer = await addCustomer(device, {invoicingMode: 'monthly'});
  await device.syncNow();
  const sellerDevice = await company.addMember('seller');
  await renderDetail(
    await confirmSale(sellerDevice, {type: 'deliveryNote', customer: monthlyCustomer, product}),
    {},
    sellerDevice,
  );

  expect(await listActions()).toEqual(['Save PDF', 'Share', 'Return goods', 'Print']);
});

import {screen, userEvent, waitFor} from '@testing-library/react-native';
import pdfMake from 'pdfmake/build/pdfmake.js';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {decodeReceipt} from '../../../../dev/testing/decodeReceipt.ts';
import {addCustomer, addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {updatePrinterSettings} from '../../services/receipts/printerSettings.ts';

let device, invoice;

beforeEach(async () => {
  ({device} = await createFakeCompany());
  device.currentTime = TEST_TIME;
  invoice = await confirmSale(device, {customer: await addCustomer(device), product: await addProduct(device)});
});

const pairPrinter = () =>
  updatePrinterSettings(device.platform.keyValueStore, {printer: {id: 'printer-1', name: 'MTP-II'}});

describe('Print', () => {
  const renderInvoice = deviceState =>
    renderApp(device, {screen: 'DocumentDetail', params: {documentId: invoice.id}, deviceState});

  test('goes to a paired printer in one tap', async () => {
    await pairPrinter();
    const {deviceState} = await renderInvoice();

    await pressButton('Print');
    await screen.findByText('Sent to the printer.');

    expect(decodeReceipt(deviceState.printJobs[0].bytes).text).toContain('INVOICE A1-2027-000001');
  });

  test('opens the print view without a paired printer', async () => {
    await renderInvoice();

    await pressButton('Print');

    expect(await screen.findByRole('img', {name: 'PDF preview'})).toBeOnTheScreen();
  });

  test('explains a failure and offers the PDF', async () => {
    await pairPrinter();
    await renderInvoice({printerProblem: 'bluetoothOff'});

    await pressButton('Print');

    expect(await screen.findByText(/^Turn Bluetooth on/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Open PDF'})).toBeOnTheScreen();
  });
});

describe('the print view', () => {
  async function renderPrintView(conditions) {
    const {deviceState} = await renderApp(device, {
      screen: 'PdfPreview',
      params: {kind: 'document', id: invoice.id},
      deviceState: conditions,
    });
    await screen.findByRole('img', {name: 'PDF preview'});
    return deviceState;
  }

  test('hands the PDF to the share sheet', async () => {
    const {sharedFiles} = await renderPrintView();

    await pressButton('Print');

    await waitFor(() => expect(sharedFiles).toMatchObject([{fileName: 'Invoice-A1-2027-000001.pdf'}]));
  });

  test('saves the PDF on request', async () => {
    const {savedFiles} = await renderPrintView();

    await pressButton('Save PDF');
    await screen.findByText('PDF saved.');

    expect(savedFiles).toHaveLength(1);
  });

  test('saves the PDF if printing is unavailable', async () => {
    const {savedFiles} = await renderPrintView({canShare: false});

    await pressButton('Print');
    await screen.findByText(/^Sharing is not available/);

    expect(savedFiles).toHaveLength(1);
  });
});

describe('printer settings', () => {
  const renderSettings = deviceState => renderApp(device, {screen: 'PrinterSettings', deviceState});

  test('pairs a printer that a search finds', async () => {
    await renderSettings();

    await pressButton('Search for printers');
    await pressButton(/MTP-II/);

    expect(await screen.findByText('Paired')).toBeOnTheScreen();
  });

  test('prints the test page at the chosen width', async () => {
    await pairPrinter();
    const {deviceState} = await renderSettings();

    await userEvent.press(await screen.findByRole('radio', {name: '80 mm'}));
    await screen.findByRole('radio', {name: '80 mm', checked: true});
    await pressButton('Print test page');
    await screen.findByText('Sent to the printer.');

    expect(decodeReceipt(deviceState.printJobs[0].bytes).text).toMatch(/<={46}>/);
  });

  test('forgets the printer', async () => {
    await pairPrinter();
    await renderSettings();

    await pressButton('Forget printer');

    expect(await screen.findByRole('button', {name: 'Search for printers'})).toBeOnTheScreen();
  });

  test.each([
    [{printers: []}, /^No printer was found/],
    [{printerProblem: 'bluetoothDenied'}, /^Allow Trajín to use Bluetooth/],
  ])('says what to do after a search with %j', async (deviceState, expectedText) => {
    await renderSettings(deviceState);

    await pressButton('Search for printers');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the PDF beside an invoice', () => {
  let createPdf;

  beforeEach(async () => {
    await renderApp(device, {screen: 'DocumentDetail', params: {documentId: invoice.id}, viewport: 'tablet'});
    await screen.findByRole('img', {name: 'PDF preview'});
    createPdf = jest.spyOn(pdfMake, 'createPdf');
  });

  afterEach(() => createPdf.mockRestore());

  test('is saved without being rendered again', async () => {
    await pressButton('Save PDF');
    await screen.findByText('PDF saved.');

    expect(createPdf).not.toHaveBeenCalled();
  });

  test('is not rendered again while another screen has the focus', async () => {
    await pressButton('Rectify');
    await pressButton('Issue rectifying invoice');
    await screen.findByRole('img', {name: 'PDF preview'});

    const renderedTitles = createPdf.mock.calls.map(([definition]) => definition.info.title);
    expect(renderedTitles).toEqual(['Rectifying invoice A1R-2027-000001']);
  });
});

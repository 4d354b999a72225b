import {screen, userEvent} from '@testing-library/react-native';
import {createAlert, createId} from '@trajin/domain';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {addRoute, addStopCustomers, confirmOrder} from '../../../../dev/testing/routeActions.ts';

let device, store, addMember;

beforeEach(async () => {
  ({device, store, addMember} = await createFakeCompany());
  device.currentTime = TEST_TIME;
});

describe('without a route', () => {
  test('says that there is no route', async () => {
    await renderApp(device);

    expect(await screen.findByText('No route today')).toBeVisible();
  });

  test('the first steps mark what is done', async () => {
    await addProduct(device);
    await renderApp(device);

    expect(await screen.findByRole('button', {name: /Add a product/})).toHaveTextContent(/Done/);
    expect(screen.getByRole('button', {name: /Add a customer/})).not.toHaveTextContent(/Done/);
  });

  test('the first steps of a company with an ERP start with its connection', async () => {
    await renderApp((await createFakeCompany({mode: 'erp'})).device);

    expect(await screen.findByText('Connect your ERP')).toBeVisible();
  });

  test('the first steps lead to the certificate that VERI*FACTU needs', async () => {
    await renderApp(device);

    await pressButton(/Upload your digital certificate/);

    expect(await screen.findByRole('heading', {name: 'VERI*FACTU'})).toBeVisible();
  });

  test('the first steps end with the first sale', async () => {
    await issueInvoice(device, null, '10.00');
    await renderApp(device);
    await screen.findByLabelText('Sales today: €10.00');

    expect(screen.queryByText('First steps')).toBeNull();
  });

  test('New sale opens the editor', async () => {
    await renderApp(device);

    await pressButton('New sale');
    await pressButton(/Walk-in sale/);

    expect(await screen.findByRole('button', {name: 'Confirm'})).toBeVisible();
  });

  test('a sole trader sees no van actions', async () => {
    await renderApp(device);
    await screen.findByRole('button', {name: 'New sale'});

    expect(screen.queryByRole('button', {name: /Load van|Close the day/})).toBeNull();
  });

  test.each(['Load van', 'Close the day'])('a seller can open %s', async name => {
    await renderApp(await addMember('seller'));

    await pressButton(name);

    expect(await screen.findByRole('heading', {name})).toBeVisible();
  });

  test('an admin sees the number of open alerts', async () => {
    const details = {productId: createId(), productName: 'Olive oil', warehouseName: 'Van 1', qty: '-2'};
    store.saveRow('alerts', createAlert('negativeStock', createId(), details, TEST_TIME));
    await renderApp(device);

    expect(await screen.findByText('1 open alert')).toBeVisible();
  });

  test('a late delivery says how late it is', async () => {
    const [customer] = await addStopCustomers(device);
    await confirmOrder(device, customer, await addProduct(device), '2027-01-09');
    device.currentTime = new Date('2027-01-11T09:00:00Z');
    await renderApp(device);

    expect(await screen.findByRole('button', {name: /A1P-2027-000001/})).toHaveTextContent(/2 days late/);
  });
});

describe('with a route', () => {
  let customers;

  beforeEach(async () => {
    customers = await addStopCustomers(device);
    await addRoute(device, customers);
  });

  test('an offline sale marks its stop and is the only pending change', async () => {
    const product = await addProduct(device);
    await device.syncNow();
    device.setConnected(false);
    await confirmSale(device, {customer: customers[0], product});
    await renderApp(device);

    expect(await screen.findByRole('button', {name: /Mesón Norte/})).toHaveTextContent(/€12\.10.*Sale/);
    expect(screen.getByLabelText('Pending sync: 1')).toBeVisible();
  });

  test('logging a visit moves on to the following stop', async () => {
    await renderApp(device);

    await pressButton('Log visit to Mesón Norte');
    await pressButton('Save');

    expect(await screen.findByLabelText('Next stop: Bar Centro')).toBeVisible();
  });

  test('says when every stop has been visited', async () => {
    for (const customer of customers) {
      await issueInvoice(device, customer, '10.00');
    }
    await renderApp(device);

    expect(await screen.findByText('Route finished')).toBeVisible();
  });

  test('Directions opens the navigation app at the next stop', async () => {
    const {deviceState} = await renderApp(device);

    await pressButton('Directions');

    expect(deviceState.openedDirections).toMatchObject([{coordinates: {lat: 40.43, lng: -3.7}}]);
  });

  test('Directions says so if there is no navigation app', async () => {
    await renderApp(device, {deviceState: {hasNavigationApp: false}});

    await pressButton('Directions');

    expect(await screen.findByText('This device has no navigation app.')).toBeOnTheScreen();
  });

  test('a due delivery opens its order', async () => {
    await confirmOrder(device, customers[1], await addProduct(device), '2027-01-08');
    await renderApp(device);

    await userEvent.press(await screen.findByRole('radio', {name: 'Deliveries due (1)'}));
    await pressButton(/A1P-2027-000001/);

    expect(await screen.findByRole('button', {name: 'Convert to delivery note'})).toBeVisible();
  });

  test('a tablet shows the stops on a map', async () => {
    await renderApp(device, {viewport: 'tablet'});

    expect(await screen.findByRole('button', {name: 'Stop 3: Café Sur'})).toBeVisible();
  });

  test('a phone does not load the map at first', async () => {
    await renderApp(device);
    await screen.findByLabelText('Next stop: Mesón Norte');

    expect(screen.queryByLabelText('Simulated map', {includeHiddenElements: true})).toBeNull();
  });

  test('a phone loads the map on request', async () => {
    await renderApp(device);

    await pressButton('Today’s map');

    expect(await screen.findByRole('button', {name: 'Stop 3: Café Sur'})).toBeVisible();
  });
});

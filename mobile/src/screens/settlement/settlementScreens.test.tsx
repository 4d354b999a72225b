import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {addProduct, addVanStock, getVanStock} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {collectInvoice, issueInvoice} from '../../../../dev/testing/paymentActions.ts';
import {buildDayClosingInput} from '../../../../dev/testing/paymentBuilders.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {closeDay} from '../../services/settlement/closeDay.ts';

let device;
let addMember;

beforeEach(async () => {
  ({device, addMember} = await createFakeCompany());
});

async function submitClosing() {
  await pressButton('Close the day');
  await screen.findByRole('heading', {name: 'Settlement'});
}

describe('DayClosing', () => {
  test('shows the takings by method', async () => {
    await collectInvoice(device, await issueInvoice(device, null, '12.10'), {method: 'card'});

    await renderApp(device, {screen: 'DayClosing'});

    expect(await screen.findByLabelText('Card: €12.10')).toBeVisible();
  });

  test('shows the cash difference while the count is typed', async () => {
    await collectInvoice(device, await issueInvoice(device, null, '12.10'));
    await renderApp(device, {screen: 'DayClosing'});

    await fireEvent.changeText(await screen.findByLabelText('Counted cash'), '10');

    expect(screen.getByLabelText('Difference: €2.10 short')).toBeVisible();
  });

  test('cash takings must be counted', async () => {
    await collectInvoice(device, await issueInvoice(device, null, '12.10'));
    await renderApp(device, {screen: 'DayClosing'});

    await pressButton('Close the day');

    expect(await screen.findByText('This field is required.')).toBeVisible();
  });

  test('a van count corrects the stock', async () => {
    const product = await addProduct(device);
    await addVanStock(device, product, '10');
    await renderApp(device, {screen: 'DayClosing'});

    await userEvent.press(await screen.findByRole('switch', {name: 'Count the van'}));
    await pressButton('Decrease Café molido');
    await pressButton('Done');
    await submitClosing();

    expect(await getVanStock(device, product)).toBe('9');
  });

  test('a product that should not be in the van is counted through the search', async () => {
    const product = await addProduct(device);
    await renderApp(device, {screen: 'DayClosing'});

    await userEvent.press(await screen.findByRole('switch', {name: 'Count the van'}));
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'cafe');
    await pressButton('Increase Café molido');
    await pressButton('Done');
    await submitClosing();

    expect(await getVanStock(device, product)).toBe('1');
  });

  test('says when the first pull has not brought all the history', async () => {
    device.setConnected(false);
    await device.repositories.localState.setValues({firstPullProgress: {pulledRowCount: 1, totalRowCount: 2}});

    await renderApp(device, {screen: 'DayClosing'});

    expect(await screen.findByText(/^This device is still downloading its history/)).toBeVisible();
  });
});

describe('SettlementList', () => {
  async function closeSellerDay() {
    const sellerDevice = await addMember('seller', 'Luis Prueba');
    await closeDay(sellerDevice.context, buildDayClosingInput({countedCash: '3.00'}));
    await sellerDevice.syncNow();
  }

  test('an admin opens a seller’s settlement', async () => {
    await closeSellerDay();
    await device.syncNow();
    await renderApp(device, {screen: 'SettlementList'});

    await pressButton(/Luis Prueba/);

    expect(await screen.findByLabelText('Difference: €3.00 over')).toBeVisible();
  });

  test('a seller does not see another seller’s settlement', async () => {
    await closeSellerDay();

    await renderApp(await addMember('seller', 'Eva Prueba'), {screen: 'SettlementList'});

    expect(await screen.findByText('No settlements to show')).toBeVisible();
  });
});

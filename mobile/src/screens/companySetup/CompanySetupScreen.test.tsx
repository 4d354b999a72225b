import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {FakeBackend} from '../../../../dev/fakes/backend/fakeBackend.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {TestDevice} from '../../../../dev/testing/testDevice.ts';

async function renderFilledSetup({taxId = 'B12345674'} = {}) {
  const backend = new FakeBackend();
  const account = backend.accounts.createAccount();
  const device = await new TestDevice({httpAdapter: backend.httpAdapter}).signIn(account.tokens);
  await renderApp(device);
  await fireEvent.changeText(await screen.findByLabelText('Company name'), 'Repartos Teide SL');
  await fireEvent.changeText(screen.getByLabelText('Tax ID (NIF)'), taxId);
  await fireEvent.changeText(screen.getByLabelText('Address'), 'Calle del Castillo 4');
  return {account, device};
}

test('creates a standalone VERI*FACTU company by default', async () => {
  const {account} = await renderFilledSetup();

  await pressButton('Create company');
  await screen.findByRole('heading', {name: 'Today'});

  expect(account.store.listRows('companies')).toMatchObject([
    {name: 'Repartos Teide SL', mode: 'standalone', verifactu: true, seriesPrefix: 'A', defaultVat: '21'},
  ]);
});

test('reports a malformed tax ID at its field', async () => {
  await renderFilledSetup({taxId: '1234'});

  await pressButton('Create company');

  expect(await screen.findByHintText('Enter a NIF, NIE or CIF of 9 characters.')).toHaveDisplayValue('1234');
});

test('switches to the general rate of the chosen territory', async () => {
  await renderFilledSetup();

  await pressButton(/^Tax territory/);
  await pressButton('Canary Islands');

  expect(await screen.findByRole('button', {name: 'Default IGIC rate: 7%'})).toBeVisible();
});

test('says that TicketBAI and Navarre are not covered', async () => {
  await renderFilledSetup();

  expect(screen.getByText(/TicketBAI\) and Navarre .* does not cover/)).toBeVisible();
});

test('refuses to turn VERI*FACTU off without the statement', async () => {
  await renderFilledSetup();

  await userEvent.press(screen.getByRole('switch', {name: 'VERI*FACTU'}));
  await pressButton('Create company');

  expect(await screen.findByText('Confirm this statement to turn VERI*FACTU off.')).toBeVisible();
});

test('turns VERI*FACTU off with the statement', async () => {
  const {account} = await renderFilledSetup();

  await userEvent.press(screen.getByRole('switch', {name: 'VERI*FACTU'}));
  await userEvent.press(await screen.findByRole('checkbox', {name: /outside the VERI\*FACTU regime/}));
  await pressButton('Create company');
  await screen.findByRole('heading', {name: 'Today'});

  expect(account.store.listRows('companies')).toMatchObject([{verifactu: false}]);
});

test('keeps the typed values when the server is unreachable', async () => {
  const {device} = await renderFilledSetup();
  device.setConnected(false);

  await pressButton('Create company');
  await screen.findByText('You are offline. Try again when you have a connection.');

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Repartos Teide SL');
});

import {screen, userEvent} from '@testing-library/react-native';
import {addProduct, confirmSale} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {renderApp} from '../../../../dev/testing/renderApp.tsx';

const CERTIFICATE = {
  holderName: 'MARTA RUIZ GIL',
  authorityName: 'Autoridad de pruebas',
  expiresAt: '2027-03-31T22:30:00.000Z',
};
const IDLE_STATUS = {certificate: CERTIFICATE, pendingCount: 0, wait: null};

async function renderSettings(status, now = '2027-01-08T09:00:00Z') {
  const {device, backend} = await createFakeCompany();
  device.currentTime = new Date(now);
  backend.routes['GET /verifactu/status'] = () => ({...IDLE_STATUS, ...status});
  await renderApp(device, {screen: 'VerifactuSettings'});
  return backend;
}

function setStatusAfter(backend, route, status) {
  backend.routes[route] = () => {
    backend.routes['GET /verifactu/status'] = () => status;
    return '';
  };
}

test("shows the certificate's holder and its expiry date in the company's time zone", async () => {
  await renderSettings({});

  expect(await screen.findByLabelText('Holder: MARTA RUIZ GIL')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expires: 1 Apr 2027')).toBeOnTheScreen();
});

test.each([
  ['2027-03-01T22:29:00Z', 'Valid'],
  ['2027-03-01T22:30:00Z', 'Expires soon'],
  ['2027-03-31T22:30:00Z', 'Expired'],
])('at %s, a certificate that expires on 31 March at 22:30 is "%s"', async (now, badgeText) => {
  await renderSettings({}, now);

  expect(await screen.findByText(badgeText)).toBeOnTheScreen();
});

test('warns an admin on Today of a certificate that expires soon', async () => {
  const {device, backend} = await createFakeCompany();
  device.currentTime = new Date('2027-03-15T09:00:00Z');
  backend.routes['GET /verifactu/status'] = () => IDLE_STATUS;

  await renderApp(device);

  expect(await screen.findByText(/The certificate expires within 30 days/)).toBeOnTheScreen();
});

test('says why records wait when there is no certificate', async () => {
  await renderSettings({
    certificate: null,
    pendingCount: 3,
    wait: {reason: 'certificateMissing', message: null, nextAttemptAt: null},
  });

  expect(
    await screen.findByText('Records cannot be sent until you upload the company’s digital certificate.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Records not yet received by AEAT: 3')).toBeOnTheScreen();
});

test('retries a refused submission', async () => {
  const backend = await renderSettings({
    pendingCount: 1,
    wait: {reason: 'requestRefused', message: 'Codigo[4112].', nextAttemptAt: null},
  });
  setStatusAfter(backend, 'POST /verifactu/retry', IDLE_STATUS);

  await userEvent.press(await screen.findByRole('button', {name: 'Try now'}));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('removes the certificate after a confirmation', async () => {
  const backend = await renderSettings({});
  setStatusAfter(backend, 'DELETE /verifactu/certificate', {...IDLE_STATUS, certificate: null});

  await userEvent.press(await screen.findByRole('button', {name: 'Remove'}));
  await userEvent.press(await screen.findByRole('button', {name: 'Remove certificate'}));

  expect(await screen.findByText('Not uploaded')).toBeOnTheScreen();
});

test("shows the device's own count of pending records while offline", async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);
  await confirmSale(device, {customer: null, product: await addProduct(device)});

  await renderApp(device, {screen: 'VerifactuSettings'});

  expect(await screen.findByLabelText('Records not yet received by AEAT: 1')).toBeOnTheScreen();
});

test('does not ask for the certificate as a seller', async () => {
  const seller = await (await createFakeCompany()).addMember('seller');

  await renderApp(seller, {screen: 'VerifactuSettings'});
  await screen.findByLabelText('Records not yet received by AEAT: 0');

  expect(seller.requestLog).not.toContain('GET /verifactu/status');
});

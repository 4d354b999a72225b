import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildConfig} from '@trajin/domain';
import {buildInvoice, buildInvoiceRecord} from '../../../../dev/testing/builders.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {fillField, renderApp} from '../../../../dev/testing/renderApp.tsx';

let device, store;

beforeEach(async () => {
  ({device, store} = await createFakeCompany());
});

const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, {name}));
const getServerConfig = () => buildConfig(store.listRows('configEntries'));

async function saveAndSync(app) {
  await pressControl('button', 'Save');
  await screen.findByText('Settings saved');
  await app.syncNow();
}

describe('company settings', () => {
  const renderForm = deviceState => renderApp(device, {screen: 'CompanySettings', deviceState});

  test('saves an IBAN without its spaces', async () => {
    const app = await renderForm();

    await fillField('IBAN', 'es91 2100 0418 4502 0005 1332');
    await saveAndSync(app);

    expect(store.listRows('companies')[0].iban).toBe('ES9121000418450200051332');
  });

  test('refuses an IBAN with wrong check digits', async () => {
    await renderForm();

    await fillField('IBAN', 'ES00 2100 0418 4502 0005 1332');
    await pressControl('button', 'Save');

    expect(await screen.findByText('Check the IBAN: it is not valid.')).toBeOnTheScreen();
  });

  test('explains that a new prefix applies only to new devices', async () => {
    await renderForm();

    await fillField('Invoice series prefix', 'B');

    expect(await screen.findByText(/This one keeps series A1/)).toBeOnTheScreen();
  });

  test('needs the statement to turn VERI*FACTU off', async () => {
    await renderForm();

    await pressControl('switch', /VERI\*FACTU/);
    await pressControl('button', 'Save');

    expect(await screen.findByText('Confirm this statement to turn VERI*FACTU off.')).toBeOnTheScreen();
  });

  test('locks VERI*FACTU after a production record', async () => {
    const {localState, rows} = device.repositories;
    const registration = await localState.getValue('registration');
    const installation = {...registration.installation, environment: 'production'};
    await localState.setValues({registration: {...registration, installation}});
    await rows.upsertRows('invoiceRecords', [
      {...buildInvoiceRecord(buildInvoice()), submitStatus: 'accepted', attempts: 1, version: 1},
    ]);

    await renderForm();

    await waitFor(() => expect(screen.getByRole('switch', {name: /VERI\*FACTU/})).toBeDisabled());
  });

  test('saves a logo with the type of its content', async () => {
    const app = await renderForm({pickedFile: {fileName: 'logo.png', mimeType: 'image/png', base64: '/9j/4AAQ'}});

    await pressControl('button', 'Choose image');
    await screen.findByRole('button', {name: 'Remove logo'});
    await saveAndSync(app);

    expect(getServerConfig().invoiceLogo).toBe('data:image/jpeg;base64,/9j/4AAQ');
  });

  test('refuses a logo that is neither PNG nor JPEG', async () => {
    await renderForm({pickedFile: {fileName: 'logo.png', mimeType: 'image/png', base64: 'R0lGODlh'}});

    await pressControl('button', 'Choose image');

    expect(await screen.findByText(/^Choose a PNG or JPEG image/)).toBeOnTheScreen();
  });
});

describe('sales settings', () => {
  const renderForm = () => renderApp(device, {screen: 'SalesSettings'});

  test('saves the changed options', async () => {
    const app = await renderForm();

    await pressControl('checkbox', 'Phone');
    await pressControl('switch', /Allow selling without stock/);
    await fillField('Sellers’ maximum discount', '7,5');
    await saveAndSync(app);

    expect(getServerConfig()).toMatchObject({
      requiredFields: ['phone'],
      allowNegativeStock: false,
      maxSellerDiscountPct: '7.5',
    });
  });

  test('refuses a discount above 100%', async () => {
    await renderForm();

    await fillField('Sellers’ maximum discount', '120');
    await pressControl('button', 'Save');

    expect(await screen.findByText('Enter a percentage from 0 to 100.')).toBeOnTheScreen();
  });
});

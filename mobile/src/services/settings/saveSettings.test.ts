import {setConfig} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {getWorkspace} from '../workspace.ts';
import {saveCompanySettings, saveSalesSettings} from './saveSettings.ts';

let device, initial;

const readWorkspace = () => getWorkspace(device.repositories, device.context.userId);

beforeEach(async () => {
  ({device} = await createFakeCompany());
  initial = await readWorkspace();
});

function saveCompany(changes) {
  const settings = {...initial.company, invoiceFooter: null, invoiceLogo: null, ...changes};
  return saveCompanySettings(device.context, {initial, settings});
}

test('keeps an option that changed while the form was open', async () => {
  await setConfig(device, {allowNegativeStock: false});

  await saveSalesSettings(device.context, {initial, settings: {...initial.config, blockOverCreditLimit: true}});

  expect((await readWorkspace()).config).toMatchObject({allowNegativeStock: false, blockOverCreditLimit: true});
});

test('queues nothing when nothing changed', async () => {
  await saveCompany({});

  expect((await device.repositories.syncItems.getCounts()).pendingCount).toBe(0);
});

test('changes the time zone with the territory', async () => {
  await saveCompany({territory: 'canaryIslands', defaultVat: '7'});

  expect((await readWorkspace()).company.timeZone).toBe('Atlantic/Canary');
});

import {addCustomer} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {saveRecipient} from './saveRecipient.ts';

async function saveInEnvironment(environment, fields) {
  const {device} = await createFakeCompany();
  const {localState, rows} = device.repositories;
  const registration = await localState.getValue('registration');
  await localState.setValues({
    registration: {...registration, installation: {...registration.installation, environment}},
  });
  const {id} = await addCustomer(device, {taxId: null, address: null});
  await saveRecipient(device.context, {id, ...fields});
  return rows.getById('customers', id);
}

test('accepts a wrong check character and no address in the test environment', async () => {
  expect(await saveInEnvironment('test', {taxId: 'B12345678', address: null})).toMatchObject({taxId: 'B12345678'});
});

test.each([
  ['taxId', {taxId: 'B12345678', address: 'Calle Mayor 1'}],
  ['address', {taxId: 'B12345674', address: null}],
])('names the field %s when it would still block an invoice in production', async (field, fields) => {
  await expect(saveInEnvironment('production', fields)).rejects.toMatchObject({details: {field}});
});

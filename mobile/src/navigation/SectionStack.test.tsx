import {fireEvent, screen} from '@testing-library/react-native';
import * as v from 'valibot';
import {createFakeCompany} from '../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../dev/testing/renderApp.tsx';
import {Button, FormBody, Screen, TextField, useForm} from '../components/index.ts';
import {SCREENS} from './screens.ts';

function NoteScreen({navigation}) {
  const form = useForm({initialValues: {note: ''}, schema: v.unknown(), onSubmit: () => navigation.goBack()});
  return (
    <Screen title="New note">
      <FormBody form={form}>
        <TextField label="Note" {...form.bindField('note')} />
        <Button label="Open broken screen" onPress={() => navigation.navigate('Broken')} />
      </FormBody>
    </Screen>
  );
}

function BrokenScreen() {
  throw new Error('Simulated render error');
}

beforeEach(async () => {
  Object.assign(SCREENS, {Note: NoteScreen, Broken: BrokenScreen});
  const {device} = await createFakeCompany();
  await renderApp(device, {screen: 'Note'});
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Llamar antes');
});

afterEach(() => jest.restoreAllMocks());

test('Back keeps a changed form if the user chooses to keep editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Llamar antes');
});

test('Back leaves a changed form if the user discards it', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});

test('saving leaves a changed form without asking', async () => {
  await pressButton('Save');

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeVisible();
});

test('a render error keeps the input of the screen under it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressButton('Open broken screen');
  await screen.findByText('Something went wrong');

  await pressButton('Back');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Llamar antes');
});

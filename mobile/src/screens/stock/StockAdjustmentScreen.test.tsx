import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {addProduct, addVanStock} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

beforeEach(async () => {
  const {device} = await createFakeCompany();
  const product = await addProduct(device, {packSize: '24'});
  await addVanStock(device, product, '54');
  await renderApp(device, {screen: 'StockAdjustment', params: {productId: product.id}});
  await screen.findByLabelText('In stock now: 54 ud');
});

test('previews the resulting stock', async () => {
  await fireEvent.changeText(screen.getByLabelText('Boxes'), '1');

  expect(await screen.findByLabelText('After the adjustment: 30 ud')).toBeVisible();
});

test('requires a reason', async () => {
  await fireEvent.changeText(screen.getByLabelText('Boxes'), '1');

  await pressButton('Save');

  expect(await screen.findByHintText('This field is required.')).toHaveAccessibleName('Reason');
});

test('does not read a blank count as 0', async () => {
  await userEvent.press(screen.getByRole('radio', {name: 'Set to'}));
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Recuento');

  await pressButton('Save');

  expect(await screen.findByHintText('This field is required.')).toHaveAccessibleName('Loose units');
});

import {fireEvent, screen} from '@testing-library/react-native';
import {renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {OptionPicker} from './OptionPicker.tsx';

test('searches a long list without regard to accents or case', async () => {
  const labels = [...Array.from({length: 200}, (_, index) => `Ruta ${index}`), 'Ávila'];
  const options = labels.map(label => ({value: label, label}));
  await renderComponent(
    <OptionPicker label="Route" options={options} value={null} onChange={jest.fn()} onDismiss={jest.fn()} />,
  );

  await fireEvent.changeText(screen.getByRole('searchbox'), 'avila');

  expect(await screen.findByRole('button', {name: 'Ávila'})).toBeVisible();
});

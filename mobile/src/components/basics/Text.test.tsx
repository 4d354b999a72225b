import {screen} from '@testing-library/react-native';
import {renderComponent, setViewport} from '../../../../dev/testing/renderApp.tsx';
import {Text} from './Text.tsx';

async function getMaxScale(text, viewport) {
  await renderComponent(<Text>{text}</Text>);
  await setViewport(viewport, 3.571);
  return screen.getByText(text).props.maxFontSizeMultiplier;
}

test('on a phone, text stops growing before its longest word breaks', async () => {
  expect(await getMaxScale('Tarifa de restaurantes', 'phone')).toBeCloseTo(2.34);
});

test('on a tablet, the same text reaches the largest system size', async () => {
  expect(await getMaxScale('Tarifa de restaurantes', 'tablet')).toBeGreaterThan(3.571);
});

test('text doubles in size even if a word cannot fit', async () => {
  expect(await getMaxScale('administracion@distribuciones.test', 'phone')).toBe(2);
});

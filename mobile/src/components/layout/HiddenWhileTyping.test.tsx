import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Text} from 'react-native';
import {renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {HiddenWhileTyping} from './HiddenWhileTyping.tsx';

async function renderWithKeyboard(height) {
  await renderComponent(
    <HiddenWhileTyping>
      <Text>Filter</Text>
    </HiddenWhileTyping>,
  );
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height}}));
}

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide', {})));

test('collapses while the on-screen keyboard is up', async () => {
  await renderWithKeyboard(300);

  expect(screen.getByText('Filter').parent).toHaveStyle({height: 0});
});

test('ignores the toolbar of a hardware keyboard', async () => {
  await renderWithKeyboard(55);

  expect(screen.getByText('Filter').parent).not.toHaveStyle({height: 0});
});

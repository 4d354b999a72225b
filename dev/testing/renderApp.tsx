import {act, fireEvent, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Dimensions} from 'react-native';
import {App} from '../../mobile/App.tsx';
import {UiProvider} from '../../mobile/src/components/UiProvider.tsx';
import {i18n} from '../../mobile/src/i18n/i18n.ts';
import {navigationRef} from '../../mobile/src/navigation/navigationRef.ts';
import type {ScreenName} from '../../mobile/src/navigation/types.ts';
import {createFakeDeviceState, type FakeDeviceState} from '../fakes/platform/deviceState.ts';
import {createFakeDeviceServices} from '../fakes/platform/fakeDeviceServices.tsx';
import {openScreen} from './openScreen.ts';
import type {TestDevice} from './testDevice.ts';
import {VIEWPORTS, type ViewportName} from './viewports.ts';

interface RenderOptions {
  screen?: ScreenName;
  params?: object;
  viewport?: ViewportName;
  fontScale?: number;
  deviceState?: Partial<FakeDeviceState>;
}

interface RenderedApp {
  deviceState: FakeDeviceState;
  /** Pushes and pulls in the rendered app, as the OS's background task does. */
  syncNow(): Promise<void>;
}

/** Resizes the window, as a rotation does. */
export async function setViewport(viewport: ViewportName, fontScale = 1): Promise<void> {
  const metrics = {...VIEWPORTS[viewport], scale: 2, fontScale};
  await act(() => Dimensions.set({window: metrics, screen: metrics}));
}

/** Renders the whole app, in English, on the session and the database of `device`. */
export async function renderApp(device: TestDevice, options: RenderOptions = {}): Promise<RenderedApp> {
  // The sync engine and the queries update the screen at times that no test can wrap in act().
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  const deviceState = createFakeDeviceState(options.deviceState);
  const fakeServices = createFakeDeviceServices(deviceState, device.platform.httpAdapter!);
  await setViewport(options.viewport ?? 'phone', options.fontScale);
  await render(<App platformServices={{...device.platform, ...fakeServices}} />);

  const screenName = options.screen;
  if (screenName) {
    await waitFor(assertNavigationReady, {interval: 10});
    await act(() => openScreen(screenName, options.params));
  }
  return {deviceState, syncNow: fakeServices.runBackgroundTask};
}

function assertNavigationReady(): void {
  if (!navigationRef.isReady()) {
    const texts = screen.queryAllByText(/\w/).map(element => element.children.join(''));
    throw new Error(`The navigation is not ready; the app shows: ${texts.join(' | ')}`);
  }
}

/** Renders one component, in English, with the theme but no session or navigation. */
export async function renderComponent(element: ReactElement, {fontScale = 1} = {}): Promise<void> {
  await i18n.changeLanguage('en');
  await setViewport('phone', fontScale);
  await render(element, {wrapper: UiProvider});
}

/** Waits for the button, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

/** Waits for the field, then replaces its text. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
}

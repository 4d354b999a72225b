import type {ScreenName} from '../../mobile/src/navigation/types.ts';
import type {Tokens} from '../../mobile/src/platform/types.ts';
import type {FakeDeviceState} from '../fakes/platform/deviceState.ts';

/** `window.preview`: steers the preview from the browser's console and from end-to-end tests. */
export interface PreviewControls {
  deviceState: FakeDeviceState;
  /** When set, the next sign-in takes these tokens instead of opening the server's pages. */
  nextTokens: Tokens | null;
  openScreen(name: ScreenName, params?: object): void;
  runBackgroundTask(): Promise<void>;
  setAirplaneMode(isEnabled: boolean): void;
  setLanguage(language: string): Promise<unknown>;
  setTextScale(scale: number): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

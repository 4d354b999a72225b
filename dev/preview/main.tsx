import './reactNativeVersion.ts';
// Before any module that reads Dimensions.
import {setTextScale} from './textScale.ts';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {App} from '../../mobile/App.tsx';
import {version} from '../../mobile/package.json';
import {i18n} from '../../mobile/src/i18n/i18n.ts';
import type {PlatformServices} from '../../mobile/src/platform/types.ts';
import {createFakeDeviceState} from '../fakes/platform/deviceState.ts';
import {createFakeDeviceServices} from '../fakes/platform/fakeDeviceServices.tsx';
import {openScreen} from '../testing/openScreen.ts';
import {browserAuthorization} from './browserAuthorization.ts';
import {browserDatabase} from './browserDatabase.ts';
import {addBrowserFiles} from './browserFiles.ts';
import {browserHttpAdapter, browserNetwork, setAirplaneMode} from './browserNetwork.ts';
import {BrowserPdfView} from './BrowserPdfView.tsx';
import type {PreviewControls} from './controls.ts';
import {loadFonts} from './loadFonts.ts';
import {PREVIEW_PATHS} from './paths.ts';
import {preloadModules} from './preloadModules.ts';

const deviceState = createFakeDeviceState();
const fakeServices = createFakeDeviceServices(deviceState, browserHttpAdapter);
const controls: PreviewControls = {
  deviceState,
  nextTokens: null,
  openScreen,
  runBackgroundTask: fakeServices.runBackgroundTask,
  setAirplaneMode,
  setTextScale,
  setLanguage: language => i18n.changeLanguage(language),
};

const platformServices: PlatformServices = {
  ...fakeServices,
  ...addBrowserFiles(fakeServices, deviceState),
  PdfView: viewProps =>
    deviceState.canDrawPdf ? <BrowserPdfView {...viewProps} /> : <fakeServices.PdfView {...viewProps} />,
  database: browserDatabase,
  keyValueStore: AsyncStorage,
  network: browserNetwork,
  httpAdapter: browserHttpAdapter,
  clock: {getCurrentTime: () => new Date()},
  buildConfig: {serverUrl: window.location.origin + PREVIEW_PATHS.server, appVersion: version},
  deviceInfo: {deviceName: 'Chromium', getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2))},
  authorization: {
    async authorize(options) {
      const {nextTokens} = controls;
      controls.nextTokens = null;
      return nextTokens ?? browserAuthorization.authorize(options);
    },
  },
};

window.preview = controls;
await loadFonts();
AppRegistry.registerComponent('Trajin', () => () => <App platformServices={platformServices} />);
// react-native-web takes an element where React Native takes a number.
AppRegistry.runApplication('Trajin', {rootTag: document.getElementById('root') as never, initialProps: {}});
if (import.meta.env.DEV) {
  void preloadModules();
}

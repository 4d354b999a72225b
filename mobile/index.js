// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './App.tsx';
import {nativePlatformServices} from './src/platform/nativePlatformServices.ts';

function NativeApp() {
  return <App platformServices={nativePlatformServices} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);

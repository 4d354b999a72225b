import {MAPBOX_ACCESS_TOKEN, SERVER_URL} from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {createAuthorizationService} from './authorization.ts';
import {backgroundScheduler} from './backgroundScheduler.ts';
import {createBuildConfig} from './buildConfig.ts';
import {databaseService} from './database.ts';
import {AndroidDatePicker} from './datePicker/AndroidDatePicker.tsx';
import {IosDatePicker} from './datePicker/IosDatePicker.tsx';
import {getDeviceInfo} from './deviceInfo.ts';
import {fileService} from './files/fileService.ts';
import {shareService} from './files/shareService.ts';
import {locationService} from './location.ts';
import {createMapView} from './map/createMapView.tsx';
import {createNetworkService} from './network.ts';
import {AndroidPdfView} from './pdf/AndroidPdfView.tsx';
import {IosPdfView} from './pdf/IosPdfView.tsx';
import {printerService} from './printer/printerService.ts';
import {ScannerView} from './scanner/ScannerView.tsx';
import type {PlatformServices} from './types.ts';

const buildConfig = createBuildConfig({serverUrl: SERVER_URL, isDebugBuild: __DEV__});

export const nativePlatformServices: PlatformServices = {
  database: databaseService,
  // iOS excludes the default instance from backups, but not one made by createAsyncStorage().
  keyValueStore: AsyncStorage,
  buildConfig,
  deviceInfo: getDeviceInfo(),
  authorization: createAuthorizationService(buildConfig.serverUrl),
  network: createNetworkService(),
  clock: {getCurrentTime: () => new Date()},
  backgroundScheduler,
  location: locationService,
  files: fileService,
  share: shareService,
  printer: printerService,
  MapView: createMapView(MAPBOX_ACCESS_TOKEN),
  PdfView: Platform.OS === 'ios' ? IosPdfView : AndroidPdfView,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  ScannerView,
};

import {DomainError} from '@trajin/domain';
import type {AxiosAdapter} from 'axios';
import {assertFileSize} from '../../../mobile/src/platform/files/fileSize.ts';
import type {
  CorePlatformServices,
  FileContent,
  FileService,
  PlatformServices,
  PrinterService,
} from '../../../mobile/src/platform/types.ts';
import type {FakeDeviceState} from './deviceState.ts';
import {FakeDatePicker} from './FakeDatePicker.tsx';
import {createFakeDownloadAdapter} from './fakeDownloadAdapter.ts';
import {FakeMapView} from './FakeMapView.tsx';
import {FakePdfView} from './FakePdfView.tsx';
import {FakeScannerView} from './FakeScannerView.tsx';

interface FakeDeviceServices extends Omit<PlatformServices, keyof CorePlatformServices> {
  /** Runs the task that the app scheduled, which is a sync. */
  runBackgroundTask(): Promise<void>;
}

function createFakeFiles(state: FakeDeviceState, httpAdapter: AxiosAdapter): FileService {
  return {
    createDownloadAdapter: file => createFakeDownloadAdapter(httpAdapter, file),
    async pickFile({maxBytes}) {
      assertFileSize(atob(state.pickedFile?.base64 ?? '').length, maxBytes);
      return state.pickedFile;
    },
    async saveFile(file) {
      state.savedFiles.push(file as FileContent);
      return 'saved';
    },
  };
}

function createFakePrinter(state: FakeDeviceState): PrinterService {
  function throwProblem(problem: string): never {
    throw new DomainError(problem, `printerProblem is ${problem}`);
  }
  return {
    async scanPrinters(onDiscover) {
      if (state.printerProblem !== null && state.printerProblem !== 'printerUnreachable') {
        throwProblem(state.printerProblem);
      }
      state.printers.forEach(printer => onDiscover(printer));
    },
    async printBytes(printerId, bytes) {
      if (state.printerProblem !== null) {
        throwProblem(state.printerProblem);
      }
      state.printJobs.push({printerId, bytes: [...bytes]});
    },
  };
}

/** Stand-ins for the device features. They use only React Native primitives, so they run in Jest and in the preview. */
export function createFakeDeviceServices(state: FakeDeviceState, httpAdapter: AxiosAdapter): FakeDeviceServices {
  let backgroundTask: (() => Promise<void>) | undefined;
  return {
    runBackgroundTask: async () => backgroundTask?.(),
    backgroundScheduler: {
      async schedulePeriodicTask(task) {
        backgroundTask = task;
      },
    },
    location: {
      getCurrentPosition: async () => state.position,
      async openDirections(destination) {
        state.openedDirections.push(destination);
        return state.hasNavigationApp;
      },
    },
    files: createFakeFiles(state, httpAdapter),
    share: {
      async shareFile(file) {
        if (!state.canShare) {
          return 'unavailable';
        }
        state.sharedFiles.push(file as FileContent);
        return 'shared';
      },
    },
    printer: createFakePrinter(state),
    MapView: viewProps => <FakeMapView {...viewProps} areTilesReachable={state.areTilesReachable} />,
    PdfView: viewProps => <FakePdfView {...viewProps} canDrawPdf={state.canDrawPdf} />,
    ScannerView: viewProps => <FakeScannerView {...viewProps} cameraProblem={state.cameraProblem} />,
    DatePicker: FakeDatePicker,
  };
}

import type {Coordinates, FileContent, PositionResult, PrinterDevice} from '../../../mobile/src/platform/types.ts';

/** Plain data behind the fake services. Tests set the conditions and read the records. */
export interface FakeDeviceState {
  // Conditions
  position: PositionResult;
  hasNavigationApp: boolean;
  areTilesReachable: boolean;
  canShare: boolean;
  canDrawPdf: boolean;
  cameraProblem: 'denied' | 'noCamera' | null;
  printerProblem: 'bluetoothDenied' | 'bluetoothOff' | 'printerUnreachable' | null;
  printers: PrinterDevice[];
  /** What the file picker returns; null is a cancellation. */
  pickedFile: FileContent | null;
  // Records
  sharedFiles: FileContent[];
  savedFiles: FileContent[];
  printJobs: {printerId: string; bytes: number[]}[];
  openedDirections: {coordinates: Coordinates | null; address: string | null}[];
}

export function createFakeDeviceState(overrides: Partial<FakeDeviceState> = {}): FakeDeviceState {
  return {
    position: {status: 'available', coordinates: {lat: 40.4168, lng: -3.7038}},
    hasNavigationApp: true,
    areTilesReachable: true,
    canShare: true,
    canDrawPdf: true,
    cameraProblem: null,
    printerProblem: null,
    printers: [{id: 'printer-1', name: 'MTP-II'}],
    pickedFile: null,
    sharedFiles: [],
    savedFiles: [],
    printJobs: [],
    openedDirections: [],
    ...overrides,
  };
}

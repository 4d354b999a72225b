// The device features that the app uses. `mobile/index.js` hands in the native implementations.
import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, if it has any. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Opens or creates the file `databaseName`, in a directory that the OS does not back up. */
  openConnection(databaseName: string): Promise<SqliteConnection>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface BuildConfig {
  /** Without a trailing slash. It is also the OIDC issuer. */
  serverUrl: string;
  appVersion: string;
}

export interface DeviceInfo {
  /** Shown to admins in the list of installations. */
  deviceName: string;
  /** The user's preferred languages as ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface AuthorizationService {
  /** Runs the code flow with PKCE in the system browser. Resolves to null if the user closes it. */
  authorize(options: {language: string}): Promise<Tokens | null>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface BackgroundScheduler {
  /** Asks the OS to run `task` periodically while the app is not in the foreground. Best effort. */
  schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type PositionResult = {status: 'available'; coordinates: Coordinates} | {status: 'denied' | 'unavailable'};

export interface LocationService {
  /** Asks for permission if necessary. */
  getCurrentPosition(): Promise<PositionResult>;
  /** Opens the device's navigation app. Resolves to false if there is none. */
  openDirections(destination: {coordinates: Coordinates | null; address: string | null}): Promise<boolean>;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** Drawn inside the marker, such as a stop's position. */
  label: string;
  accessibilityLabel: string;
  color: string;
  labelColor: string;
}

export interface MapViewProps {
  /** The camera fits them; with none it shows `userPosition`, or else Spain. */
  markers: MapMarker[];
  userPosition: Coordinates | null;
  isDark: boolean;
  onMarkerPress?(markerId: string): void;
  onMapPress?(coordinates: Coordinates): void;
  /** The style or the tiles could not be loaded. */
  onLoadError(): void;
}

export interface PdfViewProps {
  pdfBase64: string;
  accessibilityLabel: string;
  /** The WebView cannot draw the PDF. */
  onError(): void;
}

/** Shown while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  language: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** A camera view that fills its parent and asks for permission when it mounts. */
export interface ScannerViewProps {
  onScan(barcode: string): void;
  onUnavailable(reason: 'denied' | 'noCamera'): void;
}

export interface FileDescription {
  fileName: string;
  mimeType: string;
}

export interface FileContent extends FileDescription {
  base64: string;
}

/** A download that is in the device's cache directory under its `fileName`. */
export interface DownloadedFile extends FileDescription {
  isDownloaded: true;
}

export type ExportedFile = FileContent | DownloadedFile;

export type FileKind = 'spreadsheet' | 'certificate' | 'image';

export interface FileService {
  /** Resolves to null if the user cancels. Throws DomainError `fileTooLarge`, before reading, past `maxBytes`. */
  pickFile(options: {kind: FileKind; maxBytes: number}): Promise<FileContent | null>;
  /** Writes `file` where the user's file manager shows it. */
  saveFile(file: ExportedFile): Promise<'saved' | 'cancelled'>;
  /** For a response that is too large for memory. The adapter stores it as `file`; its data is the ExportedFile. */
  createDownloadAdapter(file: FileDescription): AxiosAdapter;
}

export interface ShareService {
  /** Opens the system share sheet, which also holds the system's print target. */
  shareFile(file: ExportedFile): Promise<'shared' | 'cancelled' | 'unavailable'>;
}

export interface PrinterDevice {
  id: string;
  name: string;
}

/** Bluetooth LE receipt printers. Throws DomainError `bluetoothDenied`, `bluetoothOff` or `printerUnreachable`. */
export interface PrinterService {
  /** Scans for a few seconds and calls `onDiscover` once per device. */
  scanPrinters(onDiscover: (printer: PrinterDevice) => void): Promise<void>;
  printBytes(printerId: string, bytes: Uint8Array): Promise<void>;
}

export interface Clock {
  getCurrentTime(): Date;
}

/** What the session, the database and the sync engine need. None of it draws anything. */
export interface CorePlatformServices {
  database: DatabaseService;
  keyValueStore: KeyValueStore;
  buildConfig: BuildConfig;
  deviceInfo: DeviceInfo;
  authorization: AuthorizationService;
  network: NetworkService;
  clock: Clock;
  /** The transport of every server request. axios selects XMLHttpRequest when it is absent. */
  httpAdapter?: AxiosAdapter;
}

export interface PlatformServices extends CorePlatformServices {
  backgroundScheduler: BackgroundScheduler;
  location: LocationService;
  files: FileService;
  share: ShareService;
  printer: PrinterService;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}

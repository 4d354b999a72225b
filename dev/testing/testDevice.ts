import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {Repositories} from '../../mobile/src/database/repositories/index.ts';
import type {CorePlatformServices, KeyValueStore, Tokens} from '../../mobile/src/platform/types.ts';
import type {ServiceContext} from '../../mobile/src/services/serviceContext.ts';
import {AppRuntime} from '../../mobile/src/services/session/appRuntime.ts';
import {getWorkspace, type Workspace} from '../../mobile/src/services/workspace.ts';
import type {SyncStatus} from '../../mobile/src/store/syncStore.ts';
import {createMemoryDatabaseService} from '../fakes/nodeDatabase.ts';

/** Give `serverUrl` for the real server, or `httpAdapter` for the fake backend. */
export type TestDeviceOptions = Partial<CorePlatformServices> & {serverUrl?: string};

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/** The app without its screens. It syncs only when told to. */
export class TestDevice {
  /** Spread it into the PlatformServices of `App` to open this device's session and data on screen. */
  readonly platform: CorePlatformServices;
  /** `METHOD /path` of each request that left the device. */
  readonly requestLog: string[] = [];
  runtime: AppRuntime;
  /** The device's clock; null follows the system clock. */
  currentTime: Date | null = null;
  /** The server processes the next request to this path, and its response is lost. */
  lostResponsePath: string | null = null;
  private isConnected = true;
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private signInTokens: Tokens | null = null;

  constructor({serverUrl = 'http://localhost', httpAdapter, ...overrides}: TestDeviceOptions) {
    this.platform = {
      database: createMemoryDatabaseService(),
      keyValueStore: createMemoryKeyValueStore(),
      buildConfig: {serverUrl, appVersion: '1.0.0'},
      deviceInfo: {deviceName: 'Tablet', getLanguageCodes: () => ['en']},
      authorization: {authorize: async () => this.signInTokens},
      clock: {getCurrentTime: () => this.currentTime ?? new Date()},
      network: {
        subscribe: listener => {
          this.networkListeners.add(listener);
          listener(this.isConnected);
          return () => this.networkListeners.delete(listener);
        },
      },
      httpAdapter: this.wrapAdapter(httpAdapter ?? getAdapter('http')),
      ...overrides,
    };
    this.runtime = new AppRuntime(this.platform);
  }

  /** The first parameter of every use case. */
  get context(): ServiceContext {
    return this.runtime.sessionStore.getState().context!;
  }

  get repositories(): Repositories {
    return this.context.database.repositories;
  }

  get syncStatus(): SyncStatus {
    return this.runtime.syncStore.getState();
  }

  getWorkspace(): Promise<Workspace> {
    return getWorkspace(this.repositories, this.context.userId);
  }

  /** Signs in with `tokens` and runs the first sync, if the account has a company. */
  async signIn(tokens: Tokens): Promise<this> {
    this.signInTokens = tokens;
    await this.runtime.signIn('en');
    await this.syncNow();
    return this;
  }

  syncNow(): Promise<void> {
    return this.runtime.syncNow();
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.networkListeners.forEach(listener => listener(isConnected));
  }

  /** Starts the app again from its stored session and database. */
  async restartApp(): Promise<void> {
    await this.runtime.dispose();
    this.runtime = new AppRuntime(this.platform);
    await this.runtime.restoreSession();
  }

  private wrapAdapter(sendRequest: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.isConnected) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      this.requestLog.push(`${config.method!.toUpperCase()} ${config.url}`);
      const response = await sendRequest(config);
      if (config.url === this.lostResponsePath) {
        this.lostResponsePath = null;
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return response;
    };
  }
}

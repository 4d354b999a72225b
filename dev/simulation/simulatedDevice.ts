import type {Role} from '@trajin/domain';
import {TestDevice} from '../testing/testDevice.ts';
import type {TestServer} from '../testing/testServer.ts';
import type {FaultyNetwork} from './faultyNetwork.ts';
import {FaultyStorage} from './faultyStorage.ts';

interface DeviceSettings {
  name: string;
  userId: string;
  role: Role;
  network: FaultyNetwork;
}

/** One install of the app, on an empty database. */
export class SimulatedDevice extends TestDevice {
  readonly settings: DeviceSettings;
  readonly storage: FaultyStorage;
  clockSkewMs = 0;
  /** The current sign-in; null if there is none or the server has ended it. */
  grantId: string | null = null;
  private readonly server: TestServer;

  constructor(server: TestServer, settings: DeviceSettings) {
    const storage = new FaultyStorage();
    super({serverUrl: server.url, httpAdapter: settings.network.httpAdapter, database: storage});
    this.server = server;
    this.settings = settings;
    this.storage = storage;
    this.updateClock();
  }

  get canWrite(): boolean {
    const {status, isReadOnly} = this.runtime.sessionStore.getState();
    return status === 'ready' && !isReadOnly && this.syncStatus.canSell;
  }

  updateClock(): void {
    this.currentTime = new Date(this.server.clock.getCurrentTime().getTime() + this.clockSkewMs);
  }

  /** Signs in and runs the first sync. */
  async startSession(): Promise<void> {
    const tokens = await this.server.issueTokens(this.settings.userId);
    await this.signIn(tokens);
    this.grantId = tokens.grantId;
  }

  /** As a user would: after a sign-in if the server has ended the previous one. */
  signInOrSync(): Promise<void> {
    return this.grantId === null ? this.startSession() : this.syncNow();
  }
}

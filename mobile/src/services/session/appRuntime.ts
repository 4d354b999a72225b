import {DomainError, type CompanySetup, type Profile} from '@trajin/domain';
import {fetchProfile, postCompany} from '../../api/accountApi.ts';
import {ApiClient} from '../../api/client.ts';
import type {AppDatabase} from '../../database/database.ts';
import type {CorePlatformServices, Tokens} from '../../platform/types.ts';
import {createSessionStore, SIGNED_OUT_STATE} from '../../store/sessionStore.ts';
import {createSyncStore} from '../../store/syncStore.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {registerInstallation} from '../sync/registration.ts';
import type {SyncContext} from '../sync/syncContext.ts';
import {SyncEngine} from '../sync/syncEngine.ts';
import {SyncScheduler} from '../sync/syncScheduler.ts';
import {CompanyDatabases, storeMembership} from './companyDatabases.ts';
import {deleteSession, loadSession, saveSession} from './storedSession.ts';

/** The app without its screens: the session, the company's database and the sync engine. */
export class AppRuntime {
  readonly sessionStore = createSessionStore();
  readonly syncStore = createSyncStore();
  private readonly scheduler = new SyncScheduler(() => this.syncNow(), this.syncStore.getState);
  private readonly platform: CorePlatformServices;
  private readonly databases: CompanyDatabases;
  private api: ApiClient | null = null;
  private engine: SyncEngine | null = null;

  constructor(platform: CorePlatformServices) {
    this.platform = platform;
    this.databases = new CompanyDatabases(platform.database);
  }

  /** Opens the cached session, if there is one, without using the network. A failure sets the status `startFailed`. */
  async restoreSession(): Promise<void> {
    try {
      const session = await loadSession(this.platform.keyValueStore);
      if (session && (await this.databases.canOpenOffline(session.profile))) {
        await this.activateSession(this.createApiClient(session.tokens), session.profile, session.isReadOnly);
      } else {
        this.sessionStore.setState(SIGNED_OUT_STATE);
      }
    } catch (startError) {
      this.sessionStore.setState({status: 'startFailed', startError});
    }
  }

  /** Syncs after each write, on reconnect and on a timer, until the returned function is called. */
  startAutomaticSync(): () => void {
    this.scheduler.start();
    const unsubscribe = this.platform.network.subscribe(isConnected => {
      this.syncStore.setState({isConnected});
      if (isConnected) {
        this.requestSync();
      }
    });
    return () => {
      unsubscribe();
      this.scheduler.stop();
    };
  }

  /** Starts an automatic sync, for example when the app returns to the foreground. */
  requestSync(): void {
    this.scheduler.requestSync();
  }

  async syncNow(): Promise<void> {
    if (this.sessionStore.getState().isReadOnly) {
      throw new DomainError('signInRequired', 'The session is read-only: the server refused its refresh token');
    }
    await this.engine?.runSync();
  }

  /** Does nothing if the user closes the browser. If it fails, the previous session, if any, stays as it was. */
  async signIn(language: string): Promise<void> {
    const tokens = await this.platform.authorization.authorize({language});
    if (tokens) {
      const api = this.createApiClient(tokens);
      await this.enterSession(api, await fetchProfile(api));
    }
  }

  async setUpCompany(setup: CompanySetup): Promise<void> {
    const api = this.getApiClient();
    await this.enterSession(api, await postCompany(api, setup));
  }

  /** Throws DomainError `signInRequired` when no one is signed in. */
  getApiClient(): ApiClient {
    if (!this.api) {
      throw new DomainError('signInRequired', 'No session is active');
    }
    return this.api;
  }

  /** Keeps the database and its unsynced items. */
  async signOut(): Promise<void> {
    const api = this.api;
    await this.deactivateSession();
    await deleteSession(this.platform.keyValueStore);
    this.sessionStore.setState(SIGNED_OUT_STATE);
    // Signing out must work offline. The device no longer holds the tokens, and they expire on the server.
    api?.revokeTokens().catch(() => {});
  }

  async dispose(): Promise<void> {
    this.scheduler.stop();
    await this.deactivateSession();
    await this.databases.closeAll();
  }

  private createApiClient(tokens: Tokens): ApiClient {
    const api: ApiClient = new ApiClient(this.platform, tokens, {
      onTokensRefreshed: () => this.updateSession(api, {isReadOnly: false}),
      onRefreshRefused: () => this.updateSession(api, {isReadOnly: true}),
    });
    return api;
  }

  private async updateSession(api: ApiClient, {isReadOnly}: {isReadOnly: boolean}): Promise<void> {
    const {profile} = this.sessionStore.getState();
    if (api === this.api && profile) {
      this.sessionStore.setState({isReadOnly});
      await saveSession(this.platform.keyValueStore, {tokens: api.tokens, profile, isReadOnly});
    }
  }

  private async enterSession(api: ApiClient, profile: Profile): Promise<void> {
    // Registration can requeue items, which must not happen in the middle of the previous session's sync.
    await this.engine?.waitUntilIdle();
    if (profile.membership) {
      const database = await this.databases.getDatabase(profile.membership.company.id);
      await storeMembership(database, profile.membership);
      await registerInstallation(this.createSyncContext(api, database, profile));
    }
    await saveSession(this.platform.keyValueStore, {tokens: api.tokens, profile, isReadOnly: false});
    await this.activateSession(api, profile, false);
  }

  private async activateSession(api: ApiClient, profile: Profile, isReadOnly: boolean): Promise<void> {
    if (api !== this.api) {
      await this.deactivateSession();
      this.api = api;
    }
    const context = profile.membership && (await this.openCompany(api, profile, profile.membership.company.id));
    this.syncStore.setState({errorCode: isReadOnly ? 'signInRequired' : null});
    this.sessionStore.setState({status: context ? 'ready' : 'needsCompany', profile, isReadOnly, context});
    this.requestSync();
  }

  private async openCompany(api: ApiClient, profile: Profile, companyId: string): Promise<ServiceContext> {
    const database = await this.databases.getDatabase(companyId);
    const registration = await database.repositories.localState.getValue('registration');
    api.installationId = registration!.installation.id;
    const syncContext = this.createSyncContext(api, database, profile);
    const engine = new SyncEngine(syncContext, this.syncStore);
    await engine.publishChange();
    this.engine = engine;
    return {
      ...syncContext,
      appVersion: this.platform.buildConfig.appVersion,
      isReadOnly: () => this.sessionStore.getState().isReadOnly,
      syncNow: () => this.syncNow(),
      notifyLocalWrite: async () => {
        // The write has committed, so a failure to read the counters must not be reported as a failed write.
        await Promise.allSettled([engine.publishChange()]);
        this.requestSync();
      },
    };
  }

  private createSyncContext(api: ApiClient, database: AppDatabase, {account}: Profile): SyncContext {
    return {
      api,
      database,
      userId: account.id,
      clock: this.platform.clock,
      deviceName: this.platform.deviceInfo.deviceName,
    };
  }

  private async deactivateSession(): Promise<void> {
    const {api, engine} = this;
    this.api = null;
    this.engine = null;
    api?.abortRequests();
    await engine?.waitUntilIdle();
  }
}

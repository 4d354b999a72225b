import type {TestAccount} from '../../dev/server/testAccounts.ts';
import type {TestDevice} from '../../dev/testing/testDevice.ts';
import type {TestServer} from '../../dev/testing/testServer.ts';
import type {BrowserApp} from '../support/browserApp.ts';

export interface SceneContext {
  /** Signed in as the demo company's admin: at Today, online, in English, on a landscape tablet. */
  app: BrowserApp;
  /** The same admin on a device in Node, for finding and arranging data. */
  device: TestDevice;
  server: TestServer;
  admin: TestAccount;
  seller: TestAccount;
  /** Launches a fresh install, and signs `account` in if one is given. */
  openApp(account?: TestAccount): Promise<BrowserApp>;
}

/** Brings a screen into view. It returns the app to capture if that is not `context.app`. */
type Scene = (context: SceneContext) => Promise<BrowserApp | void>;

/** Each file in scenes/ exports one, named `scenes`. Its keys start the names of the image files. */
export type SceneTable = Record<string, Scene>;

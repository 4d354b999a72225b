import type {Locator, Page} from '@playwright/test';
import type {FakeDeviceState} from '../../dev/fakes/platform/deviceState.ts';
import type {} from '../../dev/preview/controls.ts';
import type {ScreenName} from '../../mobile/src/navigation/types.ts';
import type {Tokens} from '../../mobile/src/platform/types.ts';

/** The app in a browser context of its own, which stands for one device. */
export class BrowserApp {
  readonly page: Page;
  readonly uncaughtErrors: Error[] = [];
  private readonly previewUrl: string;

  constructor(page: Page, previewUrl: string) {
    this.page = page;
    this.previewUrl = previewUrl;
    page.on('pageerror', error => this.uncaughtErrors.push(error));
  }

  /** Starts the app, or kills it and starts it again. The session, the database and airplane mode persist. */
  async launch(): Promise<void> {
    await this.page.goto(this.previewUrl);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Presses Sign in and answers with the tokens instead of the server's pages. */
  async startSignIn({accessToken, refreshToken}: Tokens): Promise<void> {
    await this.page.evaluate(
      tokens => {
        window.preview.nextTokens = tokens;
      },
      {accessToken, refreshToken},
    );
    await this.getButton('Sign in').click();
  }

  /** Also waits for Today or Company setup. */
  async signIn(tokens: Tokens): Promise<void> {
    await this.startSignIn(tokens);
    await this.page
      .getByRole('heading', {name: /^(Today|Company setup)$/})
      .first()
      .waitFor();
  }

  /** Presses Sign in and fills in the server's own page. */
  async signInWithPassword({email, password}: {email: string; password: string}): Promise<void> {
    const popupPromise = this.page.waitForEvent('popup');
    await this.getButton('Sign in').click();
    const popup = await popupPromise;
    await popup.getByLabel('Email').fill(email);
    await popup.getByLabel('Password').fill(password);
    // The popup closes itself, which would fail a click that waits for the navigation.
    await popup.getByRole('button', {name: 'Sign in'}).click({noWaitAfter: true});
  }

  openScreen(name: ScreenName, params?: object): Promise<void> {
    return this.page.evaluate(route => window.preview.openScreen(route.name, route.params), {name, params});
  }

  async openMenuSection(label: string): Promise<void> {
    await this.getButton('Open menu').click();
    await this.page.getByRole('dialog').getByRole('button', {name: label, exact: true}).click();
  }

  goOffline(): Promise<void> {
    return this.page.evaluate(() => window.preview.setAirplaneMode(true));
  }

  /** Also waits for the sync that follows. */
  async goOnline(): Promise<void> {
    await this.page.evaluate(() => window.preview.setAirplaneMode(false));
    await this.syncNow();
  }

  /** Pushes and pulls without leaving the screen, as the OS's background task does. */
  syncNow(): Promise<void> {
    return this.page.evaluate(() => window.preview.runBackgroundTask());
  }

  setTextScale(scale: number): Promise<void> {
    return this.page.evaluate(value => window.preview.setTextScale(value), scale);
  }

  async setLanguage(language: string): Promise<void> {
    await this.page.evaluate(value => window.preview.setLanguage(value), language);
  }

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.preview.deviceState);
  }

  async setDeviceState(changes: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate(values => Object.assign(window.preview.deviceState, values), changes);
  }

  // These match whole strings, and skip the screens that the navigation keeps mounted but hidden.

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', {name, exact: true});
  }

  getText(text: string | RegExp): Locator {
    return this.keepShown(this.page.getByText(text, {exact: true}));
  }

  getByLabel(label: string | RegExp): Locator {
    return this.keepShown(this.page.getByLabel(label, {exact: true}));
  }

  private keepShown(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({visible: true});
  }
}

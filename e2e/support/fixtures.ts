import {test as baseTest, expect, type BrowserContext} from '@playwright/test';
import type {CompanySetup} from '@trajin/domain';
import type {TestAccount} from '../../dev/server/testAccounts.ts';
import type {TestDevice} from '../../dev/testing/testDevice.ts';
import type {TestServer} from '../../dev/testing/testServer.ts';
import {BrowserApp} from './browserApp.ts';
import {createServerCompany, openNodeDevice, type ServerCompany} from './company.ts';
import {startEnvironment, type TestEnvironment} from './environment.ts';

interface TestFixtures {
  /** An option for `test.use`. */
  companySetup: Partial<CompanySetup>;
  server: TestServer;
  /** A new, empty company. */
  company: ServerCompany;
  /** A fresh install on `page`, at Sign-in. */
  newApp: BrowserApp;
  /** The app on `page`, signed in as the company's admin and at Today. */
  app: BrowserApp;
  /** The admin's second device, in Node, for arranging data. */
  device: TestDevice;
  openDevice(account: TestAccount): Promise<TestDevice>;
  /** Signs `account` in on another browser device. */
  openApp(account: TestAccount): Promise<BrowserApp>;
  /** Runs `sql` on the server's database, which holds the companies of other tests too. */
  queryDatabase(sql: string, values?: unknown[]): Promise<unknown[]>;
}

export const test = baseTest.extend<TestFixtures, {environment: TestEnvironment}>({
  environment: [
    async ({}, provide) => {
      const environment = await startEnvironment(process.env.PREVIEW_BUILD_DIRECTORY!);
      await provide(environment);
      await environment.stop();
    },
    {scope: 'worker'},
  ],
  companySetup: [{}, {option: true}],
  server: ({environment}, provide) => provide(environment.server),
  company: async ({server, companySetup}, provide) => provide(await createServerCompany(server, companySetup)),
  newApp: async ({page, environment}, provide) => {
    const app = new BrowserApp(page, environment.previewUrl);
    await app.launch();
    await provide(app);
    expect(app.uncaughtErrors).toEqual([]);
  },
  app: async ({newApp, server, company}, provide) => {
    await newApp.signIn(await server.issueTokens(company.admin.id));
    await provide(newApp);
  },
  openDevice: ({server}, provide) => provide(account => openNodeDevice(server, account)),
  device: async ({openDevice, company}, provide) => provide(await openDevice(company.admin)),
  openApp: async ({browser, environment, server}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      const app = new BrowserApp(await context.newPage(), environment.previewUrl);
      await app.launch();
      await app.signIn(await server.issueTokens(account.id));
      return app;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
  queryDatabase: ({server}, provide) =>
    provide(async (sql, values = []) => {
      const [rows] = await server.context.database.sequelize.query(sql, {bind: values});
      return rows;
    }),
});

export {expect};

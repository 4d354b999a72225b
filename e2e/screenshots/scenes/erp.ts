import {startErpDemo} from '../../../dev/erp/erpDemo.ts';
import type {FakeRestErp} from '../../../dev/erp/fakeRestErp.ts';
import {addCustomer} from '../../../dev/testing/deviceActions.ts';
import {requestRun} from '../../../server/src/erp/runRequests.ts';
import {runErpSync} from '../../../server/src/erp/runErpSync.ts';
import type {BrowserApp} from '../../support/browserApp.ts';
import {createServerCompany, openNodeDevice} from '../../support/company.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

async function openUnconnectedCompany(
  {server, openApp}: SceneContext,
  screen: 'ErpConnection' | 'ErpSettings',
): Promise<BrowserApp> {
  const app = await openApp((await createServerCompany(server, {mode: 'erp'})).admin);
  await app.openScreen(screen);
  return app;
}

/** Opens the ERP demo company after a run against an ERP that `changeErp` has changed. */
async function openAfterRun(
  {server, openApp}: SceneContext,
  changeErp: (erp: FakeRestErp) => void,
): Promise<BrowserApp> {
  const {erp, admin, companyId} = await startErpDemo(server.context);
  changeErp(erp);
  const device = await openNodeDevice(server, admin);
  await addCustomer(device, {name: 'Bodega El Carmen'});
  await device.syncNow();
  await requestRun(server.context, companyId);
  await runErpSync(server.context, companyId);
  await erp.server.close();
  const app = await openApp(admin);
  await app.openScreen('ErpConnection');
  await app.getButton('Run now').waitFor();
  return app;
}

async function openSettings(
  {server, openApp}: SceneContext,
  buttonLabel: string,
  expectedText: RegExp,
): Promise<BrowserApp> {
  const {erp, admin} = await startErpDemo(server.context);
  try {
    const app = await openApp(admin);
    await app.openScreen('ErpSettings');
    await app.getButton(buttonLabel).click();
    await app.getText(expectedText).evaluate(element => element.scrollIntoView({block: 'center'}));
    return app;
  } finally {
    await erp.server.close();
  }
}

export const scenes: SceneTable = {
  'erp-empty': context => openUnconnectedCompany(context, 'ErpConnection'),
  'erp-errors': context =>
    openAfterRun(context, ({tables, server}) => {
      tables.customers[1].email = 'no tiene';
      tables.products[2].vatRate = 16;
      server.interceptRequest = ({method}, processRequest) =>
        method === 'POST' ? {status: 422, body: {message: 'NIF duplicado'}} : processRequest();
    }),
  'erp-failed': context => openAfterRun(context, ({server}) => (server.interceptRequest = () => ({status: 401}))),
  'erp-settings': context => openUnconnectedCompany(context, 'ErpSettings'),
  'erp-mapping': context => openSettings(context, 'Paths', /^Each is added/),
  'erp-options': context => openSettings(context, 'Paging', /^Editable in products$/),
  'erp-preview': context => openSettings(context, 'Test connection', /^The connection works/),
};

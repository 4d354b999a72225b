import {pushInvalidTransaction} from '../../../dev/testing/pushInvalidTransaction.ts';
import {VIEWPORTS} from '../../../dev/testing/viewports.ts';
import type {BrowserApp} from '../../support/browserApp.ts';
import {createServerCompany} from '../../support/company.ts';
import type {SceneContext, SceneTable} from '../scene.ts';

// The alert is raised in a new company, so that the demo company shows no errors in the other scenes.
async function openAlerts({server, openApp}: SceneContext): Promise<BrowserApp> {
  const company = await createServerCompany(server, {});
  await pushInvalidTransaction(await server.addDevice(await company.addMember()));
  const app = await openApp(company.admin);
  await app.openScreen('Alerts');
  await app.getButton('Mark as resolved').waitFor();
  return app;
}

export const scenes: SceneTable = {
  team: async ({app}) => {
    await app.openScreen('Team');
    await app.getButton('Invite').click();
    await app.getField('Email').fill('eva.marin@trajin.test');
    await app.getButton('Send').click();
    await app.getText('eva.marin@trajin.test').waitFor();
  },
  'team-user': async ({app, seller}) => {
    await app.openScreen('Team');
    await app.getButton(new RegExp(`^${seller.name}`)).click();
  },
  installations: ({app}) => app.openScreen('Installations'),
  alerts: openAlerts,
  'alert-detail': async context => {
    const app = await openAlerts(context);
    await app.page.setViewportSize(VIEWPORTS.phone);
    await app.getButton('Mark as resolved').waitFor({state: 'hidden'});
    await app.getButton(/\d\d:\d\d/).click();
    return app;
  },
};

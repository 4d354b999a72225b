import {saveRow} from '../../../dev/testing/deviceActions.ts';
import type {SceneTable} from '../scene.ts';

export const scenes: SceneTable = {
  sync: ({app}) => app.openScreen('Sync'),
  'sync-conflict': async ({openApp, admin, device}) => {
    const app = await openApp(admin);
    await app.openScreen('CompanySettings');
    await app.getField('Phone').fill('915 550 142');
    await saveRow(device, 'companies', {...(await device.getWorkspace()).company, phone: '915 550 100'});
    await device.syncNow();
    await app.getButton('Save').click();
    await app.getButton(/^Needs attention/).waitFor();
    await app.launch();
    await app.openScreen('Sync');
    return app;
  },
  'first-sync': async ({openApp, server, seller}) => {
    const app = await openApp();
    await app.page.route('**/sync/pull*', route => route.abort());
    await app.startSignIn(await server.issueTokens(seller.id));
    await app.getButton('Retry').waitFor();
    return app;
  },
};

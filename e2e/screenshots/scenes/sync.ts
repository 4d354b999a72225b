import type {SceneTable} from '../scene.ts';

export const scenes: SceneTable = {
  sync: ({app}) => app.openScreen('Sync'),
  'first-sync': async ({openApp, server, seller}) => {
    const app = await openApp();
    await app.page.route('**/sync/pull*', route => route.abort());
    await app.startSignIn(await server.issueTokens(seller.id));
    await app.getButton('Retry').waitFor();
    return app;
  },
};

import type {SceneTable} from '../scene.ts';

export const scenes: SceneTable = {
  'sign-in': ({openApp}) => openApp(),
  'company-setup': async ({openApp, server}) => openApp(await server.createAccount({email: 'lucia@trajin.test'})),
  'side-menu': ({app}) => app.getButton('Open menu').click(),
};

import type {SceneTable} from '../scene.ts';

export const scenes: SceneTable = {
  settings: ({app}) => app.openScreen('Settings'),
  'company-settings': ({app}) => app.openScreen('CompanySettings'),
  'sales-settings': ({app}) => app.openScreen('SalesSettings'),
  'delete-account': async ({app}) => {
    await app.openScreen('Settings');
    await app.getButton('Delete account').click();
  },
};

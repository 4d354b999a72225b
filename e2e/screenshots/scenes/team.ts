import {pushInvalidTransaction} from '../../../dev/testing/pushInvalidTransaction.ts';
import type {SceneTable} from '../scene.ts';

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
  alerts: async ({app, server, seller}) => {
    await pushInvalidTransaction(await server.addDevice(seller));
    await app.syncNow();
    await app.openScreen('Alerts');
    await app.getButton('Mark as resolved').waitFor();
  },
};

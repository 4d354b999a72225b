import {createServerCompany} from '../../support/company.ts';
import type {SceneTable} from '../scene.ts';

export const scenes: SceneTable = {
  today: async ({app}) => {
    await app.getByLabel(/^Next stop: /).waitFor();
  },
  'today-deliveries': async ({app}) => {
    await app.goOffline();
    await app.page.getByRole('radio', {name: /^Deliveries due/}).click();
  },
  'today-new-company': async ({server, openApp}) => {
    const app = await openApp((await createServerCompany(server, {})).admin);
    await app.getText('First steps').waitFor();
    return app;
  },
  'today-map': ({app}) => app.openScreen('TodayMap'),
  'visit-form': ({app}) => app.getButton(/^Log visit to /).click(),
  'route-list': ({app}) => app.openMenuSection('Routes'),
  'route-map': async ({app, device}) => {
    const [route] = await device.repositories.rows.listAll('routes');
    await app.openScreen('RouteMap', {routeId: route.id});
  },
  'route-form': async ({app}) => {
    await app.openMenuSection('Routes');
    await app.getButton('Edit route').click();
  },
  'route-stop-picker': async ({app}) => {
    await app.openScreen('RouteForm');
    await app.getButton('Add stops').click();
    await app.getButton(/Asador Zurbano/).click();
  },
  activity: ({app}) => app.getTab('Activity').click(),
};

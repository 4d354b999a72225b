import {addCustomer, addProduct, confirmSale} from '../../../dev/testing/deviceActions.ts';
import {confirmReturn} from '../../../mobile/src/services/documents/confirmReturn.ts';
import {createServerCompany, openNodeDevice} from '../../support/company.ts';
import type {SceneTable} from '../scene.ts';

const WEEK_MS = 7 * 86_400_000;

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
  'activity-negative-week': async ({server, openApp}) => {
    const {admin} = await createServerCompany(server, {});
    const device = await openNodeDevice(server, admin);
    device.currentTime = new Date(Date.now() - WEEK_MS);
    const invoice = await confirmSale(device, {
      customer: await addCustomer(device),
      product: await addProduct(device),
      qty: '30',
    });
    device.currentTime = null;
    await confirmReturn(device.context, {
      documentId: invoice.id,
      reason: 'returnedGoods',
      returnCondition: 'saleable',
      quantities: {[invoice.lines[0].id]: '12'},
      notes: null,
      refundMethod: 'cash',
    });
    await device.syncNow();
    const app = await openApp(admin);
    await app.syncNow();
    await app.getTab('Activity').click();
    return app;
  },
};

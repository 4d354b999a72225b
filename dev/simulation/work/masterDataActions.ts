import {createId, VISIT_OUTCOMES} from '@trajin/domain';
import {deleteCustomer, saveCustomer} from '../../../mobile/src/services/customers/saveCustomer.ts';
import {changePrices, copyBasePrices} from '../../../mobile/src/services/prices/priceListItems.ts';
import {saveProduct} from '../../../mobile/src/services/products/saveProduct.ts';
import {logVisit} from '../../../mobile/src/services/routes/logVisit.ts';
import {saveRoute} from '../../../mobile/src/services/routes/saveRoute.ts';
import {saveSalesSettings} from '../../../mobile/src/services/settings/saveSettings.ts';
import {dismissConflict, reapplyConflict} from '../../../mobile/src/services/sync/queueActions.ts';
import {buildCustomer, buildProduct} from '../../testing/builders.ts';
import {pickCode, pickId, pickRow, type Action} from './action.ts';

const createCustomer: Action = (device, random) =>
  saveCustomer(device.context, buildCustomer({code: pickCode(random)}));

const editCustomer: Action = async (device, random) =>
  saveCustomer(device.context, {...(await pickRow(device, random, 'customers')), notes: pickCode(random)});

const visitCustomer: Action = async (device, random) => {
  const customerId = (await pickRow(device, random, 'customers')).id;
  return logVisit(device.context, {customerId, outcome: random.pickItem(VISIT_OUTCOMES), note: null});
};

const resolveConflict: Action = async (device, random) => {
  const itemId = await pickId(device, random, "SELECT id FROM syncItems WHERE status = 'conflict' ORDER BY position");
  return random.pickItem([reapplyConflict, dismissConflict])(device.context, itemId);
};

const changeSetting: Action = async device => {
  const initial = await device.getWorkspace();
  return saveSalesSettings(device.context, {
    initial,
    settings: {trackWarehouseStock: !initial.config.trackWarehouseStock},
  });
};

const planRoute: Action = async (device, random) => {
  const [storedRoute] = await device.repositories.rows.listAll('routes');
  const route = storedRoute ?? {id: createId(), name: 'Centro', userId: null, weekdays: [1], deleted: false};
  return saveRoute(device.context, {...route, customerIds: [(await pickRow(device, random, 'customers')).id]});
};

const removeCustomer: Action = async (device, random) =>
  deleteCustomer(device.context, (await pickRow(device, random, 'customers')).id);

const createProduct: Action = (device, random) => saveProduct(device.context, buildProduct({sku: pickCode(random)}));

const editProduct: Action = async (device, random) =>
  saveProduct(device.context, {
    ...(await pickRow(device, random, 'products')),
    basePrice: `${random.pickInteger(1, 9)}.4567`,
  });

const raisePrices: Action = async (device, random) => {
  const priceListId = (await pickRow(device, random, 'priceLists')).id;
  await copyBasePrices(device.context, priceListId);
  return changePrices(device.context, {
    filter: {priceListId, searchText: '', family: null},
    change: {direction: 'raise', percentage: '3'},
  });
};

export const CUSTOMER_ACTIONS: [Action, number][] = [
  [createCustomer, 2],
  [editCustomer, 5],
  [visitCustomer, 1],
  [resolveConflict, 2],
];

export const SETTINGS_ACTIONS: [Action, number][] = [
  [changeSetting, 1],
  [planRoute, 1],
];

export const CATALOG_ACTIONS: [Action, number][] = [
  [removeCustomer, 1],
  [createProduct, 2],
  [editProduct, 2],
  [raisePrices, 2],
];

import {addDays, createId, getLocalDate} from '@trajin/domain';
import {runWrite} from '../../mobile/src/services/runWrite.ts';
import {saveMasterRows} from '../../mobile/src/services/saveMasterRows.ts';
import {recordStockEntry} from '../../mobile/src/services/stock/stockOperations.ts';
import type {DevServer} from '../server/startDevServer.ts';
import {issueTestTokens, type TestAccount} from '../server/testAccounts.ts';
import {createTestLogins} from '../server/testLogins.ts';
import {TestDevice} from '../testing/testDevice.ts';
import {buildDemoDistricts} from './customers.ts';
import {buildDemoPrices, buildDemoProducts, type DemoProduct} from './products.ts';
import {HISTORY_DAY_COUNT, seedRouteHistory} from './seedRouteHistory.ts';

/** Each user has two routes, which together cover the week, so Today has stops on any day. */
const ALTERNATING_WEEKDAYS = [
  [1, 3, 5, 7],
  [2, 4, 6],
];
/** The warehouse starts with this many usual purchases of each product. */
const WAREHOUSE_PURCHASE_COUNT = 180;

/**
 * Creates the test logins and fills their company through the app's own use cases, on one device for each user.
 * A company that already has customers is left as it is.
 */
export async function seedDemoCompany(server: DevServer): ReturnType<typeof createTestLogins> {
  const logins = await createTestLogins(server.context);
  const [customers] = await server.context.database.sequelize.query(
    'SELECT id FROM customers WHERE company_id = $1 LIMIT 1',
    {bind: [logins.companyId]},
  );
  if (customers.length === 0) {
    const devices = [await openDevice(server, logins.admin), await openDevice(server, logins.seller)];
    await fillCompany(devices, server.context.clock.getCurrentTime());
    for (const device of devices) {
      await device.syncNow();
      await device.runtime.dispose();
    }
  }
  return logins;
}

async function openDevice(server: DevServer, account: TestAccount): Promise<TestDevice> {
  const deviceInfo = {deviceName: `Tablet de ${account.name}`, getLanguageCodes: () => ['es']};
  return new TestDevice({serverUrl: server.url, deviceInfo}).signIn(await issueTestTokens(server.context, account.id));
}

async function fillCompany(devices: TestDevice[], now: Date): Promise<void> {
  const [adminDevice] = devices;
  const today = getLocalDate(now, (await adminDevice.getWorkspace()).company.timeZone);
  const products = buildDemoProducts();
  const prices = buildDemoPrices(products, today);
  const routes = buildDemoDistricts(prices).map(({name, customers}, index) => ({
    id: createId(),
    name,
    userId: devices[Math.floor(index / ALTERNATING_WEEKDAYS.length)].context.userId,
    weekdays: ALTERNATING_WEEKDAYS[index % ALTERNATING_WEEKDAYS.length],
    customerIds: customers.map(customer => customer.id),
    deleted: false,
    customers,
  }));

  adminDevice.currentTime = new Date(addDays(today, -HISTORY_DAY_COUNT - 1));
  await runWrite(adminDevice.context, async write => {
    await saveMasterRows(write, 'products', products);
    await saveMasterRows(write, 'priceLists', [prices.hospitalityList, prices.shopList]);
    await saveMasterRows(write, 'priceListItems', prices.items);
    await saveMasterRows(
      write,
      'customers',
      routes.flatMap(route => route.customers),
    );
    await saveMasterRows(write, 'routes', routes);
  });
  await receiveOpeningStock(adminDevice, products);

  for (const device of devices) {
    await device.syncNow();
    await seedRouteHistory(
      device,
      routes.filter(route => route.userId === device.context.userId),
      products,
      now,
    );
  }
}

async function receiveOpeningStock(device: TestDevice, products: readonly DemoProduct[]): Promise<void> {
  await recordStockEntry(device.context, {
    kind: 'receive',
    warehouseId: (await device.getWorkspace()).centralWarehouseId!,
    lines: products.map(({id, usualQty}) => ({
      productId: id,
      qty: String(Math.ceil(usualQty * WAREHOUSE_PURCHASE_COUNT)),
    })),
  });
}

import {setImmediate} from 'node:timers/promises';
import {
  addDays,
  calculateTakings,
  formatRecordTimestamp,
  getLocalDate,
  getMaximum,
  getWeekday,
  isPositive,
  subtractAmounts,
  subtractQuantities,
} from '@trajin/domain';
import {closeDay, getDaySummary} from '../../mobile/src/services/settlement/closeDay.ts';
import {recordStockEntry} from '../../mobile/src/services/stock/stockOperations.ts';
import {buildDayClosingInput} from '../testing/paymentBuilders.ts';
import type {TestDevice} from '../testing/testDevice.ts';
import type {DemoCustomer} from './customers.ts';
import type {DemoProduct} from './products.ts';
import {getRandomFraction} from './random.ts';
import {visitStop} from './visitStop.ts';

export const HISTORY_DAY_COUNT = 25;
const SATURDAY = 6;
const STOPS_VISITED_TODAY = 4;
const SALE_RATE = 0.7;
const STOP_INTERVAL_MS = 27 * 60_000;
/** A loaded van holds this many usual purchases of each product. */
const VAN_PURCHASE_COUNT = 12;

export interface DemoRoute {
  weekdays: number[];
  customers: DemoCustomer[];
}

/** Records the past weeks of the device's user, without weekends, and the first stops of today. */
export async function seedRouteHistory(
  device: TestDevice,
  routes: readonly DemoRoute[],
  products: readonly DemoProduct[],
  now: Date,
): Promise<void> {
  const {timeZone} = (await device.getWorkspace()).company;
  const today = getLocalDate(now, timeZone);
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= 0; dayOffset++) {
    const date = addDays(today, dayOffset);
    const isToday = date === today;
    if (getWeekday(date) >= SATURDAY && !isToday) {
      continue;
    }
    const route = routes.find(({weekdays}) => weekdays.includes(getWeekday(date)))!;
    const customers = isToday ? route.customers.slice(0, STOPS_VISITED_TODAY) : route.customers;
    const getStepTime = createSchedule(date, customers.length + 1, now, timeZone);

    device.currentTime = getStepTime(0);
    await refillVan(device, products);
    for (const [index, customer] of customers.entries()) {
      device.currentTime = getStepTime(index + 1);
      const hasSale = isToday ? index !== 1 : getRandomFraction('sale', customer.code, date) < SALE_RATE;
      await visitStop({device, customer, products, date, hasSale, nextVisitDate: getNextVisitDate(route, date)});
    }
    if (!isToday) {
      device.currentTime = getStepTime(customers.length + 1);
      await settleDay(device, date);
    }
    // The device's database is synchronous. Without this, idle connections to the server could not expire in time.
    await setImmediate();
  }
  device.currentTime = null;
}

/** Spaces the steps of `date` from 08:00. If they would end after `now`, they start earlier, from midnight at most. */
function createSchedule(date: string, stepCount: number, now: Date, timeZone: string): (stepIndex: number) => Date {
  const utcOffset = formatRecordTimestamp(new Date(date), timeZone).slice(-6);
  const durationMs = stepCount * STOP_INTERVAL_MS;
  const endMs = Math.min(Date.parse(`${date}T08:00${utcOffset}`) + durationMs, now.getTime());
  const startMs = Math.max(endMs - durationMs, Date.parse(`${date}T00:00${utcOffset}`));
  return stepIndex => new Date(startMs + ((endMs - startMs) * stepIndex) / stepCount);
}

function getNextVisitDate(route: DemoRoute, date: string): string {
  const nextDate = addDays(date, 1);
  return route.weekdays.includes(getWeekday(nextDate)) ? nextDate : getNextVisitDate(route, nextDate);
}

async function refillVan(device: TestDevice, products: readonly DemoProduct[]): Promise<void> {
  const warehouseId = (await device.getWorkspace()).user.vanWarehouseId!;
  const quantities = await device.repositories.stock.getQuantities(
    warehouseId,
    products.map(product => product.id),
  );
  const lines = products
    .map(({id, usualQty}) => ({
      productId: id,
      qty: subtractQuantities(String(Math.ceil(usualQty * VAN_PURCHASE_COUNT)), quantities.get(id) ?? '0'),
    }))
    .filter(line => isPositive(line.qty));
  if (lines.length > 0) {
    await recordStockEntry(device.context, {kind: 'load', warehouseId, lines});
  }
}

async function settleDay(device: TestDevice, date: string): Promise<void> {
  const workspace = await device.getWorkspace();
  const {payments} = await getDaySummary(device.repositories, workspace);
  const missingCash = getRandomFraction('cash', workspace.user.name, date) < 0.15 ? '2.50' : '0.00';
  const countedCash = getMaximum(subtractAmounts(calculateTakings(payments).cash, missingCash), '0.00');
  await closeDay(device.context, buildDayClosingInput({countedCash}));
}

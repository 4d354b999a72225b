import {PAYMENT_METHODS} from '@trajin/domain';
import {recordPayment} from '../../../mobile/src/services/payments/recordPayment.ts';
import {refundCredit} from '../../../mobile/src/services/payments/refundCredit.ts';
import {reversePayment} from '../../../mobile/src/services/payments/reversePayment.ts';
import {closeDay} from '../../../mobile/src/services/settlement/closeDay.ts';
import {adjustStock, recordStockEntry} from '../../../mobile/src/services/stock/stockOperations.ts';
import {buildDayClosingInput, buildPaymentInput} from '../../testing/paymentBuilders.ts';
import {getAuthorCondition, pickDocumentId, pickId, pickQuantity, pickRow, type Action} from './action.ts';

const collectPayment: Action = async (device, random) => {
  const invoiceId = await pickDocumentId(device, random, "type = 'invoice' AND isOpen");
  const {customerId, openTotal} = (await device.repositories.documents.getById(invoiceId)).state;
  const input = buildPaymentInput({
    customerId,
    invoiceIds: [invoiceId],
    amount: customerId === null ? openTotal : random.pickItem([openTotal, '0.35', '50.00']),
    method: random.pickItem(PAYMENT_METHODS),
    usesCredit: random.pickBoolean(),
  });
  return recordPayment(device.context, input);
};

const reverseRecentPayment: Action = async (device, random) => {
  const sql = `SELECT id FROM payments WHERE kind != 'reversal' AND userId IS NOT NULL AND ${getAuthorCondition(device)}
               ORDER BY at DESC, kind LIMIT 2`;
  return reversePayment(device.context, {paymentId: await pickId(device, random, sql), note: 'Error'});
};

const refundCustomer: Action = async (device, random) => {
  const sql = 'SELECT id FROM currentCredits JOIN customers USING (id) WHERE amountCents >= 100 ORDER BY code';
  const customerId = await pickId(device, random, sql);
  return refundCredit(device.context, {customerId, amount: '1.00', method: 'cash', note: null});
};

export const moveVanStock: Action = async (device, random) => {
  const {user} = await device.getWorkspace();
  const lines = [{productId: (await pickRow(device, random, 'products')).id, qty: pickQuantity(random)}];
  const kind = random.pickItem(['load', 'load', 'unload'] as const);
  return recordStockEntry(device.context, {kind, warehouseId: user.vanWarehouseId!, lines});
};

const adjustVanStock: Action = async (device, random) =>
  adjustStock(device.context, {
    warehouseId: (await device.getWorkspace()).user.vanWarehouseId!,
    productId: (await pickRow(device, random, 'products')).id,
    mode: random.pickItem(['add', 'remove', 'set'] as const),
    qty: pickQuantity(random),
    reason: 'Rotura',
  });

const settleDay: Action = async (device, random) => {
  const {id: productId, name: description, unit} = await pickRow(device, random, 'products');
  const countedProducts = random.pickBoolean()
    ? [{productId, description, unit, countedQty: pickQuantity(random)}]
    : null;
  return closeDay(device.context, buildDayClosingInput({countedProducts, unloadsVan: random.pickBoolean()}));
};

const receiveStock: Action = async (device, random) => {
  const {centralWarehouseId} = await device.getWorkspace();
  const lines = [{productId: (await pickRow(device, random, 'products')).id, qty: '24'}];
  return recordStockEntry(device.context, {kind: 'receive', warehouseId: centralWarehouseId!, lines});
};

export const LEDGER_ACTIONS: [Action, number][] = [
  [collectPayment, 9],
  [reverseRecentPayment, 3],
  [refundCustomer, 1],
  [moveVanStock, 2],
  [adjustVanStock, 1],
  [settleDay, 2],
];

export const WAREHOUSE_ACTIONS: [Action, number][] = [[receiveStock, 1]];

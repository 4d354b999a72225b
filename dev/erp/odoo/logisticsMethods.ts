import type {Json} from '../fakeServer.ts';
import {calculateTotals} from './accountingMethods.ts';
import {listCreatedValues, UserError, type OdooDatabase} from './database.ts';

export const STOCK_LOCATION_ID = 1;

/** The fields whose name or meaning differs between the versions. */
export function getVersionFields({version}: OdooDatabase, model: string): Json {
  const fieldsByModel: Json =
    version === 18
      ? {
          'sale.order.line': {tax_id: {}},
          'stock.move': {name: {}},
          'account.fiscal.position': {tax_ids: {relation: 'account.fiscal.position.tax'}},
        }
      : {
          'sale.order.line': {tax_ids: {}},
          'stock.move': {description_picking: {}},
          'account.fiscal.position': {tax_ids: {relation: 'account.tax'}},
        };
  return fieldsByModel[model];
}

function assertValidLines(database: OdooDatabase, model: string, lines: Json[]): void {
  const missingField = ['product_id', ...Object.keys(getVersionFields(database, model))].find(field =>
    lines.some(line => !line[field]),
  );
  if (missingField) {
    throw new UserError(`Missing required value for the field '${missingField}' on model '${model}'`);
  }
}

export function createOrder(database: OdooDatabase, values: Json): Json {
  const lines = listCreatedValues(values.order_line);
  assertValidLines(database, 'sale.order.line', lines);
  const order = database.insertRecord('sale.order', {
    ...values,
    state: 'draft',
    amount_total: calculateTotals(database, lines).grossTotal,
  });
  lines.forEach(line =>
    database.insertRecord('sale.order.line', {
      ...line,
      order_id: order.id,
      qty_delivered: 0,
      qty_delivered_method: 'stock_move',
    }),
  );
  return order;
}

/** Confirming plans a picking for the whole order. */
export function confirmOrder(database: OdooDatabase, order: Json): void {
  if (order.state !== 'draft') {
    throw new UserError('Some orders are not in a state requiring confirmation.');
  }
  order.state = 'sale';
  const picking = database.insertRecord('stock.picking', {origin: `S${order.id}`, state: 'assigned'});
  for (const {id, product_id, product_uom_qty} of database.searchRecords('sale.order.line', [
    ['order_id', '=', order.id],
  ])) {
    database.insertRecord('stock.move', {
      picking_id: picking.id,
      sale_line_id: id,
      product_id,
      product_uom_qty,
      state: 'assigned',
    });
  }
}

export function createPicking(database: OdooDatabase, values: Json): Json {
  const moves = listCreatedValues(values.move_ids);
  assertValidLines(database, 'stock.move', moves);
  const picking = database.insertRecord('stock.picking', {...values, state: 'draft'});
  moves.forEach(move => database.insertRecord('stock.move', {...move, picking_id: picking.id, state: 'draft'}));
  return picking;
}

export function setPickingState(database: OdooDatabase, picking: Json, state: string): Json[] {
  const moves = database.searchRecords('stock.move', [['picking_id', '=', picking.id]]);
  [picking, ...moves].forEach(record => (record.state = state));
  return moves;
}

export function validatePicking(database: OdooDatabase, picking: Json): void {
  for (const move of setPickingState(database, picking, 'done')) {
    const [quant] = database.searchRecords('stock.quant', [['product_id', '=', move.product_id]]);
    const stockChange =
      move.quantity *
      (Number(move.location_dest_id === STOCK_LOCATION_ID) - Number(move.location_id === STOCK_LOCATION_ID));
    quant.quantity += stockChange;
    if (move.sale_line_id) {
      database.getRecord('sale.order.line', move.sale_line_id).qty_delivered -= stockChange;
    }
  }
}

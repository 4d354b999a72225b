// Odoo 18 over JSON-RPC, or Odoo 19 over JSON-2, with the Spanish localization.
import {FAKE_API_KEY, sumCents, TEST_SEED, type ErpSeed, type FakeErp} from '../fakeErp.ts';
import {startFakeServer, type FakeRequest, type FakeResponse, type Json} from '../fakeServer.ts';
import {cancelMove, cancelPayment, createMove, postMove, postPayment, reconcileLines} from './accountingMethods.ts';
import {OdooDatabase, UserError} from './database.ts';
import {
  confirmOrder,
  createOrder,
  createPicking,
  getVersionFields,
  setPickingState,
  validatePicking,
} from './logisticsMethods.ts';
import {LOGIN, seedDatabase} from './seedDatabase.ts';

const DATABASE_NAME = 'empresa';
const USER_ID = 1;

const CREATE_METHODS: Record<string, (database: OdooDatabase, values: Json) => Json> = {
  'sale.order': createOrder,
  'account.move': createMove,
  'stock.picking': createPicking,
};

const RECORD_METHODS: Record<string, (database: OdooDatabase, record: Json, namedArguments: Json) => void> = {
  'sale.order/action_confirm': confirmOrder,
  'sale.order/action_cancel': (_database, order, {context}) =>
    (order.state = context.disable_cancel_warning ? 'cancel' : order.state),
  'account.move/action_post': postMove,
  'account.move/button_cancel': cancelMove,
  'account.payment/action_post': postPayment,
  'account.payment/action_cancel': cancelPayment,
  'stock.picking/button_validate': validatePicking,
  'stock.picking/action_cancel': (database, picking) => setPickingState(database, picking, 'cancel'),
  'stock.move/write': (_database, move, {vals}) => Object.assign(move, vals),
};

function callMethod(database: OdooDatabase, model: string, method: string, methodArguments: Json): unknown {
  const {ids = [], domain, fields, limit, vals_list: valuesList} = methodArguments;
  const records = ids.map((id: number) => database.getRecord(model, id));
  switch (method) {
    case 'search_read':
      return database
        .searchRecords(model, domain)
        .slice(0, limit)
        .map(record => database.readRecord(record, fields));
    case 'fields_get':
      return getVersionFields(database, model);
    case 'create':
      return valuesList.map(
        (values: Json) =>
          (CREATE_METHODS[model]?.(database, values) ?? database.insertRecord(model, {state: 'draft', ...values})).id,
      );
    case 'reconcile':
      return reconcileLines(database, records);
    default:
      return records.forEach((record: Json) => RECORD_METHODS[`${model}/${method}`](database, record, methodArguments));
  }
}

function describeError(error: unknown): Json {
  return {
    name: error instanceof UserError ? 'odoo.exceptions.UserError' : 'builtins.ValueError',
    message: (error as Error).message,
  };
}

function handleJson2(database: OdooDatabase, {path, headers, body}: FakeRequest): FakeResponse {
  const [model, method] = path.replace('/json/2/', '').split('/');
  if (headers.authorization !== `bearer ${FAKE_API_KEY}` || headers['x-odoo-database'] !== DATABASE_NAME) {
    return {status: 401, body: {name: 'werkzeug.exceptions.Unauthorized', message: 'Invalid apikey'}};
  }
  try {
    return {status: 200, body: callMethod(database, model, method, body) ?? null};
  } catch (error) {
    return {status: 422, body: describeError(error)};
  }
}

/** Every answer is HTTP 200. Wrong credentials give the result `false`, and a method that returns None no result. */
function handleJsonRpc(database: OdooDatabase, {body}: FakeRequest): FakeResponse {
  const createResponse = (content: Json): FakeResponse => ({
    status: 200,
    body: {jsonrpc: '2.0', id: body.id, ...content},
  });
  const [databaseName, user, apiKey, model, method, positionalArguments, namedArguments] = body.params.args;
  const isAuthorized = databaseName === DATABASE_NAME && [LOGIN, USER_ID].includes(user) && apiKey === FAKE_API_KEY;
  if (body.params.method === 'authenticate') {
    return createResponse({result: isAuthorized && USER_ID});
  }
  if (!isAuthorized) {
    return createResponse({error: {data: {name: 'odoo.exceptions.AccessDenied', message: 'Access Denied'}}});
  }
  try {
    return createResponse({
      result: callMethod(database, model, method, {
        ...namedArguments,
        [method === 'create' ? 'vals_list' : 'ids']: positionalArguments[0],
      }),
    });
  } catch (error) {
    return createResponse({error: {message: 'Odoo Server Error', data: describeError(error)}});
  }
}

function listDocumentNumbers(database: OdooDatabase): string[] {
  const invoiceNumbers = database.listRecords('account.move').map(move => move.name);
  const pickingNumbers = database.listRecords('stock.picking').map(picking => picking.origin.split(' ')[0]);
  const orderNumbers = database.listRecords('sale.order').map(order => order.client_order_ref);
  return [...orderNumbers, ...invoiceNumbers, ...pickingNumbers.filter(number => !invoiceNumbers.includes(number))];
}

function sumPayments(database: OdooDatabase, partnerId: number): number {
  const payments = database.searchRecords('account.payment', [
    ['partner_id', '=', partnerId],
    ['state', '!=', 'canceled'],
  ]);
  return sumCents(payments.map(({payment_type: type, amount}) => (type === 'inbound' ? amount : -amount)));
}

export async function startFakeOdoo(
  version: 18 | 19,
  seed: ErpSeed = TEST_SEED,
): Promise<FakeErp & {database: OdooDatabase}> {
  const database = new OdooDatabase(version);
  seedDatabase(database, seed);
  const server = await startFakeServer(request => (version === 18 ? handleJsonRpc : handleJson2)(database, request));
  const codes = {warehouseCode: 'WH', invoiceJournalCode: 'TRJ', cashJournalCode: 'CSH1', bankJournalCode: 'BNK1'};
  return {
    server,
    database,
    apiKey: FAKE_API_KEY,
    settings: {
      type: 'odoo',
      url: server.url,
      protocol: version === 18 ? 'jsonRpc' : 'json2',
      database: DATABASE_NAME,
      login: LOGIN,
      ...codes,
    },
    sumPayments: id => sumPayments(database, Number(id)),
    listDocumentNumbers: () => listDocumentNumbers(database),
  };
}

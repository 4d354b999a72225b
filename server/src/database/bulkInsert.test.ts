import {createAlert, createId} from '@trajin/domain';
import {buildCustomer} from '../../../dev/testing/builders.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {runCompanyTransaction} from './companyScope.ts';
import {findRow, saveRows} from './syncedRows.ts';

const SYNTAX_LIKE_TEXTS = ['NULL', 'null', '', '{"a",b}', 'a\\"b\\n', 'first\nsecond', "$1 $$ '"];

let server;
let companyId;

beforeAll(async () => {
  server = await startTestServer();
  ({companyId} = await server.createCompany());
});
afterAll(() => server.stop());

function saveAndFindRow(table, row) {
  return runCompanyTransaction(server.context, companyId, async scope => {
    await saveRows(scope, table, [row]);
    return findRow(scope, table, row.id);
  });
}

test.each(SYNTAX_LIKE_TEXTS)('stores %j unchanged in a text column', async notes => {
  const customer = await saveAndFindRow('customers', buildCustomer({notes}));

  expect(customer.notes).toBe(notes);
});

test.each(SYNTAX_LIKE_TEXTS)('stores %j unchanged in a JSON column', async number => {
  const alert = await saveAndFindRow('alerts', createAlert('duplicateNumber', createId(), {number}, new Date()));

  expect(alert.details).toEqual({number});
});

test.each([null, 'null', false, []])('stores the top-level JSON value %j unchanged', async value => {
  const updatedAt = '2027-01-08T09:00:00.000Z';

  const entry = await saveAndFindRow('configEntries', {id: 'invoiceFooter', updatedAt, deleted: false, value});

  expect(entry.value).toEqual(value);
});

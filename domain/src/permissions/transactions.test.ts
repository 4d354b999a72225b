import {
  buildAccessContext,
  buildContent,
  buildDocument,
  buildInvoice,
  buildUser,
} from '../../../dev/testing/builders.ts';
import {createId} from '../ids.ts';
import {canCancelDocument, canRunStockOperation, canUseAsSource, requiresSyncBeforeUse} from './transactions.ts';

function buildOtherUsersDocument(type) {
  return buildDocument(buildContent(type), {userId: createId()});
}

test.each([
  ['seller', 'order', true],
  ['seller', 'deliveryNote', false],
  ['seller', 'invoice', false],
  ['admin', 'invoice', true],
])('%s can use the %s of another user as a source: %s', (role, type, expected) => {
  expect(canUseAsSource(buildUser({role}), buildOtherUsersDocument(type))).toBe(expected);
});

test('an admin syncs before invoicing the delivery note of another user', () => {
  expect(requiresSyncBeforeUse(buildUser(), buildOtherUsersDocument('deliveryNote'))).toBe(true);
});

test('an author rectifies an invoice without syncing', () => {
  expect(requiresSyncBeforeUse(buildUser(), buildInvoice())).toBe(false);
});

test.each([
  ['seller', 'order', true],
  ['seller', 'invoice', false],
  ['admin', 'invoice', true],
  ['admin', 'deliveryNote', false],
])('%s can cancel their own %s: %s', (role, type, expected) => {
  expect(canCancelDocument(buildUser({role}), buildDocument(buildContent(type)))).toBe(expected);
});

test('a seller cannot cancel the order of another user', () => {
  expect(canCancelDocument(buildUser({role: 'seller'}), buildOtherUsersDocument('order'))).toBe(false);
});

test.each([
  ['seller', 'standalone', 'load', 'van', {}, true],
  ['seller', 'standalone', 'receive', 'van', {}, false],
  ['seller', 'standalone', 'adjust', 'central', {}, false],
  ['admin', 'standalone', 'receive', 'central', {}, true],
  ['admin', 'erp', 'adjust', 'central', {}, false],
  ['seller', 'erp', 'load', 'van', {}, true],
  ['admin', 'erp', 'load', 'van', {erpAllowVanStockOperations: false}, false],
])('%s in mode %s can %s a %s warehouse with config %j: %s', (role, mode, kind, warehouseKind, config, expected) => {
  expect(canRunStockOperation(buildAccessContext(role, mode, config), kind, {kind: warehouseKind})).toBe(expected);
});

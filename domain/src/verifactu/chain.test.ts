import {buildInvoice, buildInvoiceRecord, TEST_TIME} from '../../../dev/testing/builders.ts';
import {listChainWarnings} from './chain.ts';

const firstRecord = buildInvoiceRecord(buildInvoice());
const secondRecord = buildInvoiceRecord(buildInvoice({}, {sequence: 2}), {previousRecord: firstRecord});

test('an empty chain has no warning', () => {
  expect(listChainWarnings([], TEST_TIME)).toEqual([]);
});

test('an intact chain has no warning', () => {
  expect(listChainWarnings([secondRecord, firstRecord], TEST_TIME)).toEqual([]);
});

test('warns if the latest record does not link to the one before it', () => {
  expect(listChainWarnings([secondRecord, {...firstRecord, hash: 'F'.repeat(64)}], TEST_TIME)).toEqual(['brokenLink']);
});

test.each([
  ['08:59:00', []],
  ['08:58:59', ['clockSetBack']],
])('at %s, a record of 09:00:00 gives the warnings %j', (time, expectedWarnings) => {
  expect(listChainWarnings([firstRecord], new Date(`2027-01-08T${time}Z`))).toEqual(expectedWarnings);
});

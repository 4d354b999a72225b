import {buildContent, buildLine, TEST_IDS} from '../../../dev/testing/builders.ts';
import {createId} from '../ids.ts';
import {replaceCustomer, replaceLines} from './editContent.ts';

const signature = {signerName: null, path: 'M1 1L2 2', width: 600, height: 280};
const signedNote = buildContent('deliveryNote', {signature});

test('makes a walk-in sale a full invoice when it gets a customer', () => {
  expect(replaceCustomer(buildContent('invoice', {customerId: null}), TEST_IDS.customer).invoiceType).toBe('F1');
});

test('makes a full invoice simplified when it loses its customer', () => {
  expect(replaceCustomer(buildContent('invoice'), null).invoiceType).toBe('F2');
});

test('keeps the type of a replacement invoice', () => {
  expect(replaceCustomer(buildContent('invoice', {invoiceType: 'F3'}), createId()).invoiceType).toBe('F3');
});

test('removes the signature when the customer changes', () => {
  expect(replaceCustomer(signedNote, createId()).signature).toBeNull();
});

test('removes the signature when the lines change', () => {
  expect(replaceLines(signedNote, [...signedNote.lines, buildLine()]).signature).toBeNull();
});

test('keeps the signature when the lines are equal', () => {
  expect(replaceLines(signedNote, [{...signedNote.lines[0]}]).signature).toEqual(signature);
});

import {buildInstallation, buildInvoice} from '../../../dev/testing/builders.ts';
import {getErrorCode} from '../../../dev/testing/errorCode.ts';
import {createId} from '../ids.ts';
import {verifyDocument} from './verifyDocument.ts';

const invoice = buildInvoice();

test('accepts an issued invoice after a JSON round trip', () => {
  expect(() => verifyDocument(JSON.parse(JSON.stringify(invoice)), buildInstallation())).not.toThrow();
});

test.each([
  ['grossTotal', '12.11', 'arithmeticMismatch'],
  ['taxGroups', [], 'arithmeticMismatch'],
  ['lines', [{...invoice.lines[0], lineNet: '9.00'}], 'arithmeticMismatch'],
  ['installationId', createId(), 'ownershipMismatch'],
  ['environment', 'production', 'ownershipMismatch'],
  ['series', 'A2', 'ownershipMismatch'],
  ['sequence', 2, 'ownershipMismatch'],
  ['date', '2026-01-08', 'ownershipMismatch'],
  ['recipient', null, 'invalidDocument'],
  ['sourceDocId', createId(), 'invalidDocument'],
])('detects a changed %s', (field, value, expectedCode) => {
  expect(getErrorCode(() => verifyDocument({...invoice, [field]: value}, buildInstallation()))).toBe(expectedCode);
});

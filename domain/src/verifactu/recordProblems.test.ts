import {attachInitialState, buildInvoice} from '../../../dev/testing/builders.ts';
import {findRecordProblem} from './recordProblems.ts';

const invoice = attachInitialState(buildInvoice());

function buildRecord(submitStatus, responseCode = null, kind = 'registration') {
  return {kind, submitStatus, responseCode};
}

function rectifyQuantity(qty) {
  return {...invoice, state: {...invoice.state, consumedQuantities: {[invoice.document.lines[0].id]: qty}}};
}

test.each([
  ['rejected', '1239', 'recipientUnidentified', ['amend', 'rectify']],
  ['rejected', '1124', 'wrongAmounts', ['rectify', 'cancel']],
  ['rejected', '1112', 'wrongDate', ['cancel', 'amend']],
  ['rejected', '1110', 'producerUnidentified', ['amend']],
  ['rejected', '3000', 'duplicateNumber', ['cancel']],
  ['rejected', 'testInvoice', 'testInvoice', []],
  ['rejected', '1999', 'other', ['amend', 'rectify', 'cancel']],
  ['acceptedWithErrors', '2000', 'recordData', ['amend']],
  ['acceptedWithErrors', '2001', 'recipientNotInCensus', ['amend']],
])('a record %s with code %s has the cause %s and the remedies %j', (submitStatus, responseCode, cause, remedies) => {
  expect(findRecordProblem(invoice, [buildRecord(submitStatus, responseCode)])).toMatchObject({cause, remedies});
});

test.each([
  ['an invoice without records', []],
  ['a pending record', [buildRecord('pending')]],
  ['a late record', [buildRecord('acceptedWithErrors', '2004')]],
  [
    'a rejection with a pending amendment',
    [buildRecord('rejected', '1239'), buildRecord('pending', null, 'amendment')],
  ],
  ['a cancelled repeated number', [buildRecord('rejected', '3000'), buildRecord('rejected', '3000', 'cancellation')]],
  ['a cancellation that AEAT already had', [buildRecord('accepted'), buildRecord('rejected', '3001', 'cancellation')]],
])('%s needs no correction', (_description, history) => {
  expect(findRecordProblem(invoice, history)).toBeNull();
});

test('a rejected cancellation is repeated, even if a later amendment crossed it', () => {
  const history = [
    buildRecord('rejected', '1239'),
    buildRecord('rejected', '3002', 'cancellation'),
    buildRecord('rejected', '3001', 'amendment'),
  ];

  expect(findRecordProblem(invoice, history).remedies).toEqual(['repeatCancellation']);
});

test('a rejected record needs no correction once its whole invoice is rectified', () => {
  expect(findRecordProblem(rectifyQuantity('1'), [buildRecord('rejected', '1239')])).toBeNull();
});

test('a partly rectified invoice cannot be cancelled as a remedy', () => {
  expect(findRecordProblem(rectifyQuantity('0.5'), [buildRecord('rejected', '1124')]).remedies).toEqual(['rectify']);
});

test('a rejected simplified invoice still needs an amendment after its replacement', () => {
  const replacedInvoice = {...invoice, state: {...rectifyQuantity('1').state, status: 'converted'}};

  expect(findRecordProblem(replacedInvoice, [buildRecord('rejected', '1999')]).remedies).toEqual(['amend']);
});

import {summarizePayload} from './summarizePayload.ts';

test('keeps the valid fields of a damaged document', () => {
  const summary = summarizePayload('{"document": {"number": "A1-2027-000001", "grossTotal": "ten", "lines": 3}}');

  expect(summary).toEqual({document: {number: 'A1-2027-000001'}});
});

test.each(['null', '"text"', '{'])('reads nothing from %s', payloadJson => {
  expect(summarizePayload(payloadJson)).toEqual({});
});

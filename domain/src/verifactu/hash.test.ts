// The inputs and hashes are the examples in section 6 of AEAT's hash specification, version 0.1.2.
import {computeCancellationHash, computeRegistrationHash} from './hash.ts';

const FIRST_HASH = '3C464DAF61ACB827C65FDA19F352A4E3BDC2C640E9E9FC4CC058073F38F12F60';
const SECOND_HASH = 'F7B94CFD8924EDFF273501B01EE5153E4CE8F259766F88CF6ACB8935802A2B97';
const FIRST_RECORD = {
  issuerTaxId: '89890001K',
  invoiceNumber: '12345678/G33',
  issueDate: '2024-01-01',
  invoiceType: 'F1',
  taxTotal: '12.35',
  grossTotal: '123.45',
  previousHash: null,
  generatedAt: '2024-01-01T19:20:30+01:00',
};

test('matches the published hash of a first record', () => {
  expect(computeRegistrationHash(FIRST_RECORD)).toBe(FIRST_HASH);
});

test('matches the published hash of a chained record', () => {
  const record = {
    ...FIRST_RECORD,
    invoiceNumber: '12345679/G34',
    previousHash: FIRST_HASH,
    generatedAt: '2024-01-01T19:20:35+01:00',
  };

  expect(computeRegistrationHash(record)).toBe(SECOND_HASH);
});

test('matches the published hash of a cancellation', () => {
  const record = {
    issuerTaxId: '89890001K',
    invoiceNumber: '12345679/G34',
    issueDate: '2024-01-01',
    previousHash: SECOND_HASH,
    generatedAt: '2024-01-01T19:20:40+01:00',
  };

  expect(computeCancellationHash(record)).toBe('177547C0D57AC74748561D054A9CEC14B4C4EA23D1BEFD6F2E69E3A388F90C68');
});

test('ignores spaces around a value', () => {
  expect(computeRegistrationHash({...FIRST_RECORD, invoiceNumber: ' 12345678/G33 '})).toBe(FIRST_HASH);
});

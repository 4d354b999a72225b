import {readAeatSettings} from './settings.ts';

const PRODUCER_VARIABLES = {
  PRODUCER_NAME: 'Productora SL',
  PRODUCER_TAX_ID: 'b-12345674',
  PRODUCER_ADDRESS: 'Calle Mayor 1, 28013 Madrid',
  DECLARATION_DATE: '2027-01-08',
  DECLARATION_PLACE: 'Madrid, España',
};

test('reads the producer from the environment variables', () => {
  expect(readAeatSettings(PRODUCER_VARIABLES, 'production').producer).toEqual({
    name: 'Productora SL',
    taxId: 'B12345674',
    address: 'Calle Mayor 1, 28013 Madrid',
    signingDate: '2027-01-08',
    signingPlace: 'Madrid, España',
  });
});

test('refuses production without a producer', () => {
  expect(() => readAeatSettings({}, 'production')).toThrow('PRODUCER_NAME is required');
});

test('has no producer in test unless the operator sets one', () => {
  expect(readAeatSettings({PRODUCER_NAME: ''}, 'test').producer).toBeNull();
});

test('refuses an incomplete producer in test', () => {
  expect(() => readAeatSettings({PRODUCER_NAME: 'Productora SL'}, 'test')).toThrow('PRODUCER_TAX_ID is required');
});

test('refuses a producer tax ID with a wrong check character', () => {
  expect(() => readAeatSettings({...PRODUCER_VARIABLES, PRODUCER_TAX_ID: 'B12345678'}, 'production')).toThrow(
    'PRODUCER_TAX_ID must be a valid Spanish tax ID',
  );
});

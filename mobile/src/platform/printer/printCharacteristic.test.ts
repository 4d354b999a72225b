import {findPrintCharacteristic} from './printCharacteristic.ts';

const DEVICE_NAME = {
  service: '00001800-0000-1000-8000-00805f9b34fb',
  characteristic: '2a00',
  properties: {Write: 'Write'},
};
const VENDOR_STATUS = {service: 'fee7', characteristic: 'fec8', properties: {Notify: 'Notify'}};
const VENDOR_DATA = {
  service: 'fee7',
  characteristic: 'fec7',
  properties: {WriteWithoutResponse: 'WriteWithoutResponse'},
};
const PRINTER_DATA = {service: '18F0', characteristic: '2AF1', properties: {Write: 'Write'}};

test('prefers a known print characteristic', () => {
  expect(findPrintCharacteristic([VENDOR_DATA, PRINTER_DATA])).toBe(PRINTER_DATA);
});

test('falls back to the first writable vendor characteristic', () => {
  expect(findPrintCharacteristic([VENDOR_STATUS, VENDOR_DATA])).toBe(VENDOR_DATA);
});

test('never selects the device name', () => {
  expect(findPrintCharacteristic([DEVICE_NAME])).toBeUndefined();
});

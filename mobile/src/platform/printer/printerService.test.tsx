import {Platform} from 'react-native';
import BleManager from 'react-native-ble-manager';

import {printerService} from './printerService.ts';

jest.mock('./bluetoothAdapter.ts');
jest.mock('react-native-ble-manager', () => ({
  BleScanMode: {LowLatency: 2},
  onDiscoverPeripheral: jest.fn(),
  scan: jest.fn(),
  stopScan: jest.fn(),
  connect: jest.fn(),
  disconnect: jest.fn(),
  retrieveServices: jest.fn(),
  requestMTU: jest.fn(),
  getMaximumWriteValueLengthForWithoutResponse: async () => 182,
  write: jest.fn(),
  writeWithoutResponse: jest.fn(),
}));

function setCharacteristicProperties(properties) {
  BleManager.retrieveServices.mockResolvedValue({
    characteristics: [{service: '18f0', characteristic: '2af1', properties}],
  });
}

async function scanPeripherals(peripherals) {
  const printers = [];
  BleManager.scan.mockImplementation(async () => peripherals.forEach(BleManager.onDiscoverPeripheral.mock.lastCall[0]));
  await Promise.all([printerService.scanPrinters(printer => printers.push(printer)), jest.runAllTimersAsync()]);
  return printers;
}

async function printReceipt() {
  await Promise.all([printerService.printBytes('printer-1', Uint8Array.of(27, 64)), jest.runAllTimersAsync()]);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  BleManager.onDiscoverPeripheral.mockReturnValue({remove: jest.fn()});
  BleManager.disconnect.mockResolvedValue();
  setCharacteristicProperties({Write: 'Write', WriteWithoutResponse: 'WriteWithoutResponse'});
});

afterEach(() => jest.restoreAllMocks());

test('reports a device once however often it advertises', async () => {
  const peripheral = {id: 'printer-1', name: 'MTP-II', advertising: {}};

  expect(await scanPeripherals([peripheral, peripheral])).toEqual([{id: 'printer-1', name: 'MTP-II'}]);
});

test('reports a device only when its name is known', async () => {
  const printers = await scanPeripherals([
    {id: 'printer-1', advertising: {}},
    {id: 'printer-1', advertising: {localName: 'MTP-II'}},
  ]);

  expect(printers).toEqual([{id: 'printer-1', name: 'MTP-II'}]);
});

test('prefers acknowledged writes', async () => {
  await printReceipt();

  expect(BleManager.write).toHaveBeenCalledWith('printer-1', '18f0', '2af1', [27, 64], 100);
});

test('writes without response when the printer supports nothing else', async () => {
  setCharacteristicProperties({WriteWithoutResponse: 'WriteWithoutResponse'});

  await printReceipt();

  expect(BleManager.writeWithoutResponse).toHaveBeenCalledWith('printer-1', '18f0', '2af1', [27, 64], 100);
});

test('writes 20-byte chunks when MTU negotiation fails on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  BleManager.requestMTU.mockRejectedValue('Error requesting MTU status = 6');

  await printReceipt();

  expect(BleManager.write).toHaveBeenCalledWith('printer-1', '18f0', '2af1', [27, 64], 20);
});

test('cancels a connection attempt that times out', async () => {
  BleManager.connect.mockReturnValue(new Promise(() => {}));

  await expect(printReceipt()).rejects.toMatchObject({code: 'printerUnreachable'});
  expect(BleManager.disconnect).toHaveBeenCalledWith('printer-1');
});

test('reports a device that accepts no writes as printerUnreachable', async () => {
  setCharacteristicProperties({Read: 'Read'});

  await expect(printReceipt()).rejects.toMatchObject({code: 'printerUnreachable'});
});

test('reports an interrupted write as printerUnreachable', async () => {
  BleManager.write.mockRejectedValue('Device disconnected');

  await expect(printReceipt()).rejects.toMatchObject({code: 'printerUnreachable'});
});

test('succeeds when only the disconnection fails', async () => {
  BleManager.disconnect.mockRejectedValue('Peripheral not found');

  await expect(printReceipt()).resolves.toBeUndefined();
});

import {PermissionsAndroid, Platform} from 'react-native';
import BleManager from 'react-native-ble-manager';

import {prepareBluetoothAdapter} from './bluetoothAdapter.ts';

jest.mock('react-native-ble-manager', () => ({
  isStarted: jest.fn(),
  start: jest.fn(),
  checkState: jest.fn(),
  onDidUpdateState: jest.fn(),
}));

function simulateAndroid(apiLevel, permissionStatus) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async permissions => Object.fromEntries(permissions.map(name => [name, permissionStatus])));
}

beforeEach(() => {
  BleManager.start.mockResolvedValue();
  BleManager.checkState.mockResolvedValue('on');
  BleManager.onDidUpdateState.mockReturnValue({remove: jest.fn()});
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['off', 'bluetoothOff'],
  ['unsupported', 'bluetoothOff'],
  ['unauthorized', 'bluetoothDenied'],
])('reports the state %s as %s', async (state, code) => {
  BleManager.checkState.mockResolvedValue(state);

  await expect(prepareBluetoothAdapter('scan')).rejects.toMatchObject({code});
});

test('waits for the answer to the iOS permission alert', async () => {
  BleManager.checkState.mockImplementation(async () => {
    const [emitState] = BleManager.onDidUpdateState.mock.lastCall;
    setTimeout(() => emitState({state: 'on'}));
    return 'unknown';
  });

  await expect(prepareBluetoothAdapter('scan')).resolves.toBeUndefined();
});

test('reports a device without an adapter as bluetoothOff', async () => {
  BleManager.start.mockRejectedValue('No bluetooth support');

  await expect(prepareBluetoothAdapter('scan')).rejects.toMatchObject({code: 'bluetoothOff'});
});

test.each([
  ['scan', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ['scan', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['connect', 30, []],
])('requests the permissions to %s on API level %i', async (operation, apiLevel, expectedPermissions) => {
  simulateAndroid(apiLevel, 'granted');

  await prepareBluetoothAdapter(operation);

  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test('reports a refused Android permission as bluetoothDenied', async () => {
  simulateAndroid(34, 'never_ask_again');

  await expect(prepareBluetoothAdapter('connect')).rejects.toMatchObject({code: 'bluetoothDenied'});
});

import {DomainError} from '@trajin/domain';
import {type Permission, PermissionsAndroid, Platform} from 'react-native';
import BleManager from 'react-native-ble-manager';

type BluetoothOperation = 'scan' | 'connect';

const ANDROID_12_API_LEVEL = 31;
const TRANSIENT_STATES = ['unknown', 'resetting', 'turning_on'];

function getAndroidPermissions(operation: BluetoothOperation, apiLevel: number): Permission[] {
  if (apiLevel >= ANDROID_12_API_LEVEL) {
    return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  }
  return operation === 'scan' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
}

async function requestAndroidPermissions(permissions: Permission[]): Promise<void> {
  const statuses = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find(permission => statuses[permission] !== 'granted');
  if (deniedPermission) {
    throw new DomainError('bluetoothDenied', `${deniedPermission} is ${statuses[deniedPermission]}`);
  }
}

/** On iOS the state is `unknown` from start() until the user answers the permission alert. */
function waitForStableState(): Promise<string> {
  return new Promise(resolve => {
    const subscription = BleManager.onDidUpdateState(({state}) => handleState(state));
    void BleManager.checkState().then(handleState);

    function handleState(state: string): void {
      if (!TRANSIENT_STATES.includes(state)) {
        subscription.remove();
        resolve(state);
      }
    }
  });
}

/** Requests the permissions that `operation` needs. Throws DomainError `bluetoothDenied` or `bluetoothOff`. */
export async function prepareBluetoothAdapter(operation: BluetoothOperation): Promise<void> {
  if (Platform.OS === 'android') {
    await requestAndroidPermissions(getAndroidPermissions(operation, Platform.Version));
  }
  if (!(await BleManager.isStarted())) {
    // Android rejects if the device has no Bluetooth adapter.
    await BleManager.start({showAlert: false}).catch((error: unknown) => {
      throw new DomainError('bluetoothOff', `cannot start Bluetooth: ${String(error)}`);
    });
  }
  const state = await waitForStableState();
  if (state !== 'on') {
    throw new DomainError(state === 'unauthorized' ? 'bluetoothDenied' : 'bluetoothOff', `Bluetooth state is ${state}`);
  }
}

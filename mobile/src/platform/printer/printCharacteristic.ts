import type {Characteristic} from 'react-native-ble-manager';

// Bluetooth LE has no printing profile. These are the data characteristics of common ESC/POS printer modules.
const KNOWN_PRINT_CHARACTERISTICS = [
  '2af1',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  'ff02',
];

// Generic Access, Generic Attribute and Device Information. A write there would, for example, rename the device.
const METADATA_SERVICES = ['1800', '1801', '180a'];

/** Returns `uuid` in lower case, and in its 16-bit form if it has one. */
function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

/** Returns a known print characteristic, or else the first writable one of a vendor service. */
export function findPrintCharacteristic(characteristics: Characteristic[]): Characteristic | undefined {
  const candidates = characteristics
    .filter(({properties}) => properties.Write || properties.WriteWithoutResponse)
    .filter(({service}) => !METADATA_SERVICES.includes(normalizeUuid(service)));
  const knownCandidate = candidates.find(({characteristic}) =>
    KNOWN_PRINT_CHARACTERISTICS.includes(normalizeUuid(characteristic)),
  );
  return knownCandidate ?? candidates[0];
}

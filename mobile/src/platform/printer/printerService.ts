import {DomainError} from '@trajin/domain';
import {Platform} from 'react-native';
import BleManager, {BleScanMode, type Characteristic} from 'react-native-ble-manager';

import type {PrinterDevice, PrinterService} from '../types.ts';
import {prepareBluetoothAdapter} from './bluetoothAdapter.ts';
import {findPrintCharacteristic} from './printCharacteristic.ts';

const SCAN_DURATION_MS = 6000;
const CONNECTION_TIMEOUT_MS = 10_000;
const FLUSH_DELAY_MS = 1000;

const DEFAULT_MTU_BYTES = 23;
const ATT_HEADER_BYTES = 3;
/** Portable printers have small receive buffers, whatever MTU they negotiate. */
const MAX_CHUNK_BYTES = 100;

function waitFor(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function scanPrinters(onDiscover: (printer: PrinterDevice) => void): Promise<void> {
  await prepareBluetoothAdapter('scan');

  const discoveredIds = new Set<string>();
  const subscription = BleManager.onDiscoverPeripheral(peripheral => {
    const name = peripheral.name ?? peripheral.advertising.localName;
    if (name && !discoveredIds.has(peripheral.id)) {
      discoveredIds.add(peripheral.id);
      onDiscover({id: peripheral.id, name});
    }
  });
  try {
    // No service filter: many printers do not advertise their services.
    await BleManager.scan({scanMode: BleScanMode.LowLatency});
    await waitFor(SCAN_DURATION_MS);
    await BleManager.stopScan();
  } finally {
    subscription.remove();
  }
}

async function connectPrinter(printerId: string): Promise<Characteristic> {
  await BleManager.connect(printerId);
  const {characteristics = []} = await BleManager.retrieveServices(printerId);
  const printCharacteristic = findPrintCharacteristic(characteristics);
  if (!printCharacteristic) {
    throw new Error('the device has no writable characteristic');
  }
  return printCharacteristic;
}

async function getMaxWriteBytes(printerId: string): Promise<number> {
  if (Platform.OS === 'ios') {
    // The limit for writes with response assumes long writes, which few printers support.
    return BleManager.getMaximumWriteValueLengthForWithoutResponse(printerId);
  }
  const mtu = await BleManager.requestMTU(printerId, MAX_CHUNK_BYTES + ATT_HEADER_BYTES).catch(() => DEFAULT_MTU_BYTES);
  return mtu - ATT_HEADER_BYTES;
}

async function printBytes(printerId: string, bytes: Uint8Array): Promise<void> {
  await prepareBluetoothAdapter('connect');
  try {
    // A connection attempt never times out on iOS.
    const {service, characteristic, properties} = await applyTimeout(connectPrinter(printerId), CONNECTION_TIMEOUT_MS);
    const chunkBytes = Math.min(await getMaxWriteBytes(printerId), MAX_CHUNK_BYTES);
    if (properties.Write) {
      await BleManager.write(printerId, service, characteristic, [...bytes], chunkBytes);
    } else {
      await BleManager.writeWithoutResponse(printerId, service, characteristic, [...bytes], chunkBytes);
      // Disconnecting discards the unacknowledged chunks that the OS has not sent yet.
      await waitFor(FLUSH_DELAY_MS);
    }
  } catch (error) {
    throw new DomainError('printerUnreachable', `cannot print to ${printerId}: ${String(error)}`);
  } finally {
    // Also cancels a pending connection attempt. It rejects if the OS does not know printerId.
    await BleManager.disconnect(printerId).catch(() => undefined);
  }
}

export const printerService: PrinterService = {scanPrinters, printBytes};

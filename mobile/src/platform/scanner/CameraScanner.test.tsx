import {fireEvent, render, screen} from '@testing-library/react-native';
import {VisionCamera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {CameraScanner} from './CameraScanner.tsx';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {requestCameraPermission: jest.fn(), createDeviceFactory: jest.fn()},
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({useBarcodeScannerOutput: jest.fn()}));
jest.useFakeTimers();

async function renderScanner({isGranted = true, cameras = {back: {id: 'back'}}} = {}) {
  const callbacks = {onScan: jest.fn(), onUnavailable: jest.fn()};
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
  VisionCamera.createDeviceFactory.mockResolvedValue({getDefaultCamera: position => cameras[position]});
  await render(<CameraScanner {...callbacks} />);
  return callbacks;
}

function emitFrames(rawValue, {frameCount, intervalMs}) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([{rawValue}]);
    jest.advanceTimersByTime(intervalMs);
  }
}

test('reports a denied permission', async () => {
  const {onUnavailable} = await renderScanner({isGranted: false});

  expect(onUnavailable.mock.calls).toEqual([['denied']]);
});

test('reports a device without a camera', async () => {
  const {onUnavailable} = await renderScanner({cameras: {}});

  expect(onUnavailable.mock.calls).toEqual([['noCamera']]);
});

test('reports a camera that fails to start', async () => {
  const {onUnavailable} = await renderScanner();

  await fireEvent(screen.root, 'error', new Error('camera is in use'));

  expect(onUnavailable.mock.calls).toEqual([['noCamera']]);
});

test('uses the front camera when there is no back camera', async () => {
  await renderScanner({cameras: {front: {id: 'front'}}});

  expect(screen.root).toHaveProp('device', {id: 'front'});
});

test('reports a barcode once while it stays in view', async () => {
  const {onScan} = await renderScanner();

  emitFrames('8412345678905', {frameCount: 50, intervalMs: 100});

  expect(onScan.mock.calls).toEqual([['8412345678905']]);
});

test('reports a barcode again after it has been out of view', async () => {
  const {onScan} = await renderScanner();

  emitFrames('8412345678905', {frameCount: 2, intervalMs: 1500});

  expect(onScan).toHaveBeenCalledTimes(2);
});

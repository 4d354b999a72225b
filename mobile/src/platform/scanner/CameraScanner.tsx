import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraDevice, VisionCamera} from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {ScannerViewProps} from '../types.ts';

// Product and case codes only: packaging often has a marketing QR code beside the barcode.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf', 'code-128', 'code-39'];

/** The camera reports a barcode in every frame. It counts again only after this long out of view. */
const RESCAN_INTERVAL_MS = 1500;

export function CameraScanner({onScan, onUnavailable}: ScannerViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const lastDetectionTimes = useRef(new Map<string, number>());
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    async function selectDevice(): Promise<void> {
      const hasPermission =
        VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
      if (!hasPermission) {
        reportUnavailable('denied');
        return;
      }
      // useCameraDevice() returns undefined both while it loads and when there is no camera.
      const deviceFactory = await VisionCamera.createDeviceFactory();
      const defaultDevice = deviceFactory.getDefaultCamera('back') ?? deviceFactory.getDefaultCamera('front');
      if (defaultDevice) {
        setDevice(defaultDevice);
      } else {
        reportUnavailable('noCamera');
      }
    }
    selectDevice().catch(() => reportUnavailable('noCamera'));
  }, []);

  function handleBarcodes(barcodes: Barcode[]): void {
    const barcode = barcodes[0]?.rawValue;
    if (!barcode) {
      return;
    }
    const lastDetectionTime = lastDetectionTimes.current.get(barcode) ?? 0;
    lastDetectionTimes.current.set(barcode, Date.now());
    if (Date.now() - lastDetectionTime >= RESCAN_INTERVAL_MS) {
      onScan(barcode);
    }
  }

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: handleBarcodes,
    // The error concerns one frame; scanning continues with the next.
    onError: error => console.warn('cannot scan a camera frame', error),
  });

  if (!device) {
    return null;
  }
  return (
    <Camera
      style={styles.camera}
      device={device}
      outputs={[scannerOutput]}
      isActive
      onError={() => onUnavailable('noCamera')}
    />
  );
}

const styles = StyleSheet.create({camera: {flex: 1}});

import {lazy, type ReactElement, Suspense} from 'react';

import type {ScannerViewProps} from '../types.ts';

// Importing react-native-vision-camera starts the enumeration of the device's cameras.
const CameraScanner = lazy(async () => ({default: (await import('./CameraScanner.tsx')).CameraScanner}));

export function ScannerView(props: ScannerViewProps): ReactElement {
  return (
    <Suspense>
      <CameraScanner {...props} />
    </Suspense>
  );
}

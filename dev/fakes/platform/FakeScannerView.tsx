import {useEffect, useState, type ReactNode} from 'react';
import {Button, StyleSheet, TextInput, View} from 'react-native';
import type {ScannerViewProps} from '../../../mobile/src/platform/types.ts';
import type {FakeDeviceState} from './deviceState.ts';

/** Reports the typed text as the barcode that the camera saw. */
export function FakeScannerView({
  onScan,
  onUnavailable,
  cameraProblem,
}: ScannerViewProps & Pick<FakeDeviceState, 'cameraProblem'>): ReactNode {
  const [barcode, setBarcode] = useState('');
  useEffect(() => {
    if (cameraProblem !== null) {
      onUnavailable(cameraProblem);
    }
  }, [cameraProblem, onUnavailable]);
  return (
    <View style={styles.camera}>
      <TextInput
        aria-label="Simulated barcode"
        placeholder="Simulated barcode"
        value={barcode}
        onChangeText={setBarcode}
        style={styles.input}
      />
      <Button title="Simulate scan" onPress={() => onScan(barcode)} />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {flex: 1, justifyContent: 'center', gap: 12, padding: 24, backgroundColor: '#111111'},
  input: {padding: 12, backgroundColor: '#ffffff'},
});

import {isCalendarDate} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {Button, Modal, StyleSheet, TextInput, View} from 'react-native';
import type {DatePickerProps} from '../../../mobile/src/platform/types.ts';

export function FakeDatePicker({
  date,
  minimumDate = '',
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const [text, setText] = useState(date);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.picker}>
          <TextInput
            aria-label="YYYY-MM-DD"
            placeholder="YYYY-MM-DD"
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Button
            title={confirmLabel}
            disabled={!isCalendarDate(text) || text < minimumDate}
            onPress={() => onConfirm(text)}
          />
          <Button title={cancelLabel} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000080'},
  picker: {gap: 12, padding: 24, backgroundColor: '#ffffff'},
  input: {padding: 12, borderWidth: 1},
});

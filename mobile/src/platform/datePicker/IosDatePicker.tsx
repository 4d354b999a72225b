import DateTimePicker from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {Button, useTheme} from 'react-native-paper';

import type {DatePickerProps} from '../types.ts';
import {formatPickerDate, parsePickerDate} from './pickerDate.ts';

/** iOS has a calendar view but no date dialog. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const {date, minimumDate, language, isDark, confirmLabel, cancelLabel, onConfirm, onCancel} = props;
  const {colors} = useTheme();
  // The calendar shows an earlier date as minimumDate without reporting a change.
  const [selectedDate, setSelectedDate] = useState(minimumDate && date < minimumDate ? minimumDate : date);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}>
      <ScrollView
        style={{backgroundColor: colors.backdrop}}
        contentContainerStyle={styles.backdrop}
        alwaysBounceVertical={false}>
        <View style={[styles.dialog, {backgroundColor: colors.surface}]} onAccessibilityEscape={onCancel}>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={language}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            value={parsePickerDate(selectedDate)}
            minimumDate={minimumDate ? parsePickerDate(minimumDate) : undefined}
            onValueChange={(_event, instant) => setSelectedDate(formatPickerDate(instant))}
          />
          <View style={styles.actions}>
            <Button contentStyle={styles.button} onPress={onCancel}>
              {cancelLabel}
            </Button>
            <Button contentStyle={styles.button} onPress={() => onConfirm(selectedDate)}>
              {confirmLabel}
            </Button>
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 48},
  dialog: {maxWidth: '100%', padding: 8, borderRadius: 8},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8},
  button: {minHeight: 48},
});

import {Children, isValidElement, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';

/** Buttons side by side that fill the width, and wrap when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (isValidElement(child) ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  cell: {flexGrow: 1, minWidth: 120, maxWidth: '100%'},
});

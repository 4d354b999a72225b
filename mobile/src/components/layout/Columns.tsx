import {Children, isValidElement, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';
import {useLayout} from '../theme/useLayout.ts';

export interface ColumnsProps extends PropsWithChildren {
  /** At text scale 1. A column that would be narrower wraps to the next row. */
  minColumnWidth?: number;
}

/** Equal columns, such as short fields or key figures, that wrap as the text grows. */
export function Columns({minColumnWidth = 136, children}: ColumnsProps): ReactNode {
  const {fontScale} = useLayout();
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        isValidElement(child) ? (
          <View style={[styles.column, {flexBasis: minColumnWidth * fontScale}]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  column: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
});

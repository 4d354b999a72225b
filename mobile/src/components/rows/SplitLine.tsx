import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';
import {useLayout} from '../theme/useLayout.ts';

export interface SplitLineProps {
  left: ReactNode;
  right: ReactNode;
}

/** A name on the left and a value on the right. With large text the value moves to its own line and is never cut. */
export function SplitLine({left, right}: SplitLineProps): ReactNode {
  const {isLargeText} = useLayout();
  return (
    <View style={styles.line}>
      <View style={isLargeText ? styles.wholeLeft : styles.shrinkingLeft}>{left}</View>
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  shrinkingLeft: {flexGrow: 1, flexBasis: '30%'},
  wholeLeft: {maxWidth: '100%'},
  right: {maxWidth: '100%', marginLeft: 'auto'},
});

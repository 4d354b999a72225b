import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FORM_MAX_WIDTH} from '../../constants/spacing.ts';

/** Centres a PagedList in a column of readable width. */
export function NarrowColumn({children}: PropsWithChildren): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {flex: 1, width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center'},
});

import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';

/** Pads and spaces fields, cards, notices and buttons. Rows and headings run edge to edge, outside it. */
export function Section({children}: PropsWithChildren): ReactNode {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';

export interface TwoPaneProps {
  left: ReactNode;
  right: ReactNode;
  /** The pane that a narrow window shows. */
  singlePane?: 'left' | 'right';
  /** The left pane's share of a wide window, in (0, 1). */
  leftRatio?: number;
}

/** Both panes stay mounted at every width, so a rotation loses no input. */
export function TwoPane({left, right, singlePane = 'left', leftRatio = 0.42}: TwoPaneProps): ReactNode {
  const colors = useColors();
  const {isTwoPane} = useLayout();
  const splitStyle = [styles.split, {width: `${leftRatio * 100}%` as const, borderColor: colors.divider}];
  return (
    <View style={styles.panes}>
      <View style={isTwoPane ? splitStyle : [styles.fill, singlePane !== 'left' && styles.hidden]}>{left}</View>
      <View style={[styles.fill, !isTwoPane && singlePane !== 'right' && styles.hidden]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  split: {borderRightWidth: 1},
  fill: {flex: 1},
  hidden: {display: 'none'},
});

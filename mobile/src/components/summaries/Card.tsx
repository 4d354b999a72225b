import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../constants/spacing.ts';
import {Touchable} from '../basics/Touchable.tsx';
import {useColors} from '../theme/useColors.ts';

export interface CardProps extends PropsWithChildren {
  onPress?(): void;
  /** Makes the card one element for screen readers. */
  accessibilityLabel?: string;
  /** Grows to the height of its neighbours in Columns. */
  fillsHeight?: boolean;
}

export function Card({onPress, accessibilityLabel, fillsHeight, children}: CardProps): ReactNode {
  const colors = useColors();
  const style = [
    styles.card,
    fillsHeight && styles.fill,
    {backgroundColor: colors.surface, borderColor: colors.divider},
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
  fill: {flexGrow: 1},
});

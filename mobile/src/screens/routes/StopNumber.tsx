import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, useColors, useLayout} from '../../components/index.ts';
import type {ColorName} from '../../constants/colors.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';

const DIAMETER = 32;

/** A stop has the same colours in a list and on the map. */
export const STOP_COLORS = {
  pending: {background: 'primary', foreground: 'onPrimary'},
  next: {background: 'accent', foreground: 'onAccent'},
  productive: {background: 'success', foreground: 'onPrimary'},
  unproductive: {background: 'tableHeader', foreground: 'text'},
} satisfies Record<string, Record<string, ColorName>>;

export type StopVariant = keyof typeof STOP_COLORS;

export function StopNumber({position, variant = 'pending'}: {position: number; variant?: StopVariant}): ReactNode {
  const colors = useColors();
  const size = DIAMETER * Math.min(useLayout().fontScale, MAX_TEXT_SCALE.topBar);
  const {background, foreground} = STOP_COLORS[variant];
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Text variant="strong" color={foreground} maxFontSizeMultiplier={MAX_TEXT_SCALE.topBar}>
        {position}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: DIAMETER},
});

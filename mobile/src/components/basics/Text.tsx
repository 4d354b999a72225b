import {createContext, useContext, type ReactNode} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {TEXT_VARIANTS, type TextVariant} from '../../constants/fonts.ts';
import {useColors} from '../theme/useColors.ts';

/** The largest text scale inside an area that does not scroll. */
export const MaxTextScaleContext = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({variant = 'body', color = 'text', align, style, ...textProps}: TextProps): ReactNode {
  const colors = useColors();
  const maxTextScale = useContext(MaxTextScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScale}
      style={[styles.text, TEXT_VARIANTS[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%'},
});

import {createContext, useContext, type ReactNode} from 'react';
import {Text as NativeText, StyleSheet, useWindowDimensions, type TextProps as NativeTextProps} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {TEXT_VARIANTS, type TextVariant} from '../../constants/fonts.ts';
import {useColors} from '../theme/useColors.ts';
import {getFittingScale} from './fittingScale.ts';

/** WCAG requires this scale, so up to it a long word may break. */
export const GUARANTEED_SCALE = 2;
/** What the padding and icons of a row take from the window's width. */
const ROW_INSET = 120;

/** The largest text scale inside an area that does not scroll. */
export const MaxTextScaleContext = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Follows the system text size, but stops growing where its longest word would break. */
export function Text({variant = 'body', color = 'text', align, style, children, ...textProps}: TextProps): ReactNode {
  const colors = useColors();
  const areaScale = useContext(MaxTextScaleContext);
  const {width, fontScale} = useWindowDimensions();
  const fittingScale =
    fontScale > GUARANTEED_SCALE && typeof children === 'string'
      ? Math.max(GUARANTEED_SCALE, getFittingScale(children, variant, width - ROW_INSET))
      : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={areaScale ?? fittingScale}
      style={[styles.text, TEXT_VARIANTS[variant], {color: colors[color], textAlign: align}, style]}
      {...textProps}>
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1, maxWidth: '100%'},
});

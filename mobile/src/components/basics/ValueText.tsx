import {useContext, type ReactNode} from 'react';
import {TEXT_VARIANTS} from '../../constants/fonts.ts';
import {MaxTextScaleContext, Text, type TextProps} from './Text.tsx';

// The width inside a card on a small phone, and the width of a Roboto digit relative to the font size.
const MIN_LINE_WIDTH = 290;
const DIGIT_WIDTH_RATIO = 0.57;

export interface ValueTextProps extends TextProps {
  children: string;
}

/** Text that stops growing where its longest word would break, because an amount split over two lines is misread. */
export function ValueText({variant = 'medium', children, ...textProps}: ValueTextProps): ReactNode {
  const areaScale = useContext(MaxTextScaleContext) ?? Infinity;
  const longestWordLength = Math.max(1, ...children.split(/[ \n]/).map(word => word.length));
  const fittingScale = MIN_LINE_WIDTH / (longestWordLength * DIGIT_WIDTH_RATIO * TEXT_VARIANTS[variant].fontSize);
  return (
    <Text variant={variant} maxFontSizeMultiplier={Math.max(1, Math.min(areaScale, fittingScale))} {...textProps}>
      {children}
    </Text>
  );
}

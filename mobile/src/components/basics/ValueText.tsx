import {useContext, type ReactNode} from 'react';
import {getFittingScale} from './fittingScale.ts';
import {MaxTextScaleContext, Text, type TextProps} from './Text.tsx';

// The width inside a card on a small phone.
const MIN_LINE_WIDTH = 290;

export interface ValueTextProps extends TextProps {
  children: string;
}

/** Text that stops growing where its longest word would break, because an amount split over two lines is misread. */
export function ValueText({variant = 'medium', children, ...textProps}: ValueTextProps): ReactNode {
  const areaScale = useContext(MaxTextScaleContext) ?? Infinity;
  const fittingScale = getFittingScale(children, variant, MIN_LINE_WIDTH);
  return (
    <Text variant={variant} maxFontSizeMultiplier={Math.max(1, Math.min(areaScale, fittingScale))} {...textProps}>
      {children}
    </Text>
  );
}

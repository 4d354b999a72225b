import type {ReactNode} from 'react';
import type {ColorName} from '../../constants/colors.ts';
import {Text} from '../basics/Text.tsx';
import {ValueText} from '../basics/ValueText.tsx';
import {SplitLine} from './SplitLine.tsx';

export interface DetailRowProps {
  label: string;
  /** The row is not drawn without a value. */
  value: string | null | undefined;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A label and its value. It has no padding, so it goes inside a Section or a card. */
export function DetailRow({label, value, valueColor, isTotal}: DetailRowProps): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <SplitLine
      left={
        <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'secondaryText'}>
          {label}
        </Text>
      }
      right={
        <ValueText
          aria-label={`${label}: ${value}`}
          variant={isTotal ? 'heading' : 'medium'}
          color={valueColor}
          align="right">
          {value}
        </ValueText>
      }
    />
  );
}

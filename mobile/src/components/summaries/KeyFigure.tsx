import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {Text} from '../basics/Text.tsx';
import {ValueText} from '../basics/ValueText.tsx';
import {Card} from './Card.tsx';

const MAX_FIGURE_LENGTH = 11;

export interface KeyFigureProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  onPress?(): void;
}

export function KeyFigure({label, value, valueColor = 'primary', caption, onPress}: KeyFigureProps): ReactNode {
  const variant = value.length > MAX_FIGURE_LENGTH ? 'heading' : 'figure';
  return (
    <Card accessibilityLabel={[`${label}: ${value}`, caption].filter(Boolean).join(', ')} onPress={onPress} fillsHeight>
      <View>
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        <ValueText variant={variant} color={valueColor}>
          {value}
        </ValueText>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

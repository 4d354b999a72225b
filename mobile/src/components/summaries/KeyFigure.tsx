import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {Text} from '../basics/Text.tsx';
import {useLayout} from '../theme/useLayout.ts';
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
  const {isLargeText} = useLayout();
  const variant = isLargeText || value.length > MAX_FIGURE_LENGTH ? 'heading' : 'figure';
  return (
    <Card accessibilityLabel={[`${label}: ${value}`, caption].filter(Boolean).join(', ')} onPress={onPress} fillsHeight>
      <View>
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        <Text variant={variant} color={valueColor}>
          {value}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

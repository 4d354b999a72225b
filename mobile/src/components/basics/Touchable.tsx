import type {ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {useColors} from '../theme/useColors.ts';

export interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with the platform's press feedback. Its role is `button` unless another is given. */
export function Touchable({onPress, children, ...touchableProps}: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

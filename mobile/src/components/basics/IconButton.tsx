import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {RADIUS, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon, type IconName} from './Icon.tsx';
import {Touchable} from './Touchable.tsx';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, color = 'primary', disabled}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  disabled: {opacity: 0.4},
});

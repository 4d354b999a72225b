import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {useColors} from '../theme/useColors.ts';
import {Icon, type IconName} from './Icon.tsx';
import {Text} from './Text.tsx';
import {Touchable} from './Touchable.tsx';

const VARIANTS = {
  primary: {background: 'primary', border: 'primary', foreground: 'onPrimary'},
  confirm: {background: 'success', border: 'success', foreground: 'onPrimary'},
  secondary: {background: 'darkButton', border: 'darkButton', foreground: 'onTopBar'},
  outlined: {background: 'surface', border: 'primary', foreground: 'primary'},
  danger: {background: 'surface', border: 'error', foreground: 'error'},
  text: {background: 'transparent', border: 'transparent', foreground: 'primary'},
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, when several buttons have the same text. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const {background, border, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: colors[background], borderColor: colors[border]},
        disabled && styles.disabled,
      ]}>
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={20} />}
      <Text variant="medium" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  disabled: {opacity: 0.45},
});

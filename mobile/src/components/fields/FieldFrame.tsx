import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';

export interface FieldProps {
  label: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
  hint?: string;
  disabled?: boolean;
}

/** The outlined box that every field draws its value in. */
export function useFieldBoxStyle(
  {error, disabled}: Pick<FieldProps, 'error' | 'disabled'>,
  isFocused = false,
): ViewStyle {
  const colors = useColors();
  const idleBorderColor = disabled ? colors.divider : colors.outline;
  const validBorderColor = isFocused ? colors.primary : idleBorderColor;
  const enabledBackgroundColor = isFocused ? colors.contextRow : colors.surface;
  return {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: error ? colors.error : validBorderColor,
    backgroundColor: disabled ? colors.neutralSurface : enabledBackgroundColor,
  };
}

export function FieldError({error}: Pick<FieldProps, 'error'>): ReactNode {
  return error ? (
    <Text role="alert" aria-live="polite" variant="caption" color="error">
      {error}
    </Text>
  ) : null;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({label, error, hint, children}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View style={styles.frame}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: SPACING.xs},
});

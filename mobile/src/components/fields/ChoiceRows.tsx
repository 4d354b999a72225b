import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon} from '../basics/Icon.tsx';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import type {ChoiceProps} from '../pickers/OptionPicker.tsx';
import {useColors} from '../theme/useColors.ts';
import {FieldError, FieldFrame, type FieldProps} from './FieldFrame.tsx';

export interface ToggleRowProps extends FieldProps {
  value: boolean;
  onChange(value: boolean): void;
}

function ToggleRow({
  role,
  label,
  hint,
  error,
  disabled,
  value,
  onChange,
  children,
}: PropsWithChildren<ToggleRowProps & {role: 'switch' | 'checkbox' | 'radio'}>): ReactNode {
  return (
    <View>
      <Touchable
        role={role}
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, role === 'switch' && styles.reversed, disabled && styles.disabled]}>
        {children}
        <View style={styles.texts}>
          <Text variant="medium">{label}</Text>
          {hint ? (
            <Text variant="caption" color="secondaryText">
              {hint}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

export function SwitchRow(rowProps: ToggleRowProps): ReactNode {
  const colors = useColors();
  return (
    <ToggleRow role="switch" {...rowProps}>
      <View aria-hidden style={styles.indicator}>
        <Switch value={rowProps.value} trackColor={{false: colors.outline, true: colors.switchTrack}} />
      </View>
    </ToggleRow>
  );
}

export function CheckboxRow(rowProps: ToggleRowProps): ReactNode {
  return (
    <ToggleRow role="checkbox" {...rowProps}>
      <Icon name={rowProps.value ? 'checkbox-marked' : 'checkbox-blank-outline'} color="primary" size={24} />
    </ToggleRow>
  );
}

export function RadioGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>): ReactNode {
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <ToggleRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            hint={option.description}
            disabled={fieldProps.disabled}
            value={option.value === value}
            onChange={() => onChange(option.value)}>
            <Icon name={option.value === value ? 'radiobox-marked' : 'radiobox-blank'} color="primary" size={24} />
          </ToggleRow>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  reversed: {flexDirection: 'row-reverse'},
  texts: {flex: 1},
  indicator: {pointerEvents: 'none'},
  disabled: {opacity: 0.6},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import type {ChoiceProps} from '../pickers/OptionPicker.tsx';
import {useColors} from '../theme/useColors.ts';
import {FieldFrame, type FieldProps} from './FieldFrame.tsx';

export interface SegmentedChoiceProps<Value> extends FieldProps, ChoiceProps<Value> {
  isLabelHidden?: boolean;
}

/** Two to four short options, side by side. */
export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
  isLabelHidden,
  ...fieldProps
}: SegmentedChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const {label, disabled} = fieldProps;
  const segments = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, disabled && styles.disabled, {backgroundColor: colors.contextRow}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && {backgroundColor: colors.primary}]}>
            <Text variant="medium" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return isLabelHidden ? segments : <FieldFrame {...fieldProps}>{segments}</FieldFrame>;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card},
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  disabled: {opacity: 0.6},
});

import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TEXT_VARIANTS} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {IconButton, type IconButtonProps} from '../basics/IconButton.tsx';
import {Text} from '../basics/Text.tsx';
import {useLayout} from '../theme/useLayout.ts';
import {FieldFrame, useFieldBoxStyle, type FieldProps} from './FieldFrame.tsx';
import {Input, type InputProps} from './Input.tsx';

const MULTILINE_ROW_COUNT = 3;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'onChange' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  /** A unit after the text, such as `€`. */
  suffix?: string;
  action?: IconButtonProps;
}

export function TextField({
  label,
  error,
  hint,
  disabled,
  onChange,
  onBlur,
  suffix,
  action,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {fontScale} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({error, disabled}, isFocused);
  const multilineHeight = MULTILINE_ROW_COUNT * TEXT_VARIANTS.body.lineHeight * fontScale + SPACING.lg;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={boxStyle}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && [styles.multiline, {minHeight: multilineHeight}]}
          {...inputProps}
        />
        {suffix ? (
          <Text color="secondaryText" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {action && <IconButton disabled={disabled} {...action} />}
      </View>
    </FieldFrame>
  );
}

/** A TextField with the decimal keypad. Its value is the typed text; `parseDecimal` and `parseAmount` read it. */
export function NumberField(fieldProps: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" selectTextOnFocus maxLength={20} {...fieldProps} />;
}

const styles = StyleSheet.create({
  multiline: {verticalAlign: 'top'},
  suffix: {flexShrink: 0, paddingRight: SPACING.md},
});

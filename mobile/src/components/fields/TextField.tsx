import {useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TEXT_VARIANTS} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {getFittingScale} from '../basics/fittingScale.ts';
import {IconButton, type IconButtonProps} from '../basics/IconButton.tsx';
import {GUARANTEED_SCALE, Text} from '../basics/Text.tsx';
import {useLayout} from '../theme/useLayout.ts';
import {FieldFrame, useFieldBoxStyle, type FieldProps} from './FieldFrame.tsx';
import {Input, type InputProps} from './Input.tsx';

const MULTILINE_ROW_COUNT = 3;
/** What the margins and padding of a field in a dialog take from the window's width. */
const FIELD_INSET = 104;
const NUMBER_INPUT_MODES: InputProps['inputMode'][] = ['decimal', 'numeric', 'tel'];

/** `keyboardType` is omitted because only `inputMode` marks the value as a number, which must not wrap. */
export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'keyboardType' | 'onChange' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  /** A unit after the text, such as `€`. */
  suffix?: string;
  action?: IconButtonProps;
}

/** With large text no value is cut: text wraps, and a number stops growing where it fills the field. */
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
  const {fontScale, isLargeText} = useLayout();
  const {width} = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({error, disabled}, isFocused);
  const multilineHeight = MULTILINE_ROW_COUNT * TEXT_VARIANTS.body.lineHeight * fontScale + SPACING.lg;

  const {value, multiline, inputMode, secureTextEntry} = inputProps;
  const isNumber = NUMBER_INPUT_MODES.includes(inputMode);
  const maxTextScale = isNumber
    ? Math.max(1, getFittingScale(`${value}${suffix ?? ''}`.replaceAll(' ', ''), 'body', width - FIELD_INSET))
    : Math.max(GUARANTEED_SCALE, getFittingScale(value, 'body', width - FIELD_INSET));
  const isWrapped = isLargeText && !multiline && !isNumber && !secureTextEntry;
  const wrappingProps: InputProps = {
    multiline: true,
    submitBehavior: 'blurAndSubmit',
    onChangeText: text => onChange(text.replace(/[\t\r\n]+/g, ' ')),
  };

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
          maxFontSizeMultiplier={maxTextScale}
          style={multiline && [styles.multiline, {minHeight: multilineHeight}]}
          {...(isWrapped && wrappingProps)}
          {...inputProps}
        />
        {suffix ? (
          <Text color="secondaryText" maxFontSizeMultiplier={maxTextScale} style={styles.suffix}>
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

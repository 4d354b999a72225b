import {
  compareDecimals,
  getMaximum,
  getMinimum,
  parseDecimalInput,
  subtractQuantities,
  sumQuantities,
} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FONTS} from '../../constants/fonts.ts';
import {TOUCH_TARGET} from '../../constants/spacing.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {getFittingScale} from '../basics/fittingScale.ts';
import {IconButton} from '../basics/IconButton.tsx';
import {useLayout} from '../theme/useLayout.ts';
import {useFieldBoxStyle} from './FieldFrame.tsx';
import {Input, type InputProps} from './Input.tsx';

const PARTIAL_QUANTITY_PATTERN = /^\d{0,7}([.,]\d{0,3})?$/;
const DIGIT_WIDTH = 9;
/** The width between the buttons in a dialog on a small phone. */
const MAX_TEXT_WIDTH = 200;

export interface StepperProps extends Pick<InputProps, 'scanHandler'> {
  /** Not drawn. It names the input and, after "Increase" and "Decrease", the buttons. */
  label: string;
  /** A non-negative decimal string. */
  value: string;
  /** Also called with `0` while the user is typing, so it must not remove the row. */
  onChange(value: string): void;
  /** Turns the minus button into Remove when the next step would reach 0. */
  onRemove?(): void;
  maximum?: string;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  onRemove,
  maximum = '9999999.999',
  disabled,
  scanHandler,
}: StepperProps): ReactNode {
  const {t} = useTranslation();
  const {formatDecimalInput} = useFormat();
  const {fontScale} = useLayout();
  const boxStyle = useFieldBoxStyle({disabled});
  // Keeps an unfinished entry such as `1,` on screen for as long as it stands for `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text =
    typedText !== null && compareDecimals(parseDecimalInput(typedText) ?? '0', value) === 0
      ? typedText
      : formatDecimalInput(value);
  const maxTextScale = getFittingScale(text, 'strong', MAX_TEXT_WIDTH);
  const inputWidth = Math.max(TOUCH_TARGET + 2, (text.length + 1) * DIGIT_WIDTH * Math.min(fontScale, maxTextScale));

  function changeValue(nextValue: string, nextText: string | null = null): void {
    setTypedText(nextText);
    onChange(getMaximum('0', getMinimum(nextValue, maximum)));
  }

  function changeText(nextText: string): void {
    if (PARTIAL_QUANTITY_PATTERN.test(nextText)) {
      changeValue(parseDecimalInput(nextText) ?? '0', nextText);
    }
  }

  return (
    <View style={[boxStyle, styles.stepper, {width: inputWidth + 2 * TOUCH_TARGET}]}>
      {onRemove && compareDecimals(value, '1') <= 0 ? (
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('stepper.remove', {label})}
          disabled={disabled}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="minus"
          label={t('stepper.decrease', {label})}
          disabled={disabled || compareDecimals(value, '0') <= 0}
          onPress={() => changeValue(subtractQuantities(value, '1'))}
        />
      )}
      <Input
        aria-label={label}
        inputMode="decimal"
        selectTextOnFocus
        editable={!disabled}
        value={text}
        onChangeText={changeText}
        scanHandler={scanHandler}
        onBlur={() => setTypedText(null)}
        maxFontSizeMultiplier={maxTextScale}
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={t('stepper.increase', {label})}
        disabled={disabled || compareDecimals(value, maximum) >= 0}
        onPress={() => changeValue(sumQuantities([value, '1']))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {maxWidth: '100%'},
  input: {paddingHorizontal: 0, fontFamily: FONTS.bold, textAlign: 'center'},
});

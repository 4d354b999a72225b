import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, type TextInputInstance, type TextInputProps} from 'react-native';
import {FONTS, TEXT_VARIANTS} from '../../constants/fonts.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {useColors} from '../theme/useColors.ts';
import {useScanDetection, type ScanHandler} from './useScanDetection.ts';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  /** For a number field: takes the codes of a keyboard-mode scanner, which would otherwise become its value. */
  scanHandler?: ScanHandler;
}

/** A themed TextInput. The box around it draws the border and the focus state. */
export function Input({style, scanHandler, ...inputProps}: InputProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const scanProps = useScanDetection(inputProps, scanHandler);
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      // The number pads of iOS have no return key. This adds a button that closes them.
      inputAccessoryViewButtonLabel={t('actions.done')}
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
      {...scanProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

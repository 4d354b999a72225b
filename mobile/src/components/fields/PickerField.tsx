import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon, type IconName} from '../basics/Icon.tsx';
import {IconButton} from '../basics/IconButton.tsx';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import {FieldFrame, useFieldBoxStyle, type FieldProps} from './FieldFrame.tsx';

export interface PickerFieldProps extends FieldProps {
  /** The chosen value, formatted. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a dialog. Its accessible name is `label: text`. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const {t} = useTranslation();
  const {label, disabled} = fieldProps;
  const boxStyle = useFieldBoxStyle(fieldProps);
  const shownText = text ?? placeholder ?? t('picker.placeholder');
  const isClearable = onClear !== undefined && Boolean(text) && !disabled;
  return (
    <FieldFrame {...fieldProps}>
      <View style={boxStyle}>
        <Touchable aria-label={`${label}: ${shownText}`} disabled={disabled} onPress={onPress} style={styles.button}>
          <Text color={text ? 'text' : 'secondaryText'} style={styles.text}>
            {shownText}
          </Text>
          {!disabled && !isClearable && <Icon name={icon} />}
        </Touchable>
        {isClearable && (
          <IconButton icon="close" color="secondaryText" label={t('form.clearField', {label})} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: {flex: 1},
});

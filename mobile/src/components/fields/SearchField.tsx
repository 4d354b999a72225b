import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {Icon} from '../basics/Icon.tsx';
import {IconButton} from '../basics/IconButton.tsx';
import {useColors} from '../theme/useColors.ts';
import {useFieldBoxStyle} from './FieldFrame.tsx';
import {Input, type InputProps} from './Input.tsx';

export interface SearchFieldProps extends Pick<InputProps, 'ref' | 'autoFocus'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
  /** Called for Enter, which a keyboard-mode barcode scanner sends. The field keeps the focus. */
  onSubmit?(text: string): void;
  onScanPress?(): void;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  onScanPress,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputBoxStyle = useFieldBoxStyle({}, isFocused);
  const scanBoxStyle = useFieldBoxStyle({});
  return (
    <View style={[styles.row, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
      <View style={[inputBoxStyle, styles.inputBox]}>
        <Icon name="magnify" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={120}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
          {...inputProps}
        />
        {value !== '' && (
          <IconButton icon="close" color="secondaryText" label={t('search.clear')} onPress={() => onChange('')} />
        )}
      </View>
      {onScanPress && (
        <View style={scanBoxStyle}>
          <IconButton icon="barcode-scan" label={t('actions.scan')} onPress={onScanPress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  inputBox: {flex: 1, paddingLeft: SPACING.md},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon, type IconName} from '../basics/Icon.tsx';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import {useColors} from '../theme/useColors.ts';

/** The row does not scroll, so a longer value grows less, to leave room for the content. */
const LONG_VALUE_LENGTH = 48;

export interface ContextRowProps {
  icon: IconName;
  /** Not drawn. The accessible name is `label: value`. */
  label: string;
  value: string;
  onPress?(): void;
  trailingIcon?: IconName;
}

export function ContextRow({icon, label, value, onPress, trailingIcon = 'chevron-down'}: ContextRowProps): ReactNode {
  const colors = useColors();
  const maxTextScale = value.length > LONG_VALUE_LENGTH ? MAX_TEXT_SCALE.topBar : MAX_TEXT_SCALE.pinned;
  const rowProps = {
    accessible: true,
    'aria-label': `${label}: ${value}`,
    style: [styles.row, {backgroundColor: colors.contextRow, borderColor: colors.divider}],
  };
  const content = (
    <>
      <Icon name={icon} color="primary" size={20} />
      <Text variant="medium" maxFontSizeMultiplier={maxTextScale} style={styles.value}>
        {value}
      </Text>
      {onPress && <Icon name={trailingIcon} color="text" />}
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  value: {flex: 1},
});

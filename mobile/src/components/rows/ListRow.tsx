import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../constants/colors.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon, type IconName} from '../basics/Icon.tsx';
import {StatusBadge, type StatusBadgeProps} from '../basics/StatusBadge.tsx';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import {ValueText} from '../basics/ValueText.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';
import {DetailList, type DetailListProps} from './DetailList.tsx';
import {SplitLine} from './SplitLine.tsx';

const MIN_CONTENT_WIDTH = 150;
/** Larger text needs the chevron's width. */
const MAX_CHEVRON_TEXT_SCALE = 2;

export interface ListRowProps extends PropsWithChildren, Partial<DetailListProps> {
  title: string;
  /** Formatted text. */
  amount?: string;
  amountColor?: ColorName;
  badge?: StatusBadgeProps;
  icon?: IconName;
  leading?: ReactNode;
  /** Controls of their own, outside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  amount,
  amountColor,
  details = [],
  badge,
  icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const {fontScale} = useLayout();
  const hasSecondLine = details.some(Boolean) || badge !== undefined;
  // Any other row is named by all of its content.
  const isTitleOnly = !hasSecondLine && !amount && !leading && !children;
  const contentStyle = [styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}];
  const content = (
    <>
      {icon && <Icon name={icon} color="primary" />}
      {leading}
      <View style={styles.lines}>
        <SplitLine
          left={<Text variant="strong">{title}</Text>}
          right={
            amount && (
              <ValueText variant="strong" color={amountColor}>
                {amount}
              </ValueText>
            )
          }
        />
        {hasSecondLine && (
          <SplitLine left={<DetailList details={details} />} right={badge && <StatusBadge {...badge} />} />
        )}
        {children}
      </View>
      {hasChevron && fontScale <= MAX_CHEVRON_TEXT_SCALE && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        {backgroundColor: isSelected ? colors.contextRow : colors.surface, borderColor: colors.divider},
      ]}>
      {onPress ? (
        <Touchable
          aria-label={isTitleOnly ? title : undefined}
          aria-selected={isSelected}
          onPress={onPress}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: StyleSheet.hairlineWidth},
  content: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  lines: {flex: 1, gap: SPACING.xs},
  trailing: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon} from '../basics/Icon.tsx';
import {MaxTextScaleContext, Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import {SplitLine} from '../rows/SplitLine.tsx';
import {useColors} from '../theme/useColors.ts';

export interface SummaryStripProps {
  label: string;
  value?: string;
  isExpanded?: boolean;
  onPress?(): void;
}

/** The navy strip at the bottom of a list. With `onPress` it expands a breakdown. */
export function SummaryStrip({label, value, isExpanded, onPress}: SummaryStripProps): ReactNode {
  const colors = useColors();
  const stripProps = {
    accessible: true,
    'aria-label': value ? `${label}: ${value}` : label,
    style: [styles.strip, {backgroundColor: colors.topBar}],
  };
  const content = (
    <MaxTextScaleContext value={value ? MAX_TEXT_SCALE.pinned : MAX_TEXT_SCALE.topBar}>
      <View style={styles.texts}>
        <SplitLine
          left={
            <Text variant="label" color="onTopBar" style={styles.label}>
              {label}
            </Text>
          }
          right={
            value && (
              <Text variant="heading" color="onTopBar">
                {value}
              </Text>
            )
          }
        />
      </View>
      {onPress && <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="onTopBar" />}
    </MaxTextScaleContext>
  );
  return onPress ? (
    <Touchable {...stripProps} aria-expanded={isExpanded} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...stripProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: {flex: 1},
  label: {lineHeight: 22, letterSpacing: 0.4, textTransform: 'uppercase'},
});

import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Icon} from '../basics/Icon.tsx';
import {Text} from '../basics/Text.tsx';
import {Touchable} from '../basics/Touchable.tsx';
import {Section} from '../layout/Section.tsx';
import {useColors} from '../theme/useColors.ts';

interface CollapsibleSectionProps extends PropsWithChildren {
  title: string;
  /** Names the fields while they are hidden. */
  summary: string;
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that no field error stays hidden. */
  hasError: boolean;
}

export function CollapsibleSection({
  title,
  summary,
  isInitiallyExpanded = false,
  hasError,
  children,
}: CollapsibleSectionProps): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!isExpanded && hasError) {
    setIsExpanded(true);
  }
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.header, {borderColor: colors.divider}]}>
        <View style={styles.texts}>
          <Text variant="heading" color="primary">
            {title}
          </Text>
          {!isExpanded && (
            <Text variant="caption" color="secondaryText">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && <Section>{children}</Section>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1},
});

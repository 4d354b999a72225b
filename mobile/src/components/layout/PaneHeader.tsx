import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {IconButton, type IconButtonProps} from '../basics/IconButton.tsx';
import {Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';

const MIN_TEXT_WIDTH = 160;

interface PaneHeaderProps extends PropsWithChildren {
  /** Omit it where the top bar already names the subject. */
  title?: string;
  /** `false` entries are skipped, so an action can be conditional. */
  actions: (IconButtonProps | false)[];
}

/** The pale blue block that names the subject of a detail pane. */
export function PaneHeader({title, actions, children}: PaneHeaderProps): ReactNode {
  const colors = useColors();
  const {fontScale} = useLayout();
  return (
    <View style={[styles.header, {backgroundColor: colors.contextRow, borderColor: colors.divider}]}>
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        {title !== undefined && (
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.actions}>
        {actions.map(action => action && <IconButton key={action.label} {...action} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  actions: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
});

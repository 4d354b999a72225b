import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';
import {Button, type ButtonProps} from '../basics/Button.tsx';
import {Icon, type IconName} from '../basics/Icon.tsx';
import {Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={[styles.icon, {backgroundColor: colors.contextRow}]}>
        <Icon name={icon} color="primary" size={30} />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  icon: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: 32,
  },
  action: {minWidth: 160, maxWidth: '100%', marginTop: SPACING.sm},
});

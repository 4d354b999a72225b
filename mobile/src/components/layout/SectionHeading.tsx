import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Button, type ButtonProps} from '../basics/Button.tsx';
import {Icon, type IconName} from '../basics/Icon.tsx';
import {Text} from '../basics/Text.tsx';

export interface SectionHeadingProps {
  title: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function SectionHeading({title, icon, action}: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        {icon && <Icon name={icon} color="primary" />}
        <Text role="heading" aria-level={2} variant="heading" color="primary">
          {title}
        </Text>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: {
    minHeight: TOUCH_TARGET - SPACING.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});

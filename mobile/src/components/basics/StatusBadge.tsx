import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../../constants/colors.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useColors} from '../theme/useColors.ts';
import {Text} from './Text.tsx';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
}

export function StatusBadge({label, tone}: StatusBadgeProps): ReactNode {
  const colors = useColors();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <View style={[styles.dot, {backgroundColor: colors[foreground]}]} />
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: 10,
  },
  dot: {width: 6, height: 6, borderRadius: 3},
});

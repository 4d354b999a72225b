import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {FORM_MAX_WIDTH, SPACING} from '../../constants/spacing.ts';
import {MaxTextScaleContext} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';

/** Pins a screen's main buttons under its scrolling content. */
export function Footer({children}: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.footer, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
      <View style={styles.content}>
        <MaxTextScaleContext value={MAX_TEXT_SCALE.pinned}>{children}</MaxTextScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: StyleSheet.hairlineWidth},
  content: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

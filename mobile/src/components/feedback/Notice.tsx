import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../../constants/colors.ts';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {Button, type ButtonProps} from '../basics/Button.tsx';
import {Icon, type IconName} from '../basics/Icon.tsx';
import {Text} from '../basics/Text.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';

const MIN_MESSAGE_WIDTH = 190;

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  /** Runs edge to edge, like a row. */
  isBanner?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  isBanner,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const {fontScale} = useLayout();
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        isBanner ? styles.banner : styles.rounded,
        {backgroundColor: colors[background], borderColor: colors.divider},
      ]}>
      <View style={[styles.content, {flexBasis: MIN_MESSAGE_WIDTH * fontScale}]}>
        <Icon name={icon} color={foreground} size={20} />
        <View style={styles.texts}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
            {message}
          </Text>
          {children}
        </View>
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end'},
  banner: {paddingHorizontal: SPACING.xs, borderBottomWidth: StyleSheet.hairlineWidth},
  rounded: {borderRadius: RADIUS.card},
  content: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1, gap: 2},
});

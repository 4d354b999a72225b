import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Path, Rect, Svg} from 'react-native-svg';
import {LIGHT_COLORS} from '../../constants/colors.ts';
import {FONTS} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {Text} from './Text.tsx';

// The shapes of assets/logo.svg. The mark has the same colours in both themes.
const BODY_PATH =
  'M33 27h25.6a7 7 0 0 1 5.6 2.8L73 43l5.2 1.7A7 7 0 0 1 83 51.4V60a4 4 0 0 1-4 4h-2.5a9.5 9.5 0 0 0-19 0h-6a9.5 9.5 0 0 0-19 0H32a4 4 0 0 1-4-4V32a5 5 0 0 1 5-5z';
const WINDOW_PATH = 'M54 33h4.5l7.4 10H54z';
const WHEELS_PATH = 'M42 58a6 6 0 1 0 0 12 6 6 0 0 0 0-12zM67 58a6 6 0 1 0 0 12 6 6 0 0 0 0-12z';
const SPEED_LINES_PATH = 'M13 36h9M16 45h6M19 54h3';

export interface LogoProps {
  /** `page` stacks a large mark over the wordmark; `menu` sets them side by side on navy. */
  variant: 'page' | 'menu';
}

export function Logo({variant}: LogoProps): ReactNode {
  const {t} = useTranslation();
  const isPage = variant === 'page';
  const size = isPage ? 104 : 60;
  return (
    <View style={isPage ? styles.stacked : styles.inline}>
      <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
        <Rect width={96} height={96} rx={22} fill={LIGHT_COLORS.topBar} />
        <Path d={BODY_PATH} fill={LIGHT_COLORS.accent} />
        <Path d={WINDOW_PATH} fill={LIGHT_COLORS.topBar} />
        <Path d={WHEELS_PATH} fill={LIGHT_COLORS.onTopBar} />
        <Path d={SPEED_LINES_PATH} stroke={LIGHT_COLORS.onTopBar} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <Text allowFontScaling={false} color={isPage ? 'text' : 'onTopBar'} style={styles.wordmark}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: {alignItems: 'center', gap: SPACING.md},
  inline: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  wordmark: {fontFamily: FONTS.wordmark, fontSize: 32, lineHeight: 42},
});

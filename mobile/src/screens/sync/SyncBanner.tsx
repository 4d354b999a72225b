import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailList, Icon, Text, Touchable, useColors} from '../../components/index.ts';
import {TONES} from '../../constants/colors.ts';
import {SPACING, TOUCH_TARGET} from '../../constants/spacing.ts';
import {useSyncStatus} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {useSyncSummary} from './useSyncSummary.ts';

/** The state of the sync in one row, which opens the Sync screen. */
export function SyncBanner(): ReactNode {
  const {t} = useTranslation('sync');
  const colors = useColors();
  const navigation = useAppNavigation();
  const {pendingCount} = useSyncStatus();
  const {state, tone, icon, stateText, lastSyncText, remarks} = useSyncSummary();
  const {foreground, background} = TONES[state === 'upToDate' ? 'info' : tone];
  const headline =
    pendingCount > 0 || state === 'offline' ? t('stateWithQueue', {state: stateText, count: pendingCount}) : stateText;
  return (
    <Touchable
      accessibilityHint={t('bannerHint')}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, {backgroundColor: colors[background], borderColor: colors.divider}]}>
      <Icon name={icon} color={foreground} size={20} />
      <View style={styles.texts}>
        <Text variant="medium">{headline}</Text>
        <DetailList details={[lastSyncText, ...remarks]} />
      </View>
      <Icon name="chevron-right" color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {flex: 1},
});

import {getWeekday} from '@trajin/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MaxTextScaleContext, Text, useColors, useLayout, ValueText} from '../../components/index.ts';
import type {ColorName} from '../../constants/colors.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useSyncStatus, useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {TodayOverview} from '../../services/today/todayOverview.ts';

/** At text scale 1. */
const MIN_SUMMARY_WIDTH = 360;

/** The date and the day's figures, on a navy band that continues the top bar. */
export function DaySummary({overview, children}: PropsWithChildren<{overview: TodayOverview}>): ReactNode {
  const {t} = useTranslation(['today', 'common']);
  const colors = useColors();
  const {fontScale} = useLayout();
  const {formatAmount, formatDate} = useFormat();
  const {today} = useWorkspace();
  const {pendingCount} = useSyncStatus();
  return (
    <View style={[styles.band, {backgroundColor: colors.topBar}]}>
      <MaxTextScaleContext value={MAX_TEXT_SCALE.pinned}>
        <View style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE.topBar)}]}>
          <Text variant="medium" color="onTopBar">
            {`${t('common:weekdays', {returnObjects: true})[getWeekday(today)]}, ${formatDate(today)}`}
          </Text>
          <View style={styles.figures}>
            <Figure label={t('figures.sales')} value={formatAmount(overview.salesTotal)} color="accent" />
            <Figure label={t('figures.collected')} value={formatAmount(overview.collectedTotal)} />
            <Figure label={t('figures.pending')} value={String(pendingCount)} />
          </View>
        </View>
        <View style={styles.actions}>{children}</View>
      </MaxTextScaleContext>
    </View>
  );
}

function Figure({label, value, color = 'onTopBar'}: {label: string; value: string; color?: ColorName}): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <ValueText variant="figure" color={color}>
        {value}
      </ValueText>
      <Text variant="caption" color="onTopBarMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  summary: {flexGrow: 8, flexShrink: 1, maxWidth: '100%', gap: SPACING.xs},
  figures: {maxWidth: 560, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs},
  figure: {flexGrow: 1, maxWidth: '100%'},
  actions: {flexGrow: 1, flexShrink: 1, flexBasis: 360, maxWidth: '100%'},
});

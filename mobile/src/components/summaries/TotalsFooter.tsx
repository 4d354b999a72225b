import {isZero, TERRITORY_TAXES, type DocumentTotals, type Territory} from '@trajin/domain';
import {Fragment, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {MaxTextScaleContext, Text} from '../basics/Text.tsx';
import {ButtonRow} from '../layout/ButtonRow.tsx';
import {DetailRow} from '../rows/DetailRow.tsx';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';
import {SummaryStrip} from './SummaryStrip.tsx';

/** The children are its buttons. */
export interface TotalsFooterProps extends PropsWithChildren {
  totals: DocumentTotals;
  territory: Territory;
}

export function TotalsFooter({totals, territory, children}: TotalsFooterProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const colors = useColors();
  const {isLargeText} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const taxName = t(`taxNames.${TERRITORY_TAXES[territory].taxName}`);
  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE.pinned}>
      <View style={[styles.footer, {backgroundColor: colors.surface}]}>
        <SummaryStrip
          label={t('totals.breakdown')}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <ScrollView
            style={[styles.breakdown, {backgroundColor: colors.contextRow}]}
            contentContainerStyle={styles.rows}>
            {totals.taxGroups.map((group, index) => (
              <Fragment key={index}>
                <DetailRow
                  label={t(group.exemptionCode ? 'totals.exempt' : 'totals.taxOnBase', {
                    taxName,
                    rate: group.vatRate,
                    base: group.netAmount,
                  })}
                  value={formatAmount(group.vatAmount)}
                />
                {!isZero(group.surchargeRate) && (
                  <DetailRow
                    label={t('totals.taxOnBase', {
                      taxName: t('totals.surcharge'),
                      rate: group.surchargeRate,
                      base: group.netAmount,
                    })}
                    value={formatAmount(group.surchargeAmount)}
                  />
                )}
              </Fragment>
            ))}
          </ScrollView>
        )}
        <View style={styles.rows}>
          <View style={styles.subtotals}>
            <Subtotal label={t('totals.net')} value={formatAmount(totals.netTotal)} />
            <Subtotal label={taxName} value={formatAmount(totals.vatTotal)} />
            {!isZero(totals.surchargeTotal) && (
              <Subtotal label={t('totals.surcharge')} value={formatAmount(totals.surchargeTotal)} />
            )}
          </View>
          <DetailRow label={t('totals.total')} value={formatAmount(totals.grossTotal)} isTotal />
        </View>
        {children ? (
          <ScrollView
            horizontal={isLargeText}
            scrollEnabled={isLargeText}
            keyboardShouldPersistTaps="handled"
            style={styles.buttonArea}
            contentContainerStyle={styles.buttonAreaContent}>
            <View style={styles.buttons}>
              <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
                <ButtonRow>{children}</ButtonRow>
              </MaxTextScaleContext>
            </View>
          </ScrollView>
        ) : null}
      </View>
    </MaxTextScaleContext>
  );
}

/** Subtotals share a row, which leaves more height to the lines. With large text each has its own. */
function Subtotal({label, value}: {label: string; value: string}): ReactNode {
  const {isLargeText} = useLayout();
  return isLargeText ? (
    <View style={styles.fullRow}>
      <DetailRow label={label} value={value} />
    </View>
  ) : (
    <View style={styles.subtotal}>
      <Text color="secondaryText">{label}</Text>
      <Text aria-label={`${label}: ${value}`} variant="medium">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {maxHeight: '100%'},
  breakdown: {flexGrow: 0, maxHeight: 160},
  rows: {gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  subtotals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: 2,
  },
  subtotal: {flexDirection: 'row', gap: SPACING.sm},
  fullRow: {width: '100%'},
  buttonArea: {flexGrow: 0},
  buttonAreaContent: {flexGrow: 1},
  buttons: {flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});

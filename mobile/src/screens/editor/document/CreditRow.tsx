import {isNegative, isPositive, isZero, negateAmount, sumAmounts} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MaxTextScaleContext, Text, useColors} from '../../../components/index.ts';
import {TONES} from '../../../constants/colors.ts';
import {MAX_TEXT_SCALE} from '../../../constants/fonts.ts';
import {RADIUS, SPACING} from '../../../constants/spacing.ts';
import {useCreditPosition} from '../../../hooks/editor/useEditorChecks.ts';

/** What the customer owes, uninvoiced deliveries included, opposite the credit limit. With neither, it draws nothing. */
export function CreditRow(): ReactNode {
  const {t} = useTranslation('editor');
  const colors = useColors();
  const position = useCreditPosition();
  if (position === null) {
    return null;
  }
  const {creditLimit} = position;
  const owedAmount = sumAmounts([position.balance, position.uninvoicedTotal]);
  if (isZero(owedAmount) && creditLimit === null) {
    return null;
  }
  const {foreground, background} = TONES[isPositive(owedAmount) ? 'error' : 'success'];
  const amountText = isNegative(owedAmount)
    ? t('credit.inCredit', {amount: negateAmount(owedAmount)})
    : t('credit.owed', {amount: owedAmount});
  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE.pinned}>
      <View style={[styles.row, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
        <View style={[styles.chip, {backgroundColor: colors[background], borderColor: colors[foreground]}]}>
          <Text variant="label" color={foreground}>
            {isZero(owedAmount) ? t('credit.nothingOwed') : amountText}
          </Text>
        </View>
        {creditLimit !== null && (
          <Text variant="caption" color="secondaryText">
            {t('credit.limit', {creditLimit})}
          </Text>
        )}
      </View>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});

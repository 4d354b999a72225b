import {isNegative, isZero, negateAmount} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailRow} from '../../components/index.ts';

interface CashStatus {
  label: string;
  tone: 'success' | 'warning' | 'error';
}

export function useCashStatus(cashDifference: string): CashStatus {
  const {t} = useTranslation('settlement');
  if (isZero(cashDifference)) {
    return {label: t('cashMatches'), tone: 'success'};
  }
  return isNegative(cashDifference)
    ? {label: t('cashShort', {amount: negateAmount(cashDifference)}), tone: 'error'}
    : {label: t('cashOver', {amount: cashDifference}), tone: 'warning'};
}

export function CashDifference({amount}: {amount: string}): ReactNode {
  const {t} = useTranslation('settlement');
  const {label, tone} = useCashStatus(amount);
  return <DetailRow isTotal label={t('difference')} value={label} valueColor={tone} />;
}

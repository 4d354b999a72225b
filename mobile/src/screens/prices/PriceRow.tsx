import {calculateDiscountedPrice, getValidityStatus, isPositive, type PriceTerms} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type ListRowProps} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

const VALIDITY_TONES = {scheduled: 'info', current: 'success', expired: 'neutral'} as const;

interface PriceRowProps extends Pick<ListRowProps, 'title' | 'details' | 'onPress'> {
  item: PriceTerms;
  unit: string;
}

/** A price after its discount, with the conditions under which it applies. */
export function PriceRow({item, unit, details = [], ...rowProps}: PriceRowProps): ReactNode {
  const {t} = useTranslation(['prices', 'editor']);
  const {formatUnitPrice} = useFormat();
  const validity = getValidityStatus(item, useWorkspace().today);
  const {price, discountPct, minQty, validFrom, validTo, buyQty, freeQty} = item;
  return (
    <ListRow
      {...rowProps}
      amount={formatUnitPrice(calculateDiscountedPrice(item))}
      amountColor={validity === 'expired' ? 'secondaryText' : undefined}
      details={[
        ...details,
        isPositive(minQty) && t('item.tier', {minQty, unit}),
        isPositive(discountPct) && t('item.discounted', {price, discountPct}),
        buyQty && freeQty && t('editor:catalog.freeGoodsOffer', {buyQty, freeQty}),
        validFrom && t('item.startsOn', {date: validFrom}),
        validTo && t('item.endsOn', {date: validTo}),
      ]}
      badge={validity ? {label: t(`item.validity.${validity}`), tone: VALIDITY_TONES[validity]} : undefined}
    />
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, type ListRowProps} from '../../components/index.ts';
import type {PriceListSummary} from '../../database/repositories/priceLists.ts';

interface PriceListRowProps extends Pick<ListRowProps, 'hasChevron' | 'isSelected' | 'onPress'> {
  priceList: PriceListSummary;
}

export function PriceListRow({priceList, ...rowProps}: PriceListRowProps): ReactNode {
  const {t} = useTranslation('prices');
  const {name, productCount, customerCount} = priceList;
  return (
    <ListRow
      {...rowProps}
      icon="tag-outline"
      title={name}
      details={[t('lists.productCount', {count: productCount}), t('lists.customerCount', {count: customerCount})]}
    />
  );
}

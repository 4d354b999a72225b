import {getValidityStatus, TERRITORY_TAXES} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExpandableList, ListRow, SectionHeading} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {ProductOverview} from '../../services/products/productOverview.ts';
import {PriceRow} from '../prices/PriceRow.tsx';

export function ProductPrices({overview: {product, priceListItems}}: {overview: ProductOverview}): ReactNode {
  const {t} = useTranslation(['products', 'common']);
  const {formatPercentage, formatUnitPrice} = useFormat();
  const navigation = useAppNavigation();
  const {company, today} = useWorkspace();
  const taxName = t(`common:taxNames.${TERRITORY_TAXES[company.territory].taxName}`);
  const tax = product.exemptionCode === null ? `+ ${taxName} ${formatPercentage(product.vatRate)}` : t('form.exempt');
  const unexpiredItems = priceListItems.filter(item => getValidityStatus(item, today) !== 'expired');
  return (
    <>
      <SectionHeading icon="tag-outline" title={t('detail.prices')} />
      <ListRow
        title={t('fields.basePrice')}
        amount={formatUnitPrice(product.basePrice)}
        details={[t('detail.perUnit', {unit: product.unit}), tax]}
      />
      <ExpandableList
        rows={unexpiredItems}
        renderRow={item => (
          <PriceRow
            key={item.id}
            title={item.priceListName}
            item={item}
            unit={product.unit}
            onPress={() => navigation.push('PriceListDetail', {priceListId: item.priceListId, searchText: product.sku})}
          />
        )}
      />
    </>
  );
}

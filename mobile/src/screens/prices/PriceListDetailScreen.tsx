import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryState, Screen} from '../../components/index.ts';
import {usePriceLists} from '../../hooks/prices/usePrices.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {PriceListPane} from './PriceListPane.tsx';

export function PriceListDetailScreen({route, navigation}: ScreenProps<'PriceListDetail'>): ReactNode {
  const {t} = useTranslation('prices');
  const {priceListId, searchText} = route.params;
  return (
    <Screen title={t('detail.title')}>
      <QueryState query={usePriceLists()}>
        {priceLists => {
          const priceList = priceLists.find(({id}) => id === priceListId);
          return priceList ? (
            <PriceListPane priceList={priceList} initialSearchText={searchText} onDeleted={navigation.goBack} />
          ) : (
            <EmptyState icon="tag-off-outline" title={t('detail.isDeleted')} />
          );
        }}
      </QueryState>
    </Screen>
  );
}

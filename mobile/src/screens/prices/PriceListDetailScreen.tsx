import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, QueryState, Screen, TwoPane, useLayout} from '../../components/index.ts';
import type {PriceListSummary} from '../../database/repositories/priceLists.ts';
import {usePriceLists} from '../../hooks/prices/usePrices.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {PriceListPane} from './PriceListPane.tsx';
import {PriceListRow} from './PriceListRow.tsx';

/** On a tablet the other price lists are beside it, and each opens with the same `searchText`. */
export function PriceListDetailScreen({route, navigation}: ScreenProps<'PriceListDetail'>): ReactNode {
  const {t} = useTranslation('prices');
  const {isTwoPane} = useLayout();
  const {priceListId, searchText} = route.params;

  function renderPanes(priceLists: PriceListSummary[]): ReactNode {
    const selectedList = priceLists.find(({id}) => id === priceListId);
    const list = isTwoPane && (
      <PagedList
        query={{rows: priceLists}}
        getKey={({id}) => id}
        renderRow={priceList => (
          <PriceListRow
            priceList={priceList}
            isSelected={priceList === selectedList}
            onPress={() => navigation.setParams({priceListId: priceList.id})}
          />
        )}
        empty={{icon: 'tag-outline', title: t('lists.empty')}}
      />
    );
    const detail = selectedList ? (
      <PriceListPane
        key={priceListId}
        priceList={selectedList}
        initialSearchText={searchText}
        onDeleted={navigation.goBack}
      />
    ) : (
      <EmptyState icon="tag-off-outline" title={t('detail.isDeleted')} />
    );
    return <TwoPane leftRatio={0.36} singlePane="right" left={list} right={detail} />;
  }

  return (
    <Screen title={t('detail.title')}>
      <QueryState query={usePriceLists()}>{renderPanes}</QueryState>
    </Screen>
  );
}

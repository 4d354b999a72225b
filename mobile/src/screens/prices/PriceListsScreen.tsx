import {canCreateRow} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, Screen, TwoPane, useLayout} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {usePriceLists} from '../../hooks/prices/usePrices.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {PriceListDialog} from './PriceListDialog.tsx';
import {PriceListPane} from './PriceListPane.tsx';
import {PriceListRow} from './PriceListRow.tsx';

export function PriceListsScreen({navigation}: ScreenProps<'PriceLists'>): ReactNode {
  const {t} = useTranslation(['prices', 'common']);
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const canAdd = canCreateRow(useWorkspace(), 'priceLists');
  const {data: priceLists = [], isPending, error, refetch} = usePriceLists();
  const [selectedId, setSelectedId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const selectedList = priceLists.find(({id}) => id === selectedId);

  function openPriceList(priceListId: string): void {
    if (isTwoPane) {
      setSelectedId(priceListId);
    } else {
      navigation.navigate('PriceListDetail', {priceListId});
    }
  }

  const addAction = {icon: 'plus', disabled: isReadOnly, onPress: () => setIsAdding(true)} as const;
  const placeholder = priceLists.length > 0 && (
    <EmptyState icon="tag-outline" title={t('lists.select')} message={t('lists.selectHint')} />
  );
  return (
    <Screen title={t('lists.title')} actions={[canAdd && {...addAction, label: t('lists.add')}]}>
      <TwoPane
        leftRatio={0.36}
        left={
          <PagedList
            query={{rows: priceLists, isPending, error, refetch}}
            getKey={({id}) => id}
            renderRow={priceList => (
              <PriceListRow
                priceList={priceList}
                hasChevron={!isTwoPane}
                isSelected={isTwoPane && priceList === selectedList}
                onPress={() => openPriceList(priceList.id)}
              />
            )}
            empty={{
              icon: 'tag-outline',
              title: t('lists.empty'),
              message: canAdd ? t('lists.emptyHint') : t('lists.emptyReadOnlyHint'),
              action: canAdd ? {...addAction, label: t('common:actions.add')} : undefined,
            }}
          />
        }
        right={selectedList ? <PriceListPane key={selectedList.id} priceList={selectedList} /> : placeholder}
      />
      {isAdding && <PriceListDialog onSaved={openPriceList} onDismiss={() => setIsAdding(false)} />}
    </Screen>
  );
}

import {getCountDifference, isZero, type CountedProduct, type StockCount} from '@trajin/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DialogFrame, Footer, ListRow, PagedList, SearchField, Stepper} from '../../components/index.ts';
import {useProductSearch} from '../../hooks/catalog/useProductSearch.ts';

interface VanCountDialogProps {
  counts: StockCount[];
  countedProducts: CountedProduct[];
  onChange(countedProducts: CountedProduct[]): void;
  onDismiss(): void;
}

/** Starts from the expected quantities. The search covers the whole catalogue, for goods that should not be in the van. */
export function VanCountDialog({counts, countedProducts, onChange, onDismiss}: VanCountDialogProps): ReactNode {
  const {t} = useTranslation(['settlement', 'common']);
  const [searchText, setSearchText] = useState('');
  const search = useProductSearch({searchText, stockedOnly: true, includeInactive: true});
  const countsByProductId = useMemo(() => new Map(counts.map(count => [count.productId, count])), [counts]);
  const matchingCounts = search.rows.map(
    ({id: productId, name: description, unit}): StockCount =>
      countsByProductId.get(productId) ?? {
        productId,
        description,
        unit,
        expectedQty: '0',
        countedQty: '0',
      },
  );

  function setCount({productId, description, unit}: StockCount, countedQty: string): void {
    const changedProduct = {productId, description, unit, countedQty};
    const productsById = new Map([...countedProducts, changedProduct].map(product => [product.productId, product]));
    onChange([...productsById.values()]);
  }

  return (
    <DialogFrame title={t('count.title')} onDismiss={onDismiss} isTall>
      <SearchField label={t('count.search')} value={searchText} onChange={setSearchText} />
      <PagedList
        query={searchText.trim() ? {...search, rows: matchingCounts} : {rows: counts}}
        searchText={searchText}
        getKey={count => count.productId}
        renderRow={count => (
          <ListRow
            title={count.description}
            details={[t('count.expected', {qty: count.expectedQty, unit: count.unit})]}
            isSelected={!isZero(getCountDifference(count))}
            trailing={
              <Stepper label={count.description} value={count.countedQty} onChange={qty => setCount(count, qty)} />
            }
          />
        )}
        empty={{icon: 'truck-outline', title: t('count.empty'), message: t('count.emptyHint')}}
      />
      <Footer>
        <Button variant="confirm" label={t('common:actions.done')} onPress={onDismiss} />
      </Footer>
    </DialogFrame>
  );
}

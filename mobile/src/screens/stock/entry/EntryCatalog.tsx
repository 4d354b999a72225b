import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FamilyRow} from '../../../components/catalog/index.ts';
import {PagedList} from '../../../components/index.ts';
import {useProductList} from '../../../hooks/products/useProducts.ts';
import {ProductSearchField} from '../../products/ProductSearchField.tsx';
import {EntryRow, type EntryRowProps} from './EntryRow.tsx';

interface EntryCatalogProps extends PropsWithChildren, Omit<EntryRowProps, 'stock' | 'isLine'> {
  /** Until the user searches, only the products in this warehouse are listed. */
  heldInWarehouseId: string | null;
}

/** The children scroll above the products. */
export function EntryCatalog({heldInWarehouseId, children, ...rowProps}: EntryCatalogProps): ReactNode {
  const {t} = useTranslation('stock');
  const [searchText, setSearchText] = useState('');
  const [family, setFamily] = useState<string | null>(null);
  const query = useProductList(
    {
      searchText,
      family,
      stockedOnly: true,
      includeInactive: heldInWarehouseId !== null,
      heldInWarehouseId: searchText === '' ? heldInWarehouseId : null,
    },
    rowProps.scope,
  );
  return (
    <>
      <ProductSearchField
        value={searchText}
        onChange={setSearchText}
        onScan={product => (product.tracksStock ? rowProps.onEdit(product) : setSearchText(product.sku))}
      />
      <PagedList
        query={query}
        searchText={searchText}
        getKey={({product}) => product.id}
        renderRow={stock => <EntryRow {...rowProps} stock={stock} />}
        header={
          <>
            {searchText === '' && children}
            <FamilyRow value={family} onChange={setFamily} />
          </>
        }
        empty={
          heldInWarehouseId === null
            ? {icon: 'package-variant-closed', title: t('empty'), message: t('emptyHint')}
            : {icon: 'truck-outline', title: family === null ? t('emptyVan') : t('notInVan')}
        }
      />
    </>
  );
}

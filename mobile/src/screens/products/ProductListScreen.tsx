import {canCreateRow, getStockScope, type StockScope} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FamilyRow} from '../../components/catalog/index.ts';
import {
  Button,
  ListRow,
  PagedList,
  Screen,
  TwoPane,
  useLayout,
  type EmptyStateProps,
  type ListRowProps,
} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useProductList} from '../../hooks/products/useProducts.ts';
import {useIsStockCounted} from '../../hooks/stock/useStock.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import type {ProductStock} from '../../services/stock/productStock.ts';
import {useStockTexts} from '../stock/useStockTexts.ts';
import {SelectedProductPane} from './ProductPane.tsx';
import {ProductSearchField} from './ProductSearchField.tsx';

export function ProductListScreen({route, navigation}: ScreenProps<'ProductList'>): ReactNode {
  const {t} = useTranslation(['products', 'stock', 'common']);
  const {isTwoPane} = useLayout();
  const {isReadOnly} = useSession();
  const workspace = useWorkspace();
  const [searchText, setSearchText] = useState('');
  const [family, setFamily] = useState<string | null>(null);
  const scope = getStockScope(workspace);
  const query = useProductList({searchText, family, includeInactive: true}, scope);
  const {data: isStockCounted} = useIsStockCounted();
  const selectedId = route.params?.selectedProductId;
  const canAdd = canCreateRow(workspace, 'products');
  const isCatalogEmpty = !query.isPending && query.rows.length === 0 && searchText === '' && family === null;

  function openProduct(productId: string): void {
    if (isTwoPane) {
      navigation.setParams({selectedProductId: productId});
    } else {
      navigation.navigate('ProductDetail', {productId});
    }
  }

  const addAction = {icon: 'plus', disabled: isReadOnly, onPress: () => navigation.navigate('ProductForm')} as const;
  const readOnlyHint = workspace.company.mode === 'erp' ? t('list.emptyErpHint') : t('list.emptySellerHint');
  const noProducts: EmptyStateProps = {
    icon: 'package-variant-closed',
    title: t('list.empty'),
    message: canAdd ? t('list.emptyHint') : readOnlyHint,
    action: canAdd ? {...addAction, label: t('common:actions.add')} : undefined,
  };
  const emptyFamily: EmptyStateProps = {
    icon: 'shape-outline',
    title: t('list.emptyFamily'),
    action: {label: t('stock:showAll'), variant: 'outlined', onPress: () => setFamily(null)},
  };
  const importButton = (
    <Button
      variant="text"
      icon="file-import-outline"
      label={t('list.import')}
      onPress={() => navigation.navigate('Import')}
    />
  );
  return (
    <Screen title={t('list.title')} actions={[canAdd && {...addAction, label: t('list.add')}]}>
      <TwoPane
        left={
          <>
            <FamilyRow value={family} onChange={setFamily} />
            <ProductSearchField value={searchText} onChange={setSearchText} onScan={({id}) => openProduct(id)} />
            <PagedList
              query={query}
              searchText={searchText}
              getKey={({product}) => product.id}
              renderRow={stock => (
                <ProductRow
                  stock={stock}
                  scope={isStockCounted ? scope : null}
                  isSelected={isTwoPane && stock.product.id === selectedId}
                  onPress={() => openProduct(stock.product.id)}
                />
              )}
              empty={family === null ? noProducts : emptyFamily}
              footer={canAdd && isCatalogEmpty ? importButton : undefined}
            />
          </>
        }
        right={<SelectedProductPane productId={selectedId} hasChoices={query.rows.length > 0} />}
      />
    </Screen>
  );
}

interface ProductRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  stock: ProductStock;
  /** Null hides the quantities. */
  scope: StockScope | null;
}

function ProductRow({stock, scope, ...rowProps}: ProductRowProps): ReactNode {
  const {t} = useTranslation('products');
  const {formatUnitPrice} = useFormat();
  const {listLevelTexts} = useStockTexts();
  const {name, sku, basePrice, active, tracksStock} = stock.product;
  const levelTexts = scope ? listLevelTexts(stock, scope) : [];
  return (
    <ListRow
      {...rowProps}
      title={name}
      amount={formatUnitPrice(basePrice)}
      details={tracksStock ? [sku, ...levelTexts] : [sku, t('list.service')]}
      badge={active ? undefined : {label: t('list.inactive'), tone: 'neutral'}}
    />
  );
}

import {getStockScope, isNegative, isZero, listStockFigures, listVisibleVans, type StockScope} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useExportAction} from '../../components/exports/useExportAction.ts';
import {
  HiddenWhileTyping,
  Notice,
  PagedList,
  Screen,
  SelectRow,
  TableHeader,
  TableRow,
  TwoPane,
  useLayout,
  type EmptyStateProps,
  type TableColumn,
} from '../../components/index.ts';
import type {ColorName} from '../../constants/colors.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useProductList} from '../../hooks/products/useProducts.ts';
import {useIsStockCounted, useStockSpreadsheet} from '../../hooks/stock/useStock.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import type {ProductStock} from '../../services/stock/productStock.ts';
import {SelectedProductPane} from '../products/ProductPane.tsx';
import {ProductSearchField} from '../products/ProductSearchField.tsx';
import {listOtherEntryKinds, MainStockActions, OtherEntriesDialog} from './StockActions.tsx';
import {WarehouseRow} from './WarehouseRow.tsx';

export function StockScreen({navigation}: ScreenProps<'Stock'>): ReactNode {
  const {t} = useTranslation('stock');
  const {isTwoPane, isLargeText} = useLayout();
  const {isReadOnly} = useSession();
  const workspace = useWorkspace();
  const [chosenVanId, setChosenVanId] = useState<string>();
  const [isVanOnly, setIsVanOnly] = useState(workspace.user.role === 'seller');
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const vans = listVisibleVans(workspace);
  const van = vans.find(({id}) => id === chosenVanId) ?? vans.at(0);
  const scope = getStockScope(workspace, van?.id ?? null);
  const heldInWarehouseId = isVanOnly ? scope.vanId : null;
  const filter = {searchText, heldInWarehouseId, includeInactive: true, stockedOnly: true};
  const query = useProductList(filter, scope);
  const columns = useStockColumns(scope);
  const {data: isStockCounted} = useIsStockCounted();
  const exportAction = useExportAction(useStockSpreadsheet(filter, scope));

  function openProduct(productId: string): void {
    if (isTwoPane) {
      setSelectedId(productId);
    } else {
      navigation.navigate('ProductDetail', {productId, vanId: van?.id});
    }
  }

  const noProducts: EmptyStateProps = {icon: 'package-variant-closed', title: t('empty'), message: t('emptyHint')};
  const emptyVan: EmptyStateProps = {
    icon: 'truck-outline',
    title: searchText === '' ? t('emptyVan') : t('notInVan'),
    action: {label: t('showAll'), variant: 'outlined', onPress: () => setIsVanOnly(false)},
  };
  const menuAction = {
    icon: 'dots-vertical',
    label: t('moreActions'),
    disabled: isReadOnly,
    onPress: () => setIsMenuOpen(true),
  } as const;
  const filterRows = van && (
    <>
      <WarehouseRow warehouse={van} choices={vans} onChange={setChosenVanId} />
      <SelectRow<boolean>
        icon="filter-variant"
        label={t('filter.label')}
        options={[
          {value: true, label: t('filter.inVan')},
          {value: false, label: t('filter.all')},
        ]}
        value={isVanOnly}
        onChange={setIsVanOnly}
      />
    </>
  );
  return (
    <Screen title={t('title')} actions={[exportAction, listOtherEntryKinds(workspace).length > 0 && menuAction]}>
      <TwoPane
        leftRatio={0.56}
        left={
          <>
            <HiddenWhileTyping>{!isLargeText && filterRows}</HiddenWhileTyping>
            <ProductSearchField value={searchText} onChange={setSearchText} onScan={({id}) => openProduct(id)} />
            <TableHeader columns={columns} />
            <PagedList
              query={query}
              header={
                <>
                  {isLargeText && filterRows}
                  {isStockCounted === false && query.rows.length > 0 && (
                    <Notice isBanner message={t('uncounted.list')} />
                  )}
                </>
              }
              searchText={heldInWarehouseId === null ? searchText : undefined}
              getKey={({product}) => product.id}
              renderRow={row => (
                <TableRow
                  columns={columns}
                  row={row}
                  title={row.product.name}
                  background={isTwoPane && row.product.id === selectedId ? 'contextRow' : 'stockRow'}
                  onPress={() => openProduct(row.product.id)}
                />
              )}
              empty={heldInWarehouseId === null ? noProducts : emptyVan}
            />
            <HiddenWhileTyping>
              <MainStockActions vanId={van?.id} productId={isTwoPane ? selectedId : undefined} />
            </HiddenWhileTyping>
          </>
        }
        right={<SelectedProductPane productId={selectedId} vanId={van?.id} hasChoices={query.rows.length > 0} />}
      />
      {isMenuOpen && <OtherEntriesDialog vanId={van?.id} onDismiss={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

function getQuantityColor(qty: string): ColorName {
  if (isZero(qty)) {
    return 'secondaryText';
  }
  return isNegative(qty) ? 'error' : 'text';
}

function useStockColumns(scope: StockScope): TableColumn<ProductStock>[] {
  const {t} = useTranslation('stock');
  const {formatQuantity} = useFormat();
  return [
    {
      title: t('product'),
      getText: ({product}) => `${product.sku} · ${product.unit}`,
      getColor: () => 'secondaryText',
      flex: 1,
    },
    ...listStockFigures(scope).map((figure): TableColumn<ProductStock> => ({
      title: t(`figures.${figure}`),
      getText: row => formatQuantity(row[figure]),
      getColor: row => getQuantityColor(row[figure]),
    })),
  ];
}

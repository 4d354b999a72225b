import {canCreateRow, createBasePriceItem} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FamilyRow, ProductPicker} from '../../components/catalog/index.ts';
import {
  Button,
  ButtonRow,
  Footer,
  HiddenWhileTyping,
  Notice,
  PagedList,
  SearchField,
  useLayout,
  useSnackbar,
  type ButtonProps,
} from '../../components/index.ts';
import {PaneHeader} from '../../components/layout/PaneHeader.tsx';
import type {PriceListSummary} from '../../database/repositories/priceLists.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useCopyBasePrices, useProductPrices} from '../../hooks/prices/usePrices.ts';
import type {ProductPrice} from '../../services/prices/priceListItems.ts';
import {PriceChangeDialog} from './PriceChangeDialog.tsx';
import {PriceDialog} from './PriceDialog.tsx';
import {PriceListDialog} from './PriceListDialog.tsx';
import {PriceRow} from './PriceRow.tsx';

type OpenDialog =
  {name: 'priceList' | 'productPicker' | 'priceChange'} | {name: 'price'; price: ProductPrice; isNew: boolean};

interface PriceListPaneProps {
  priceList: PriceListSummary;
  initialSearchText?: string;
  onDeleted?(): void;
}

export function PriceListPane({priceList, initialSearchText = '', onDeleted}: PriceListPaneProps): ReactNode {
  const {t} = useTranslation(['prices', 'products']);
  const {showError} = useSnackbar();
  const {isLargeText} = useLayout();
  const {isReadOnly} = useSession();
  const workspace = useWorkspace();
  const copyMutation = useCopyBasePrices();
  const [searchText, setSearchText] = useState(initialSearchText);
  const [family, setFamily] = useState<string | null>(null);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const filter = {priceListId: priceList.id, searchText, family};
  const query = useProductPrices(filter);
  const hasPermission = canCreateRow(workspace, 'priceListItems');
  const canEdit = hasPermission && !isReadOnly;
  const closeDialog = (): void => setDialog(null);

  const copyAction: ButtonProps = {
    variant: 'outlined',
    label: t('detail.copyBasePrices'),
    isLoading: copyMutation.isPending,
    onPress: () => copyMutation.mutate(priceList.id, {onError: showError}),
  };
  const readOnlyText = workspace.company.mode === 'erp' ? t('detail.readOnlyErp') : t('detail.readOnlySeller');
  const titleRow = (
    <PaneHeader
      title={priceList.name}
      actions={[
        canEdit && {icon: 'pencil-outline', label: t('lists.edit'), onPress: () => setDialog({name: 'priceList'})},
      ]}
    />
  );
  return (
    <>
      <HiddenWhileTyping>{!isLargeText && titleRow}</HiddenWhileTyping>
      <SearchField label={t('products:list.search')} value={searchText} onChange={setSearchText} />
      <PagedList
        query={query}
        searchText={searchText}
        getKey={({item}) => item.id}
        renderRow={price => (
          <PriceRow
            title={price.product.name}
            details={[price.product.sku, t('item.basePrice', {price: price.product.basePrice})]}
            item={price.item}
            unit={price.product.unit}
            onPress={canEdit ? () => setDialog({name: 'price', price, isNew: false}) : undefined}
          />
        )}
        header={
          <>
            {isLargeText && titleRow}
            {!hasPermission && <Notice isBanner tone="neutral" icon="lock-outline" message={readOnlyText} />}
            <FamilyRow value={family} onChange={setFamily} />
          </>
        }
        empty={{
          icon: 'tag-outline',
          title: t('detail.empty'),
          message: t('detail.emptyHint'),
          action: canEdit && priceList.productCount === 0 ? copyAction : undefined,
        }}
      />
      {canEdit && (
        <HiddenWhileTyping>
          <Footer>
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('change.title')}
                disabled={query.rows.length === 0}
                onPress={() => setDialog({name: 'priceChange'})}
              />
              <Button variant="confirm" label={t('item.add')} onPress={() => setDialog({name: 'productPicker'})} />
            </ButtonRow>
          </Footer>
        </HiddenWhileTyping>
      )}
      {dialog?.name === 'priceList' && (
        <PriceListDialog priceList={priceList} onDeleted={onDeleted} onDismiss={closeDialog} />
      )}
      {dialog?.name === 'productPicker' && (
        <ProductPicker
          onSelect={product =>
            setDialog({name: 'price', price: {product, item: createBasePriceItem(priceList.id, product)}, isNew: true})
          }
          onDismiss={closeDialog}
        />
      )}
      {dialog?.name === 'price' && <PriceDialog {...dialog.price} isNew={dialog.isNew} onDismiss={closeDialog} />}
      {dialog?.name === 'priceChange' && (
        <PriceChangeDialog filter={filter} firstPrices={query.rows} onDismiss={closeDialog} />
      )}
    </>
  );
}

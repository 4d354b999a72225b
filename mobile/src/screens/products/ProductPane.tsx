import {isPositive, type Product} from '@trajin/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DetailList,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  QueryState,
  ScrollBody,
  SectionHeading,
  Text,
  TwoPane,
} from '../../components/index.ts';
import {PaneHeader} from '../../components/layout/PaneHeader.tsx';
import type {MoveSummary} from '../../database/repositories/inventory.ts';
import {useProductMoves, useProductOverview} from '../../hooks/products/useProducts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {ProductOverview} from '../../services/products/productOverview.ts';
import {useStockTexts} from '../stock/useStockTexts.ts';
import {ProductLevels} from './ProductLevels.tsx';
import {ProductPrices} from './ProductPrices.tsx';
import {useEditAction} from './useEditAction.ts';

interface ProductPaneProps {
  productId: string;
  /** The default is the user's own van. */
  vanId?: string;
  /** Draws the name and its action, where the top bar belongs to the list. */
  hasTitle?: boolean;
  /** Shows the stock moves beside the levels and prices. Otherwise they follow them. */
  isWide?: boolean;
}

/** Memoized, so that typing in the search field beside it does not render it again. */
export const ProductPane = memo(ProductPaneContent);

function ProductPaneContent({productId, vanId, hasTitle = false, isWide = false}: ProductPaneProps): ReactNode {
  const {t} = useTranslation('products');
  const overviewQuery = useProductOverview(productId);
  const movesQuery = useProductMoves(productId);

  function renderOverview(overview: ProductOverview): ReactNode {
    const {product} = overview;
    const summary = (
      <>
        <ProductHeader product={product} hasTitle={hasTitle} />
        {product.tracksStock && <ProductLevels overview={overview} vanId={vanId} />}
        <ProductPrices overview={overview} />
      </>
    );
    const moveList = (
      <PagedList
        query={movesQuery}
        getKey={move => String(move.rowId)}
        renderRow={move => <MoveRow move={move} product={product} />}
        header={
          <>
            {!isWide && summary}
            {product.tracksStock && <SectionHeading icon="swap-vertical" title={t('detail.moves')} />}
          </>
        }
        empty={
          product.tracksStock
            ? {icon: 'swap-vertical', title: t('detail.noMoves'), message: t('detail.noMovesHint')}
            : {icon: 'wrench-outline', title: t('list.service'), message: t('detail.serviceHint')}
        }
      />
    );
    return isWide ? <TwoPane leftRatio={0.5} left={<ScrollBody>{summary}</ScrollBody>} right={moveList} /> : moveList;
  }

  return <QueryState query={overviewQuery}>{renderOverview}</QueryState>;
}

interface SelectedProductPaneProps extends Pick<ProductPaneProps, 'vanId'> {
  productId: string | undefined;
  hasChoices: boolean;
}

/** The right pane beside a list of products. */
export function SelectedProductPane({productId, vanId, hasChoices}: SelectedProductPaneProps): ReactNode {
  const {t} = useTranslation('products');
  if (productId !== undefined) {
    return <ProductPane key={productId} productId={productId} vanId={vanId} hasTitle />;
  }
  return hasChoices && <EmptyState icon="package-variant" title={t('list.select')} message={t('list.selectHint')} />;
}

function ProductHeader({product, hasTitle}: {product: Product; hasTitle: boolean}): ReactNode {
  const {t} = useTranslation('products');
  const editAction = useEditAction(product);
  const {name, sku, family, barcode, packSize, unit, active, deleted} = product;
  return (
    <>
      <PaneHeader title={hasTitle ? name : undefined} actions={[hasTitle && editAction]}>
        <DetailList details={[sku, family, packSize && t('detail.packSize', {packSize, unit}), barcode]} />
      </PaneHeader>
      {deleted && <Notice isBanner tone="warning" message={t('detail.isDeleted')} />}
      {!deleted && !active && (
        <Notice isBanner tone="neutral" title={t('list.inactive')} message={t('form.activeHint')} />
      )}
    </>
  );
}

function MoveRow({move, product}: {move: MoveSummary; product: Product}): ReactNode {
  const {t} = useTranslation('stock');
  const {formatDateTime} = useFormat();
  const {formatUnits} = useStockTexts();
  const navigation = useAppNavigation();
  const {docId, qty} = move;
  return (
    <ListRow
      title={t(`reasons.${move.reason}`)}
      amount={(isPositive(qty) ? '+' : '') + formatUnits(product, qty)}
      amountColor={isPositive(qty) ? 'success' : undefined}
      details={[formatDateTime(move.at), move.warehouseName, move.partyName, move.note]}
      onPress={docId === null ? undefined : () => navigation.push('DocumentDetail', {documentId: docId})}>
      {move.documentNumber !== null && (
        <Text variant="label" color="primary">
          {t('viewDocument', {number: move.documentNumber})}
        </Text>
      )}
    </ListRow>
  );
}

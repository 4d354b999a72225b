import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, useLayout} from '../../components/index.ts';
import {useProductOverview} from '../../hooks/products/useProducts.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {ProductPane} from './ProductPane.tsx';
import {useEditAction} from './useEditAction.ts';

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>): ReactNode {
  const {t} = useTranslation('products');
  const {isTwoPane} = useLayout();
  const {productId, vanId} = route.params;
  const product = useProductOverview(productId).data?.product;
  const editAction = useEditAction(product);
  return (
    <Screen title={product?.name ?? t('detail.title')} actions={[editAction]}>
      <ProductPane productId={productId} vanId={vanId} isWide={isTwoPane} />
    </Screen>
  );
}

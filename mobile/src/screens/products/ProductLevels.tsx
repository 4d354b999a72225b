import {canRunStockOperation, getStockScope, isNegative, isZero, type Product, type StockFigure} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Columns,
  DetailRow,
  ExpandableList,
  KeyFigure,
  Section,
  SectionHeading,
  Text,
  type ButtonProps,
} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useIsStockCounted} from '../../hooks/stock/useStock.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {ProductOverview} from '../../services/products/productOverview.ts';
import {useStockTexts} from '../stock/useStockTexts.ts';

const MIN_FIGURE_WIDTH = 96;
const INITIAL_LEVEL_COUNT = 5;

export function ProductLevels({overview, vanId}: {overview: ProductOverview; vanId: string | undefined}): ReactNode {
  const {t} = useTranslation('stock');
  const {formatUnits} = useStockTexts();
  const navigation = useAppNavigation();
  const {isReadOnly} = useSession();
  const workspace = useWorkspace();
  const {data: isStockCounted} = useIsStockCounted();
  const {product, levels, reservedQty} = overview;
  const scope = getStockScope(workspace, vanId);
  const vanLevel = levels.find(({warehouse}) => warehouse.id === scope.vanId);
  const centralLevel = levels.find(({warehouse}) => warehouse.id === scope.centralWarehouseId);
  const otherLevels = levels.filter(level => level !== vanLevel && level !== centralLevel && !isZero(level.qty));
  const canAdjust =
    !product.deleted && levels.some(({warehouse}) => canRunStockOperation(workspace, 'adjust', warehouse));
  const adjustAction: ButtonProps = {
    label: t('adjustment.title'),
    disabled: isReadOnly,
    onPress: () => navigation.navigate('StockAdjustment', {productId: product.id, warehouseId: vanId}),
  };
  return (
    <>
      <SectionHeading icon="truck-outline" title={t('title')} action={canAdjust ? adjustAction : undefined} />
      {isStockCounted === false && (
        <Section>
          <Text color="secondaryText">{t('uncounted.product')}</Text>
        </Section>
      )}
      {isStockCounted && (
        <Section>
          <Columns minColumnWidth={MIN_FIGURE_WIDTH}>
            {vanLevel && <LevelFigure figure="vanQty" product={product} qty={vanLevel.qty} />}
            {centralLevel && <LevelFigure figure="warehouseQty" product={product} qty={centralLevel.qty} />}
            <LevelFigure figure="reservedQty" product={product} qty={reservedQty} />
          </Columns>
          <ExpandableList
            rows={otherLevels}
            initialRowCount={INITIAL_LEVEL_COUNT}
            renderRow={({warehouse, qty}) => (
              <DetailRow
                key={warehouse.id}
                label={warehouse.name}
                value={formatUnits(product, qty)}
                valueColor={isNegative(qty) ? 'error' : undefined}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}

function LevelFigure({figure, product, qty}: {figure: StockFigure; product: Product; qty: string}): ReactNode {
  const {t} = useTranslation('stock');
  const {formatQuantity} = useFormat();
  const {formatPacks} = useStockTexts();
  return (
    <KeyFigure
      label={t(`figures.${figure}`)}
      value={formatQuantity(qty)}
      valueColor={isNegative(qty) ? 'error' : undefined}
      caption={formatPacks(product, qty) ?? product.unit}
    />
  );
}

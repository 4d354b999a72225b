import {createCatalogLine, getProductQty, isPositive, listProductLines, selectPrice} from '@trajin/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, StatusBadge, Stepper, Text} from '../../../components/index.ts';
import type {CatalogEntry} from '../../../hooks/editor/useCatalog.ts';
import {useEditor, useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useOpenDialog} from '../dialogs/dialogRequest.ts';
import {useLineTexts} from '../useLineTexts.ts';
import {useQuantityScanHandler} from '../useScanning.ts';

export const CatalogRow = memo(CatalogRowContent);

function CatalogRowContent({entry}: {entry: CatalogEntry}): ReactNode {
  const {t} = useTranslation('editor');
  const {formatPacks, formatPrice, formatStock} = useLineTexts();
  const editor = useEditor();
  const openDialog = useOpenDialog();
  const scanHandler = useQuantityScanHandler();
  const {product, lastPurchase} = entry;
  const qty = useEditorState(state => getProductQty(state.content.lines, product.id));
  const date = useEditorState(state => state.data.date);
  const price = selectPrice({...entry, qty: isPositive(qty) ? qty : '1', date});
  const {buyQty, freeQty} = price.priceListItem ?? {};

  /** Once the product's lines all have a lot number, a press starts the line of another lot. */
  function openLine(): void {
    const {content, data} = editor.state;
    const lineWithoutLot = listProductLines(content.lines, product.id).find(line => line.lotNumber === null);
    openDialog({
      name: 'line',
      item: entry,
      line: lineWithoutLot ?? createCatalogLine(entry, lastPurchase?.qty ?? '1', data),
    });
  }

  return (
    <ListRow
      title={product.name}
      details={[
        `${formatPrice(price)} / ${product.unit}`,
        price.priceSource !== 'basePrice' && t(`priceSources.${price.priceSource}`),
        formatStock(entry.stockQty),
        formatPacks({...product, qty}),
      ]}
      isSelected={isPositive(qty)}
      onPress={openLine}
      trailing={
        // The key stops a recycled row from handing a focused input to another product.
        <Stepper
          key={product.id}
          label={product.name}
          value={qty}
          onChange={nextQty => editor.setProductQty(entry, nextQty)}
          scanHandler={scanHandler}
        />
      }>
      {lastPurchase && (
        <Text variant="caption" color="primary">
          {t('catalog.lastPurchase', {qty: lastPurchase.qty, price: formatPrice(lastPurchase)})}
        </Text>
      )}
      {buyQty && freeQty ? <StatusBadge tone="success" label={t('catalog.freeGoodsOffer', {buyQty, freeQty})} /> : null}
    </ListRow>
  );
}

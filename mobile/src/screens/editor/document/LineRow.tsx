import {
  calculateLineNet,
  compareDecimals,
  deliversExcessFreeGoods,
  getMaximumQty,
  isAlreadyDelivered,
  isEarnedLine,
  type PriceSource,
} from '@trajin/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailList, ListRow, StatusBadge, Stepper, Text} from '../../../components/index.ts';
import {SPACING} from '../../../constants/spacing.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useCanEditLines, useEditor, useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useFormat} from '../../../i18n/useFormat.ts';
import {useOpenDialog} from '../dialogs/dialogRequest.ts';
import {useLineTexts} from '../useLineTexts.ts';
import {useQuantityScanHandler} from '../useScanning.ts';
import {FreeGoodsWarning} from './FreeGoodsWarning.tsx';

const OFFER_SOURCES: PriceSource[] = ['quantityTier', 'promotion', 'freeGoods'];

/** It reads its own line from the editor, so a change to another line does not render it again. */
export const LineRow = memo(LineRowContent);

function LineRowContent({lineId}: {lineId: string}): ReactNode {
  const {t} = useTranslation('editor');
  const {formatAmount, formatQuantity} = useFormat();
  const {formatPacks, formatPrice, formatStock, formatTax} = useLineTexts();
  const {allowNegativeStock} = useWorkspace().config;
  const editor = useEditor();
  const openDialog = useOpenDialog();
  const scanHandler = useQuantityScanHandler();
  const canEditLines = useCanEditLines();
  const row = useEditorState(({content, data}) => {
    const line = content.lines.find(({id}) => id === lineId);
    if (!line) {
      return null;
    }
    const item =
      line.productId === null || isAlreadyDelivered(line, data.sources) ? undefined : data.products.get(line.productId);
    return {
      line,
      stockQty: item?.stockQty ?? null,
      maximumQty: getMaximumQty(line, data.sources),
      isOrder: content.type === 'order',
      hasExcessFreeGoods: deliversExcessFreeGoods(line, content.lines, data.sources),
    };
  });
  if (!row) {
    return null;
  }

  const {line, stockQty, maximumQty, isOrder, hasExcessFreeGoods} = row;
  const isEditable = canEditLines && !isEarnedLine(line);
  const isOffer = OFFER_SOURCES.includes(line.priceSource);
  const hasShortage = !allowNegativeStock && !isOrder && stockQty !== null && compareDecimals(line.qty, stockQty) > 0;
  const priceSource = t(`priceSources.${line.priceSource}`);
  const packs = formatPacks(line);
  return (
    <ListRow
      title={line.description}
      onPress={isEditable ? () => openDialog({name: 'line', line}) : undefined}
      trailing={
        <View style={styles.figures}>
          <Text variant="strong">{formatAmount(calculateLineNet(line))}</Text>
          {isEditable && (
            <Stepper
              key={line.id}
              label={t('line.quantityOf', {description: line.description})}
              value={line.qty}
              maximum={maximumQty ?? undefined}
              onChange={qty => editor.saveLine({...line, qty})}
              onRemove={() => editor.removeLine(line.id)}
              scanHandler={scanHandler}
            />
          )}
        </View>
      }>
      {packs !== null && <Text variant="medium">{packs}</Text>}
      <Text>{`${formatQuantity(line.qty)} ${line.unit} × ${formatPrice(line)}`}</Text>
      <View style={styles.details}>
        <View style={styles.detailList}>
          <DetailList
            details={[
              formatStock(stockQty),
              formatTax(line),
              line.productId !== null && line.priceSource === 'manual' && priceSource,
              line.lotNumber && t('line.lot', {lotNumber: line.lotNumber}),
            ]}
          />
        </View>
        {isOffer && <StatusBadge tone="success" label={priceSource} />}
        {hasShortage && <StatusBadge tone="error" label={t('line.short')} />}
      </View>
      {hasExcessFreeGoods && <FreeGoodsWarning />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs},
  detailList: {maxWidth: '100%'},
  figures: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingRight: SPACING.sm,
  },
});

// Texts about a document that screens and printouts have in common.
import {
  isNegative,
  isZero,
  negateQuantity,
  splitIntoPacks,
  type DocumentKind,
  type DraftLine,
  type Language,
} from '@trajin/domain';
import {formatQuantity} from './format.ts';
import {i18n} from './i18n.ts';

export function getDocumentTitle({type, invoiceType}: DocumentKind, language: Language): string {
  return i18n.t(invoiceType ? `invoiceTypes.${invoiceType}` : `documentTypes.${type}`, {lng: language});
}

/** Returns the line's quantity in boxes, its lot and that it is free, where they apply. */
export function listLineNotes(line: DraftLine, language: Language): string[] {
  const t = i18n.getFixedT(language, 'documents');
  const notes = [
    formatPackedQuantity(line, language),
    line.lotNumber === null ? null : t('line.lot', {lotNumber: line.lotNumber}),
    line.priceSource === 'freeGoods' ? t('line.freeGoods') : null,
  ];
  return notes.filter(note => note !== null);
}

/** `2 boxes + 6 ud`, without a sign. Returns null for less than one box. */
export function formatPackedQuantity(
  {qty, packSize, unit}: Pick<DraftLine, 'qty' | 'packSize' | 'unit'>,
  language: Language,
): string | null {
  if (packSize === null) {
    return null;
  }
  const {packCount, looseQty} = splitIntoPacks(isNegative(qty) ? negateQuantity(qty) : qty, packSize);
  if (isZero(packCount)) {
    return null;
  }
  const boxes = i18n.getFixedT(language, 'documents')('line.boxes', {count: Number(packCount)});
  return isZero(looseQty) ? boxes : `${boxes} + ${formatQuantity(looseQty, language)} ${unit}`;
}

import {
  isZero,
  subtractQuantities,
  TERRITORY_TAXES,
  getMaximum,
  type DocumentLine,
  type DocumentWithState,
} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailList, ListRow, PagedList, SectionHeading, Text} from '../../components/index.ts';
import {listLineNotes} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {InvoicePayments} from '../payments/InvoicePayments.tsx';
import {RecordHistory} from '../verifactu/RecordHistory.tsx';
import {OtherActions} from './DocumentActions.tsx';
import {DocumentOverview} from './DocumentOverview.tsx';
import {RelatedDocuments} from './RelatedDocuments.tsx';

export interface DocumentLinesProps {
  detail: DocumentDetail;
}

/** The scrolling part of a document: its lines, with the overview above them and what relates to it below. */
export function DocumentLines({detail}: DocumentLinesProps): ReactNode {
  const {t} = useTranslation('documents');
  const {document, state, records} = detail;
  return (
    <PagedList
      query={{rows: document.lines}}
      getKey={line => line.id}
      renderRow={line => <LineRow line={line} document={document} state={state} />}
      empty={{icon: 'format-list-bulleted', title: t('detail.noLines')}}
      header={
        <>
          <DocumentOverview detail={detail} />
          <OtherActions detail={detail} />
          <SectionHeading title={t('detail.lines', {lineCount: document.lines.length})} icon="package-variant-closed" />
        </>
      }
      footer={
        <>
          <RelatedDocuments detail={detail} />
          {document.type === 'invoice' && <InvoicePayments invoice={document} />}
          {document.type === 'invoice' && <RecordHistory invoiceId={document.id} records={records} />}
        </>
      }
    />
  );
}

function LineRow({line, document, state}: DocumentWithState & {line: DocumentLine}): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const {language, formatAmount, formatPercentage, formatQuantity, formatUnitPrice} = useFormat();
  const {id, description, qty, unit, unitPrice, discountPct, vatRate, exemptionCode, lineNet} = line;
  const taxName = t(`common:taxNames.${TERRITORY_TAXES[document.issuer.territory].taxName}`);
  const notes = listLineNotes(line, language);
  const consumedQty = state.consumedQuantities[id] ?? '0';
  const isPartlyUsed = state.status === 'confirmed' && !isZero(consumedQty);
  return (
    <ListRow
      title={description}
      amount={formatAmount(lineNet)}
      details={[
        `${formatQuantity(qty)} ${unit} × ${formatUnitPrice(unitPrice)}`,
        !isZero(discountPct) && t('line.discount', {discountPct}),
        exemptionCode ? t('line.exempt') : `${taxName} ${formatPercentage(vatRate)}`,
      ]}>
      {notes.length > 0 && <DetailList details={notes} />}
      {isPartlyUsed && document.type !== 'returnNote' && (
        <Text variant="label" color="primary">
          {t(`line.remaining.${document.type}`, {qty: getMaximum(subtractQuantities(qty, consumedQty), '0')})}
        </Text>
      )}
    </ListRow>
  );
}

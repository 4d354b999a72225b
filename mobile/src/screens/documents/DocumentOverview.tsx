import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DetailRow, ListRow, Notice, Text, useColors, useLayout} from '../../components/index.ts';
import {SPACING} from '../../constants/spacing.ts';
import {getDocumentTitle} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {RecordBadge} from '../verifactu/RecordBadge.tsx';
import {TaxQrCode} from './TaxQrCode.tsx';
import {useDocumentRows} from './useDocumentRows.ts';

const MIN_FACTS_WIDTH = 170;

export interface DocumentOverviewProps {
  detail: DocumentDetail;
}

export function DocumentOverview({detail}: DocumentOverviewProps): ReactNode {
  const {t} = useTranslation('documents');
  const {language, formatAmount, formatDate} = useFormat();
  const {getBadge} = useDocumentRows();
  const {document, state, cancellation, awaitsMonthlyInvoice} = detail;
  return (
    <>
      <ListRow
        title={document.number}
        amount={formatAmount(document.grossTotal)}
        details={[formatDate(document.date), getDocumentTitle(document, language)]}
        badge={getBadge({...document, ...state})}
      />
      {cancellation && (
        <Notice
          isBanner
          tone="warning"
          icon="cancel"
          message={[t('detail.cancelledOn', {date: cancellation.date}), cancellation.note].join(' ').trim()}
        />
      )}
      {awaitsMonthlyInvoice && (
        <Notice isBanner icon="calendar-month-outline" message={t('detail.awaitsMonthlyInvoice')} />
      )}
      <DocumentFacts detail={detail} />
      {document.notes !== null && <Notice isBanner tone="neutral" icon="note-text-outline" message={document.notes} />}
    </>
  );
}

function DocumentFacts({detail: {document, state, records, authorName}}: DocumentOverviewProps): ReactNode {
  const {t} = useTranslation('documents');
  const {formatAmount, formatDate} = useFormat();
  const colors = useColors();
  const {fontScale} = useLayout();
  const {dueDate, deliveryDate, operationDate, rectificationReason, returnCondition, signature} = document;
  const isInvoice = document.type === 'invoice';
  return (
    <View style={[styles.box, {backgroundColor: colors.surface, borderColor: colors.divider}]}>
      <View style={[styles.facts, {flexBasis: MIN_FACTS_WIDTH * fontScale}]}>
        <RecordBadge records={records} />
        <DetailRow label={t('facts.openAmount')} value={state.isOpen ? formatAmount(state.openTotal) : null} />
        <DetailRow label={t('facts.dueDate')} value={dueDate && formatDate(dueDate)} />
        <DetailRow label={t('facts.deliveryDate')} value={deliveryDate && formatDate(deliveryDate)} />
        <DetailRow
          label={t('facts.operationDate')}
          value={isInvoice && operationDate ? formatDate(operationDate) : null}
        />
        <DetailRow label={t('facts.reason')} value={rectificationReason && t(`reasons.${rectificationReason}`)} />
        <DetailRow label={t('facts.goods')} value={returnCondition && t(`conditions.${returnCondition}`)} />
        <DetailRow label={t('facts.signature')} value={signature && (signature.signerName ?? t('facts.signed'))} />
        <DetailRow label={t('facts.author')} value={authorName ?? t('facts.erp')} />
        {isInvoice && document.environment === 'test' && (
          <Text variant="caption" color="warning">
            {t('detail.testInvoice')}
          </Text>
        )}
      </View>
      {records.length > 0 && <TaxQrCode payload={records[0].qrPayload} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  facts: {flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: SPACING.sm},
});

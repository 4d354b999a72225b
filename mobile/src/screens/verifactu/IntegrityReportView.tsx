import type {IntegrityReport} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExpandableList, ListRow, Notice, SectionHeading, type StatusBadgeProps} from '../../components/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

export interface IntegrityReportViewProps {
  report: IntegrityReport;
}

export function IntegrityReportView({report: {chains, series, breaks}}: IntegrityReportViewProps): ReactNode {
  const {t} = useTranslation('verifactu');
  const navigation = useAppNavigation();
  const totalBreakCount = [...chains, ...series].reduce((sum, row) => sum + row.breakCount, 0);

  function getBadge(breakCount: number): StatusBadgeProps {
    return breakCount === 0
      ? {label: t('integrity.intact'), tone: 'success'}
      : {label: t('integrity.breakCount', {count: breakCount}), tone: 'error'};
  }

  return (
    <>
      {totalBreakCount > 0 ? (
        <Notice
          isBanner
          tone="error"
          title={t('integrity.breaksFound', {count: totalBreakCount})}
          message={t('integrity.breaksAdvice')}
        />
      ) : (
        <Notice
          isBanner
          tone="success"
          message={t(series.length > 0 ? 'integrity.noBreaks' : 'integrity.noDocuments')}
        />
      )}
      <ExpandableList
        rows={breaks}
        renderRow={({kind, documentId, number}, index) => (
          <ListRow
            key={index}
            title={number}
            details={[t(`integrity.breaks.${kind}`)]}
            hasChevron
            onPress={() => navigation.navigate('DocumentDetail', {documentId})}
          />
        )}
      />
      {chains.length > 0 && <SectionHeading title={t('integrity.chains')} icon="link-variant" />}
      <ExpandableList
        rows={chains}
        renderRow={chain => (
          <ListRow
            key={chain.subSeries + chain.issuerTaxId}
            title={`${chain.subSeries} · ${chain.deviceName}`}
            details={[chain.issuerTaxId, t('integrity.recordCount', {count: chain.recordCount})]}
            badge={getBadge(chain.breakCount)}
          />
        )}
      />
      {series.length > 0 && <SectionHeading title={t('integrity.series')} icon="format-list-numbered" />}
      <ExpandableList
        rows={series}
        renderRow={row => (
          <ListRow
            key={`${row.series}-${row.year}`}
            title={`${row.series}-${row.year}`}
            details={[t('integrity.documentCount', {count: row.documentCount})]}
            badge={getBadge(row.breakCount)}
          />
        )}
      />
    </>
  );
}

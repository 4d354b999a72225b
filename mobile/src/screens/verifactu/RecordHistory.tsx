import {sortRecordHistory, type StoredInvoiceRecord} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, SectionHeading} from '../../components/index.ts';
import {useInvoiceWithHistory} from '../../hooks/verifactu/useRecords.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {SUBMIT_STATUS_TONES} from './RecordBadge.tsx';
import {RecordRow} from './RecordRow.tsx';

export interface RecordHistoryProps {
  invoiceId: string;
  /** Without any, nothing is drawn. */
  records: readonly StoredInvoiceRecord[];
}

/** An invoice's records, oldest first, under a link to the correction flow if the latest one needs it. */
export function RecordHistory({invoiceId, records}: RecordHistoryProps): ReactNode {
  const {t} = useTranslation('verifactu');
  const navigation = useAppNavigation();
  const problem = useInvoiceWithHistory(invoiceId).data?.problem;
  if (records.length === 0) {
    return null;
  }
  const correctAction = {
    label: t('history.correct'),
    onPress: () => navigation.navigate('RecordCorrection', {invoiceId}),
  };
  return (
    <>
      <SectionHeading title={t('history.title')} icon="shield-check-outline" />
      {problem && (
        <Notice
          isBanner
          tone={SUBMIT_STATUS_TONES[problem.record.submitStatus]}
          message={t(`problems.${problem.cause}.title`)}
          action={problem.remedies.length > 0 ? correctAction : undefined}
        />
      )}
      {sortRecordHistory(records).map(record => (
        <RecordRow key={record.id} record={record} />
      ))}
    </>
  );
}

import {findCurrentRecord, sortRecordHistory, type StoredInvoiceRecord, type SubmitStatus} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBadge, type StatusBadgeProps} from '../../components/index.ts';

export const SUBMIT_STATUS_TONES: Record<SubmitStatus, StatusBadgeProps['tone']> = {
  pending: 'info',
  accepted: 'success',
  acceptedWithErrors: 'warning',
  rejected: 'error',
};

export interface RecordBadgeProps {
  /** The records of one invoice. Without any, nothing is drawn. */
  records: readonly StoredInvoiceRecord[];
}

/** The status of an invoice's latest record at AEAT. */
export function RecordBadge({records}: RecordBadgeProps): ReactNode {
  const {t} = useTranslation(['verifactu', 'common']);
  const record = findCurrentRecord(sortRecordHistory(records));
  if (!record) {
    return null;
  }
  const status = t(`common:submitStatuses.${record.submitStatus}`);
  return <StatusBadge label={t('badge', {status})} tone={SUBMIT_STATUS_TONES[record.submitStatus]} />;
}

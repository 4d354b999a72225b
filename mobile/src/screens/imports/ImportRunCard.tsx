import {isImportRunning, type ImportRun} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressBar, StatusCard, Text} from '../../components/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';

const STATUS_TONES = {
  uploaded: 'neutral',
  queued: 'info',
  checking: 'info',
  saving: 'info',
  applied: 'success',
  failed: 'error',
} as const;

/** Checking fills this share of the bar; the rest stands for saving. */
const CHECKING_SHARE = 0.8;

export function ImportRunCard({run}: {run: ImportRun}): ReactNode {
  const {t} = useTranslation('imports');
  const {formatDateTime} = useFormat();
  const {status, checkedRowCount, rowCount} = run;
  return (
    <StatusCard
      title={run.fileName}
      badge={{label: t(`statuses.${status}`), tone: STATUS_TONES[status]}}
      details={[t(`kinds.${run.kind}`), formatDateTime(run.createdAt)]}>
      {isImportRunning(run) && (
        <>
          <ProgressBar label={t('progress')} progress={(CHECKING_SHARE * checkedRowCount) / rowCount} />
          <Text>{t('checkedRows', {checkedRowCount, rowCount})}</Text>
        </>
      )}
      {run.counts && <Text aria-live="polite">{t('result', run.counts)}</Text>}
      {status === 'failed' && (
        <Text color="error">{t(run.errorCode === 'importHasErrors' ? 'failedWithErrors' : 'failed')}</Text>
      )}
    </StatusCard>
  );
}

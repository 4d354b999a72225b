import {needsIntervention, type SubmissionStatus} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DetailRow,
  LoadingState,
  Notice,
  StatusCard,
  Text,
  useSnackbar,
  type StatusBadgeProps,
} from '../../components/index.ts';
import {useSyncStatus} from '../../hooks/core/index.ts';
import {useRetrySubmission, useSubmissionStatus} from '../../hooks/verifactu/useSubmission.ts';
import {translateError} from '../../i18n/translateError.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {CertificateCard} from './CertificateCard.tsx';

/** The server's view of the company's submissions and certificate. For admins. */
export function SubmissionSection(): ReactNode {
  const {t} = useTranslation(['verifactu', 'common']);
  const {pendingRecordCount} = useSyncStatus();
  const {data: status, error, refetch} = useSubmissionStatus();
  if (status) {
    return (
      <>
        <SubmissionCard status={status} />
        <CertificateCard certificate={status.certificate} validity={status.certificateValidity} />
      </>
    );
  }
  if (!error) {
    return <LoadingState />;
  }
  return (
    <>
      <DetailRow label={t('submission.pendingCount')} value={String(pendingRecordCount)} />
      <Notice
        tone="warning"
        title={t('submission.unavailable')}
        message={translateError(error)}
        action={{label: t('common:actions.retry'), onPress: () => refetch()}}
      />
    </>
  );
}

function SubmissionCard({status: {pendingCount, wait}}: {status: SubmissionStatus}): ReactNode {
  const {t} = useTranslation('verifactu');
  const {formatDateTime, formatQuantity} = useFormat();
  const {showError} = useSnackbar();
  const retry = useRetrySubmission();

  function getBadge(): StatusBadgeProps {
    if (!wait) {
      return {label: t('submission.upToDate'), tone: 'success'};
    }
    return needsIntervention(wait.reason)
      ? {label: t('submission.blocked'), tone: 'error'}
      : {label: t('submission.waiting'), tone: 'info'};
  }

  return (
    <StatusCard title={t('submission.title')} badge={getBadge()}>
      <Text>{wait ? t(`waitReasons.${wait.reason}`) : t('submission.allReceived')}</Text>
      {wait && (
        <>
          {(wait.reason === 'requestRefused' || wait.reason === 'recordRefused') && (
            <Text variant="caption" color="secondaryText">
              {t('submission.response', {message: wait.message})}
            </Text>
          )}
          <DetailRow label={t('submission.pendingCount')} value={formatQuantity(String(pendingCount))} />
          <DetailRow
            label={t('submission.nextAttempt')}
            value={wait.nextAttemptAt && formatDateTime(wait.nextAttemptAt)}
          />
          {wait.message !== null && (
            <Button
              variant="outlined"
              icon="refresh"
              label={t('submission.retry')}
              isLoading={retry.isPending}
              onPress={() => retry.mutate(undefined, {onError: showError})}
            />
          )}
        </>
      )}
    </StatusCard>
  );
}

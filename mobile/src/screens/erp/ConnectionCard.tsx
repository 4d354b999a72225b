import type {ErpSettings, ErpStatus} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DetailRow, Notice, ProgressBar, Section, StatusCard} from '../../components/index.ts';
import {translateErrorCode} from '../../i18n/translateError.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

const STATE_TONES = {running: 'info', failed: 'error', hasErrors: 'warning', connected: 'success'} as const;

function getConnectionState({isRunning, lastRun, errorCount}: ErpStatus): keyof typeof STATE_TONES {
  if (isRunning) {
    return 'running';
  }
  if (lastRun?.failure) {
    return 'failed';
  }
  return errorCount > 0 ? 'hasErrors' : 'connected';
}

export function ConnectionCard({status, settings}: {status: ErpStatus; settings: ErpSettings}): ReactNode {
  const {t} = useTranslation('erp');
  const {formatDateTime, formatQuantity} = useFormat();
  const navigation = useAppNavigation();
  const {lastRun, pendingExportCount} = status;
  const state = getConnectionState(status);
  return (
    <Section>
      <StatusCard
        title={t(`types.${settings.type}`)}
        badge={{label: t(`states.${state}`), tone: STATE_TONES[state]}}
        details={[settings.url]}>
        <DetailRow label={t('card.lastRun')} value={lastRun ? formatDateTime(lastRun.finishedAt) : t('card.never')} />
        <DetailRow label={t('card.imported')} value={lastRun && formatQuantity(String(lastRun.importedCount))} />
        <DetailRow label={t('card.exported')} value={lastRun && formatQuantity(String(lastRun.exportedCount))} />
        <DetailRow label={t('card.pending')} value={formatQuantity(String(pendingExportCount))} />
        {state === 'running' && <ProgressBar label={t('card.progress')} />}
      </StatusCard>
      {state === 'failed' && lastRun?.failure && (
        <>
          <Notice tone="error" message={translateErrorCode(lastRun.failure.code, lastRun.failure.details)} />
          <Notice message={t('card.retryHint')} />
        </>
      )}
      <Button
        variant="outlined"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('ErpSettings')}
      />
    </Section>
  );
}

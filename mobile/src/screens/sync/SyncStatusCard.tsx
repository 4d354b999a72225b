import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, KeyFigure, Notice, Section, StatusCard, Text} from '../../components/index.ts';
import {useSyncStatus, useWorkspace} from '../../hooks/core/index.ts';
import {translateErrorCode} from '../../i18n/translateError.ts';
import {DownloadProgress} from './DownloadProgress.tsx';
import {useSyncSummary} from './useSyncSummary.ts';

export function SyncStatusCard(): ReactNode {
  const {t} = useTranslation('sync');
  const {company, installation} = useWorkspace();
  const {errorCode, firstPullProgress, pendingCount, conflictCount, failedCount} = useSyncStatus();
  const {state, tone, stateText, lastSyncText, remarks} = useSyncSummary();
  return (
    <Section>
      <StatusCard
        title={company.name}
        badge={{label: stateText, tone}}
        details={[lastSyncText, t('series', {subSeries: installation.subSeries})]}>
        {remarks.map(remark => (
          <Text key={remark}>{remark}</Text>
        ))}
        {firstPullProgress && <DownloadProgress label={t('downloadingHistory')} progress={firstPullProgress} />}
      </StatusCard>
      <Columns minColumnWidth={90}>
        <KeyFigure label={t('counts.pending')} value={String(pendingCount)} />
        <KeyFigure label={t('counts.conflict')} value={String(conflictCount)} />
        <KeyFigure label={t('counts.failed')} value={String(failedCount)} />
      </Columns>
      {state === 'offline' && <Notice tone={tone} icon="cloud-off-outline" message={t('offlineHint')} />}
      {state !== 'offline' && errorCode !== null && <Notice tone={tone} message={translateErrorCode(errorCode)} />}
    </Section>
  );
}

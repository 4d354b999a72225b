import {getLocalDate} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/index.ts';
import type {Tone} from '../../constants/colors.ts';
import {useSyncStatus, useWorkspace} from '../../hooks/core/index.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {isOffline, type SyncStatus} from '../../store/syncStore.ts';

const STATE_STYLES = {
  updateRequired: {tone: 'error', icon: 'update'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
  interrupted: {tone: 'warning', icon: 'cloud-alert-outline'},
  needsAttention: {tone: 'error', icon: 'cloud-alert-outline'},
  waiting: {tone: 'info', icon: 'cloud-upload-outline'},
  upToDate: {tone: 'success', icon: 'cloud-check-outline'},
} satisfies Record<string, {tone: Tone; icon: IconName}>;

type SyncState = keyof typeof STATE_STYLES;

interface SyncSummary {
  state: SyncState;
  tone: Tone;
  icon: IconName;
  stateText: string;
  lastSyncText: string;
  /** What else the user should know. */
  remarks: string[];
}

function getSyncState(status: SyncStatus): SyncState {
  if (status.errorCode === 'updateRequired') {
    return 'updateRequired';
  }
  if (isOffline(status)) {
    return 'offline';
  }
  if (status.errorCode !== null) {
    return 'interrupted';
  }
  if (status.failedCount + status.conflictCount > 0) {
    return 'needsAttention';
  }
  return status.pendingCount > 0 ? 'waiting' : 'upToDate';
}

export function useSyncSummary(): SyncSummary {
  const {t} = useTranslation('sync');
  const {formatDateTime, formatTime} = useFormat();
  const {today, company} = useWorkspace();
  const status = useSyncStatus();
  const {lastSyncAt, pendingRecordCount, firstPullProgress} = status;
  const state = getSyncState(status);
  const problemCount = status.failedCount + status.conflictCount;

  function formatSyncTime(instant: string): string {
    return getLocalDate(new Date(instant), company.timeZone) === today ? formatTime(instant) : formatDateTime(instant);
  }

  return {
    state,
    ...STATE_STYLES[state],
    stateText: t(`states.${state}`),
    lastSyncText: lastSyncAt ? t('lastSync', {time: formatSyncTime(lastSyncAt)}) : t('neverSynced'),
    remarks: [
      problemCount > 0 && t('problems', {count: problemCount}),
      pendingRecordCount > 0 && t('pendingRecords', {count: pendingRecordCount}),
      firstPullProgress !== null && t('downloadingHistory'),
    ].filter(remark => remark !== false),
  };
}

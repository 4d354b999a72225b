import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ButtonRow, ListRow, Notice, useSnackbar} from '../../components/index.ts';
import type {Tone} from '../../constants/colors.ts';
import {SPACING} from '../../constants/spacing.ts';
import {useSession} from '../../hooks/core/index.ts';
import {useQueueAction, type QueueAction} from '../../hooks/sync/useSyncQueue.ts';
import {translateErrorCode} from '../../i18n/translateError.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {QueueEntry} from '../../services/sync/listQueueEntries.ts';
import {LostChanges} from './LostChanges.tsx';

const STATUS_TONES: Record<QueueEntry['status'], Tone> = {
  pending: 'info',
  sent: 'success',
  conflict: 'warning',
  failed: 'error',
};

export function QueueEntryRow({entry}: {entry: QueueEntry}): ReactNode {
  const {t} = useTranslation(['sync', 'common']);
  const {formatAmount, formatDateTime} = useFormat();
  const {isReadOnly} = useSession();
  const {showError} = useSnackbar();
  const queueAction = useQueueAction();
  const kind = entry.documentType ? t(`common:documentTypes.${entry.documentType}`) : t(`entities.${entry.entity}`);
  const disabled = isReadOnly || queueAction.isPending;

  function runAction(action: QueueAction): void {
    queueAction.mutate({action, itemId: entry.id}, {onError: showError});
  }

  return (
    <ListRow
      title={entry.subject ?? kind}
      amount={entry.amount === null ? undefined : formatAmount(entry.amount)}
      badge={{label: t(`statuses.${entry.status}`), tone: STATUS_TONES[entry.status]}}
      details={[
        entry.subject !== null && kind,
        entry.op === 'delete' && t('queue.deleted'),
        entry.rowCount > 1 && t('queue.andMore', {count: entry.rowCount - 1}),
        formatDateTime(entry.createdAt),
        entry.otherAuthorName && t('queue.author', {name: entry.otherAuthorName}),
      ]}>
      {entry.status === 'failed' && (
        <Notice
          tone="error"
          message={translateErrorCode(entry.errorCode ?? 'unknown')}
          action={{label: t('common:actions.retry'), disabled, onPress: () => runAction('retry')}}
        />
      )}
      {entry.status === 'conflict' && (
        <View style={styles.conflict}>
          <LostChanges entry={entry} />
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('conflict.keepCurrent')}
              disabled={disabled}
              onPress={() => runAction('dismiss')}
            />
            <Button label={t('conflict.applyAgain')} disabled={disabled} onPress={() => runAction('reapply')} />
          </ButtonRow>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  conflict: {gap: SPACING.sm, marginTop: SPACING.xs},
});

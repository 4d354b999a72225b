import {useTranslation} from 'react-i18next';
import {useConfirm, useSnackbar} from '../components/index.ts';
import {useRuntime} from '../hooks/core/index.ts';
import {isOffline} from '../store/syncStore.ts';

/** Returns a function that signs out. It asks first if changes are unsynced or the user could not sign in again. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation(['account', 'common']);
  const runtime = useRuntime();
  const confirm = useConfirm();
  const {showError} = useSnackbar();

  return async () => {
    const status = runtime.syncStore.getState();
    const hasCompany = runtime.sessionStore.getState().status === 'ready';
    const unsyncedCount = hasCompany ? status.pendingCount + status.failedCount : 0;
    const warnings = [
      unsyncedCount > 0 && t('signOut.unsynced', {count: unsyncedCount}),
      isOffline(status) && t('signOut.offline'),
    ];
    const message = warnings.filter(Boolean).join('\n\n');
    if (
      message === '' ||
      (await confirm({
        title: t('signOut.title'),
        message,
        confirmLabel: t('common:actions.signOut'),
        isDestructive: true,
      }))
    ) {
      await runtime.signOut().catch(showError);
    }
  };
}

import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScrollBody} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';

/** A sync can change the user's role while an admin's screen is open. */
export function AdminOnly({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  if (useWorkspace().user.role === 'admin') {
    return children;
  }
  return (
    <ScrollBody>
      <EmptyState icon="lock-outline" title={t('errors.forbidden')} />
    </ScrollBody>
  );
}

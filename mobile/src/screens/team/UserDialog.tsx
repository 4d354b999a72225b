import {userChangeSchema, type User} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, OnlineOnlyNotice, SwitchRow, Text, useForm} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useChangeUser} from '../../hooks/team/useTeam.ts';
import {AssignmentFields} from './AssignmentFields.tsx';

export interface UserDialogProps {
  user: User;
  isLastAdmin: boolean;
  onDismiss(): void;
}

export function UserDialog({user, isLastAdmin, onDismiss}: UserDialogProps): ReactNode {
  const {t} = useTranslation('team');
  const isCurrentUser = useWorkspace().user.id === user.id;
  const changeUser = useChangeUser(user.id);
  const form = useForm({
    initialValues: {role: user.role, vanWarehouseId: user.vanWarehouseId, active: user.active},
    schema: userChangeSchema,
    // Only edited fields are sent: a stale `active` would reactivate a user whom another admin has just deactivated.
    buildInput: values =>
      Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== user[name as keyof User])),
    async onSubmit(change) {
      await changeUser.mutateAsync(change);
      onDismiss();
    },
  });
  return (
    <FormDialog title={user.name} form={form} onDismiss={onDismiss}>
      <OnlineOnlyNotice />
      <Text color="secondaryText">{user.email}</Text>
      <AssignmentFields form={form} isLastAdmin={isLastAdmin} />
      {!isCurrentUser && (
        <SwitchRow label={t('users.active')} hint={t('users.activeHint')} {...form.bindField('active')} />
      )}
    </FormDialog>
  );
}

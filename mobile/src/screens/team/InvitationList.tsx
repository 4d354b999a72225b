import type {Invitation, User} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ExpandableList,
  IconButton,
  ListRow,
  Notice,
  Section,
  SectionHeading,
  useConfirm,
  useSnackbar,
} from '../../components/index.ts';
import {useInvitations, useWithdrawInvitation} from '../../hooks/team/useTeam.ts';
import {translateError} from '../../i18n/translateError.ts';
import {useFormat} from '../../i18n/useFormat.ts';

export interface InvitationListProps {
  users: User[];
}

export function InvitationList({users}: InvitationListProps): ReactNode {
  const {t} = useTranslation(['team', 'common']);
  const {formatDateTime} = useFormat();
  const confirm = useConfirm();
  const {showError} = useSnackbar();
  const {data = [], error, refetch} = useInvitations();
  const withdrawal = useWithdrawInvitation();
  // A sync can bring the user who accepted before this list is fetched again.
  const invitations = data.filter(({email}) => !users.some(user => user.email === email));

  async function withdrawInvitation({id, email}: Invitation): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invitations.withdrawTitle'),
      message: t('invitations.withdrawMessage', {email}),
      confirmLabel: t('invitations.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawal.mutate(id, {onError: showError});
    }
  }

  if (invitations.length === 0 && !error) {
    return null;
  }
  return (
    <>
      <SectionHeading icon="email-outline" title={t('invitations.heading')} />
      {error && (
        <Section>
          <Notice
            tone="warning"
            message={translateError(error)}
            action={{label: t('common:actions.retry'), onPress: () => refetch()}}
          />
        </Section>
      )}
      <ExpandableList
        rows={invitations}
        renderRow={invitation => (
          <ListRow
            key={invitation.id}
            title={invitation.email}
            details={[
              t(`common:roles.${invitation.role}`),
              t('invitations.expiry', {time: formatDateTime(invitation.expiresAt)}),
            ]}
            trailing={
              <IconButton
                icon="close"
                label={t('invitations.withdrawLabel', {email: invitation.email})}
                onPress={() => withdrawInvitation(invitation)}
              />
            }
          />
        )}
      />
    </>
  );
}

import {isLastAdmin, type User, type Warehouse} from '@trajin/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ExpandableList,
  ListRow,
  PagedList,
  QueryState,
  Screen,
  ScrollBody,
  SectionHeading,
  TwoPane,
  useLayout,
} from '../../components/index.ts';
import {useWorkspace} from '../../hooks/core/index.ts';
import {useTeamUsers} from '../../hooks/team/useTeam.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import {AdminOnly} from './AdminOnly.tsx';
import {InvitationDialog} from './InvitationDialog.tsx';
import {InvitationList} from './InvitationList.tsx';
import {UserDialog} from './UserDialog.tsx';
import {VanDialog} from './VanDialog.tsx';

type TeamDialog = {kind: 'invitation'} | {kind: 'user'; user: User} | {kind: 'van'; van: Warehouse | null};

interface TeamListProps {
  users: User[];
  onOpenDialog(dialog: TeamDialog): void;
}

export function TeamScreen(): ReactNode {
  const {t} = useTranslation('team');
  const {isTwoPane} = useLayout();
  const usersQuery = useTeamUsers();
  const [dialog, setDialog] = useState<TeamDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <Screen title={t('title')}>
      <AdminOnly>
        <QueryState query={usersQuery}>
          {users => (
            <>
              <TwoPane
                leftRatio={0.58}
                left={
                  <UserList users={users} onOpenDialog={setDialog}>
                    <InvitationList users={users} />
                    {!isTwoPane && <EquipmentList users={users} onOpenDialog={setDialog} />}
                  </UserList>
                }
                right={
                  isTwoPane && (
                    <ScrollBody>
                      <EquipmentList users={users} onOpenDialog={setDialog} />
                    </ScrollBody>
                  )
                }
              />
              {dialog?.kind === 'invitation' && <InvitationDialog onDismiss={closeDialog} />}
              {dialog?.kind === 'van' && <VanDialog van={dialog.van} onDismiss={closeDialog} />}
              {dialog?.kind === 'user' && (
                <UserDialog
                  user={dialog.user}
                  isLastAdmin={isLastAdmin(users, dialog.user.id)}
                  onDismiss={closeDialog}
                />
              )}
            </>
          )}
        </QueryState>
      </AdminOnly>
    </Screen>
  );
}

/** The children scroll below the users. */
function UserList({users, onOpenDialog, children}: PropsWithChildren<TeamListProps>): ReactNode {
  const {t} = useTranslation(['team', 'common']);
  const {warehouses, user: currentUser} = useWorkspace();
  return (
    <PagedList
      query={{rows: users}}
      getKey={user => user.id}
      header={
        <SectionHeading
          icon="account-group-outline"
          title={t('users.heading')}
          action={{icon: 'plus', label: t('invitations.invite'), onPress: () => onOpenDialog({kind: 'invitation'})}}
        />
      }
      renderRow={user => (
        <ListRow
          title={user.id === currentUser.id ? t('users.currentUser', {name: user.name}) : user.name}
          details={[user.email, warehouses.find(({id}) => id === user.vanWarehouseId)?.name ?? t('users.noVan')]}
          badge={
            user.active
              ? {label: t(`common:roles.${user.role}`), tone: user.role === 'admin' ? 'info' : 'neutral'}
              : {label: t('users.deactivated'), tone: 'warning'}
          }
          hasChevron
          onPress={() => onOpenDialog({kind: 'user', user})}
        />
      )}
      empty={{icon: 'account-group-outline', title: t('common:picker.empty')}}
      footer={<>{children}</>}
    />
  );
}

function EquipmentList({users, onOpenDialog}: TeamListProps): ReactNode {
  const {t} = useTranslation('team');
  const navigation = useAppNavigation();
  const vans = useWorkspace().warehouses.filter(({kind}) => kind === 'van');
  const listDriverNames = (van: Warehouse): string[] =>
    users.filter(user => user.active && user.vanWarehouseId === van.id).map(user => user.name);
  return (
    <>
      <SectionHeading
        icon="truck-outline"
        title={t('vans.heading')}
        action={{icon: 'plus', label: t('vans.add'), onPress: () => onOpenDialog({kind: 'van', van: null})}}
      />
      <ExpandableList
        rows={vans}
        renderRow={van => (
          <ListRow
            key={van.id}
            title={van.name}
            details={[listDriverNames(van).join(', ') || t('vans.unassigned')]}
            hasChevron
            onPress={() => onOpenDialog({kind: 'van', van})}
          />
        )}
      />
      <SectionHeading icon="tablet-cellphone" title={t('installations.title')} />
      <ListRow
        title={t('installations.link')}
        details={[t('installations.linkHint')]}
        hasChevron
        onPress={() => navigation.navigate('Installations')}
      />
    </>
  );
}

import {DomainError} from '../errors.ts';
import type {User} from '../schemas/company.ts';

function isActiveAdmin(user: User): boolean {
  return user.active && user.role === 'admin';
}

export function isLastAdmin(users: readonly User[], userId: string): boolean {
  const admins = users.filter(isActiveAdmin);
  return admins.length === 1 && admins[0].id === userId;
}

/** Throws DomainError `lastAdmin` if storing `changedUser` leaves `users` with no active admin. */
export function assertAdminRemains(users: readonly User[], changedUser: User): void {
  if (isLastAdmin(users, changedUser.id) && !isActiveAdmin(changedUser)) {
    throw new DomainError('lastAdmin', `user ${changedUser.id} is the only active admin`);
  }
}

/** The last admin can leave only a company that has no other active user, such as a sole trader's. */
export function assertCanLeaveCompany(users: readonly User[], user: User): void {
  if (users.some(({id, active}) => active && id !== user.id)) {
    assertAdminRemains(users, {...user, active: false});
  }
}

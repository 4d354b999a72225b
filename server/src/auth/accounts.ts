import {createId, DomainError} from '@trajin/domain';
import argon2 from 'argon2';
import {findMembership} from '../companies/membership.ts';
import type {AccountRow} from '../database/models/accountModels.ts';
import type {ServerContext} from '../dependencies.ts';
import {consumeRateLimit, refundRateLimit, type RateLimit} from '../http/rateLimit.ts';
import {MINUTE_SECONDS} from '../time.ts';

const WRONG_PASSWORDS_PER_EMAIL: RateLimit = {
  name: 'wrongPasswordsPerEmail',
  limit: 10,
  windowSeconds: 15 * MINUTE_SECONDS,
};

export type NewAccount = Pick<AccountRow, 'email' | 'name' | 'passwordHash'>;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize());
}

export function findAccountByEmail({database}: ServerContext, email: string): Promise<AccountRow | null> {
  return database.accounts.findOne({where: {email}, raw: true});
}

export async function isAccountDeactivated({database}: ServerContext, accountId: string): Promise<boolean> {
  return (await findMembership(database, accountId))?.active === false;
}

/** Call only after `email` is verified. Returns the existing account unchanged if the address has one. */
export async function createAccount(
  {database, clock}: ServerContext,
  {email, name, passwordHash}: NewAccount,
): Promise<AccountRow> {
  const [account] = await database.accounts.findCreateFind({
    where: {email},
    defaults: {id: createId(), email, name, passwordHash, createdAt: clock.getCurrentTime()},
  });
  return account.get();
}

/** Returns the account, or throws DomainError `wrongCredentials` for a wrong password and an unknown `email` alike. */
export async function verifyCredentials(context: ServerContext, email: string, password: string): Promise<AccountRow> {
  await consumeRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  const account = await findAccountByEmail(context, email);
  if (!account) {
    // Takes as long as a verification, so that the response time does not reveal which addresses exist.
    await hashPassword(password);
  }
  if (!account || !(await argon2.verify(account.passwordHash, password.normalize()))) {
    throw new DomainError('wrongCredentials', 'email and password do not match an account');
  }
  await refundRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  return account;
}

/** Sets the password and ends every sign-in of the account. */
export async function resetPassword({database}: ServerContext, accountId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.sequelize.transaction(async transaction => {
    await database.accounts.update({passwordHash}, {where: {id: accountId}, transaction});
    await database.grants.destroy({where: {accountId}, transaction});
  });
}

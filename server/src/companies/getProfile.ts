import {profileSchema, type Profile} from '@trajin/domain';
import * as v from 'valibot';
import {findRow} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';
import {findMembership} from './membership.ts';

export async function getProfile({database, environment}: ServerContext, accountId: string): Promise<Profile> {
  const account = await database.accounts.findByPk(accountId, {attributes: ['id', 'email', 'name'], raw: true});
  const companyId = (await findMembership(database, accountId))?.companyId;
  const membership = companyId
    ? {
        company: await findRow({database, companyId}, 'companies', companyId),
        user: await findRow({database, companyId}, 'users', accountId),
      }
    : null;
  // Parsing drops the columns that only the server uses.
  return v.parse(profileSchema, {account, environment, membership});
}

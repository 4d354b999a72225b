import {DomainError, idSchema, INSTALLATION_HEADER, InvalidInputError, type Role} from '@trajin/domain';
import type {Request} from 'express';
import {QueryTypes} from 'sequelize';
import * as v from 'valibot';
import type {ServerContext} from '../dependencies.ts';
import type {Access, ActorByAccess} from '../http/route.ts';
import {hashToken} from './hashToken.ts';

interface TokenOwner {
  accountId: string;
  grantId: string;
  companyId: string | null;
  role: Role | null;
  isDeactivated: boolean;
  isInstallationRevoked: boolean;
  isInstallationBound: boolean;
}

// Expiry uses the database's time, because oidc-provider stamps tokens with the system time.
const TOKEN_OWNER_SQL = `
  SELECT grants.account_id AS "accountId", grants.id AS "grantId", users.company_id AS "companyId", users.role,
    users.active IS FALSE AS "isDeactivated",
    installations.revoked_at IS NOT NULL AS "isInstallationRevoked",
    (installations.id = ANY (grants.installation_ids) AND installations.environment = $environment) IS TRUE
      AS "isInstallationBound"
  FROM oidc_payloads AS tokens
  JOIN grants ON grants.id = tokens.grant_id
  LEFT JOIN users ON users.id = grants.account_id
  LEFT JOIN installations ON installations.company_id = users.company_id AND installations.id = $installationId
  WHERE tokens.model = 'AccessToken' AND tokens.id_hash = $tokenHash AND tokens.expires_at > now()`;

/** Returns who sent `request`, with one query. Throws a DomainError unless they have `access`. */
export async function authenticateRequest(
  context: ServerContext,
  request: Request,
  access: Access,
): Promise<ActorByAccess[Access]> {
  if (access === 'public') {
    return null;
  }
  const installationHeader = request.get(INSTALLATION_HEADER);
  const installationId = v.is(idSchema, installationHeader) ? installationHeader : null;
  const owner = await findTokenOwner(context, getBearerToken(request), installationId);
  if (!owner || owner.isDeactivated) {
    throw new DomainError('unauthenticated', 'access token is invalid, expired or revoked');
  }
  const {accountId, grantId, companyId, role} = owner;
  if (access === 'account') {
    return {accountId, grantId};
  }

  if (!companyId || !role) {
    throw new DomainError('forbidden', `account ${accountId} has no company`);
  }
  if (!installationId) {
    throw new InvalidInputError(INSTALLATION_HEADER, 'invalidId', installationHeader);
  }
  if (owner.isInstallationRevoked) {
    throw new DomainError('unauthenticated', `installation ${installationId} is revoked`);
  }
  if (!owner.isInstallationBound) {
    throw new DomainError('installationUnknown', `installation ${installationId} is not registered for this sign-in`);
  }
  if (access === 'admin' && role !== 'admin') {
    throw new DomainError('forbidden', `role must be admin, got ${role}`);
  }
  return {userId: accountId, companyId, role, installationId};
}

function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new DomainError('unauthenticated', 'Authorization header must hold a bearer token');
  }
  return token;
}

function findTokenOwner(
  {database, environment}: ServerContext,
  token: string,
  installationId: string | null,
): Promise<TokenOwner | null> {
  return database.sequelize.query<TokenOwner>(TOKEN_OWNER_SQL, {
    bind: {tokenHash: hashToken(token), installationId, environment},
    type: QueryTypes.SELECT,
    plain: true,
  });
}

import {
  deriveId,
  DomainError,
  type Installation,
  type InstallationRequest,
  type InstallationResponse,
} from '@trajin/domain';
import {runCompanyTransaction, type WriteScope} from '../database/companyScope.ts';
import {findRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';
import type {AccountActor} from '../http/actor.ts';
import {getMaxInstallationNumber} from './installationNumbers.ts';
import {findMembership} from './membership.ts';

type Numbering = Pick<Installation, 'number' | 'subSeries'>;

/**
 * Returns the installation that the device must use, and binds the actor's sign-in to it. It has another ID than
 * `request.id` if that installation is revoked, belongs to the other environment or cannot be reinstated.
 */
export async function registerInstallation(
  context: ServerContext,
  actor: AccountActor,
  request: InstallationRequest,
): Promise<InstallationResponse> {
  const membership = await findMembership(context.database, actor.accountId);
  if (!membership) {
    throw new DomainError('forbidden', `account ${actor.accountId} has no company`);
  }
  return runCompanyTransaction(context, membership.companyId, async scope => {
    // The replacement's ID is derived, so that a retry after a lost response reserves no further number.
    const replacement = {
      ...request,
      id: deriveId('installation', request.id, actor.grantId, context.environment),
      assigned: null,
    };
    const installation =
      (await claimInstallation(context, scope, actor, request)) ??
      (await claimInstallation(context, scope, actor, replacement));
    if (!installation || !(await bindGrant(scope, actor.grantId, installation.id))) {
      throw new DomainError('unauthenticated', 'the sign-in was revoked during the request');
    }
    return {installation, epoch: scope.epoch};
  });
}

/** Finds, reinstates or creates the installation with the request's ID. Returns null if that ID cannot be used. */
async function claimInstallation(
  {environment}: ServerContext,
  scope: WriteScope,
  {accountId: userId}: AccountActor,
  {id, deviceName, assigned}: InstallationRequest,
): Promise<Installation | null> {
  const {database, companyId, transaction, now} = scope;
  const stored = await database.installations.findOne({where: {companyId, id}, transaction});
  if (stored) {
    if (stored.revokedAt || stored.environment !== environment) {
      return null;
    }
    await stored.update({userId, deviceName}, {transaction});
    return {id, environment, number: stored.number, subSeries: stored.subSeries};
  }

  if (assigned && !(await canReinstate(scope, assigned))) {
    return null;
  }
  const installation = {id, environment, ...(assigned ?? (await reserveNumbering(scope)))};
  await database.installations.create(
    {...installation, companyId, userId, deviceName, createdAt: now, lastSyncAt: null, revokedAt: null},
    {transaction},
  );
  return installation;
}

/** A number below the counter that no installation holds was lost in a restore. */
export async function canReinstate(
  {database, companyId, transaction}: WriteScope,
  {number, subSeries}: Numbering,
): Promise<boolean> {
  const counter = await database.companyVersions.findByPk(companyId, {transaction, rejectOnEmpty: true});
  const holderCount = await database.installations.count({where: {companyId, number}, transaction});
  const matchesNumber = subSeries.replace(/^[A-Z]+/, '') === String(number);
  return matchesNumber && number <= counter.lastInstallationNumber && holderCount === 0;
}

async function reserveNumbering(scope: WriteScope): Promise<Numbering> {
  const {database, companyId, transaction} = scope;
  const counter = await database.companyVersions.findByPk(companyId, {transaction, rejectOnEmpty: true});
  const number = counter.lastInstallationNumber + 1;
  const maxNumber = getMaxInstallationNumber(scope.now);
  if (number > maxNumber) {
    throw new DomainError('rateLimited', `installation number must be at most ${maxNumber} for now, got ${number}`, {
      retryAfterSeconds: 60,
    });
  }
  await counter.update({lastInstallationNumber: number}, {transaction});
  const [company] = await findRows(scope, 'companies');
  return {number, subSeries: `${company.seriesPrefix}${number}`};
}

/** Returns false if the grant no longer exists. */
async function bindGrant(
  {database, transaction}: WriteScope,
  grantId: string,
  installationId: string,
): Promise<boolean> {
  const grant = await database.grants.findByPk(grantId, {transaction});
  await grant?.update({installationIds: [...new Set([...grant.installationIds, installationId])]}, {transaction});
  return grant !== null;
}

import {createId, DomainError, type Invitation, type InvitationRequest} from '@trajin/domain';
import {Op} from 'sequelize';
import type {AuthContext} from '../auth/context.ts';
import {runCompanyTransaction} from '../database/companyScope.ts';
import type {InvitationRow} from '../database/models/accountModels.ts';
import {findRows} from '../database/syncedRows.ts';
import type {ServerContext} from '../dependencies.ts';
import type {Actor} from '../http/actor.ts';
import {consumeRateLimit, type RateLimit} from '../http/rateLimit.ts';
import {MAIL_TEXTS} from '../mail/mailTexts.ts';
import {sendMail} from '../mail/sendMail.ts';
import {addSeconds, DAY_SECONDS} from '../time.ts';
import {assertVanExists} from './users.ts';

const LIFETIME_DAYS = 14;
const INVITATIONS_PER_COMPANY: RateLimit = {name: 'invitationsPerCompany', limit: 100, windowSeconds: DAY_SECONDS};
const INVITATIONS_PER_RECIPIENT: RateLimit = {name: 'invitationsPerRecipient', limit: 5, windowSeconds: DAY_SECONDS};

/** Replaces the company's earlier invitation to the address. The result is the same whether or not it has an account. */
export async function inviteUser(
  context: AuthContext,
  {companyId, userId}: Actor,
  request: InvitationRequest,
): Promise<Invitation> {
  const {database} = context;
  const {email, role, vanWarehouseId, language} = request;
  const users = await findRows({database, companyId}, 'users');
  if (users.some(user => user.email === email)) {
    throw new DomainError('alreadyMember', `email belongs to a user of company ${companyId}`, {field: 'email'});
  }
  await assertVanExists({database, companyId}, vanWarehouseId);
  await consumeRateLimit(context, INVITATIONS_PER_RECIPIENT, `${companyId}/${email}`);
  await consumeRateLimit(context, INVITATIONS_PER_COMPANY, companyId);

  const [{name: companyName}] = await findRows({database, companyId}, 'companies');
  const inviterName = users.find(user => user.id === userId)!.name;
  const mailText = MAIL_TEXTS[language].formatInvitation({
    companyName,
    inviterName,
    email,
    lifetimeDays: LIFETIME_DAYS,
  });
  await sendMail(context, {to: email, ...mailText});

  return runCompanyTransaction(context, companyId, async ({transaction, now}) => {
    const expiresAt = addSeconds(now, LIFETIME_DAYS * DAY_SECONDS);
    const row = {companyId, id: createId(), email, role, vanWarehouseId, expiresAt};
    await database.invitations.destroy({where: {companyId, email}, transaction});
    await database.invitations.create(row, {transaction});
    return formatInvitation(row);
  });
}

export async function listInvitations({database, clock}: ServerContext, companyId: string): Promise<Invitation[]> {
  const rows = await database.invitations.findAll({
    where: {companyId, expiresAt: {[Op.gt]: clock.getCurrentTime()}},
    order: ['email'],
  });
  return rows.map(formatInvitation);
}

export async function withdrawInvitation({database}: ServerContext, companyId: string, id: string): Promise<void> {
  const deletedCount = await database.invitations.destroy({where: {companyId, id}});
  if (deletedCount === 0) {
    throw new DomainError('notFound', `invitation ${id} does not exist`);
  }
}

function formatInvitation({id, email, role, vanWarehouseId, expiresAt}: InvitationRow): Invitation {
  return {id, email, role, vanWarehouseId, expiresAt: expiresAt.toISOString()};
}

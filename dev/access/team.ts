import type {Invitation} from '@trajin/domain';
import {pushInvalidTransaction} from '../testing/pushInvalidTransaction.ts';
import type {TestMember} from '../testing/testServer.ts';
import type {AccessCase} from './accessCase.ts';

const INVITATION = {email: 'invited@trajin.test', role: 'seller', vanWarehouseId: null, language: 'es'};

async function createInvitation(admin: TestMember): Promise<Invitation> {
  return (await admin.sendRequest('post', '/team/invitations', INVITATION)).body as Invitation;
}

export const TEAM_ACCESS_CASES: AccessCase[] = [
  {
    route: 'GET /team/invitations',
    access: 'admin',
    prepareRequest: async admin => ({privateText: (await createInvitation(admin)).email}),
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /team/invitations',
    access: 'admin',
    prepareRequest: admin => ({body: {...INVITATION, vanWarehouseId: admin.user.vanWarehouseId}}),
    otherCompanyStatus: 404,
  },
  {
    route: 'DELETE /team/invitations/:invitationId',
    access: 'admin',
    prepareRequest: async admin => ({path: `/team/invitations/${(await createInvitation(admin)).id}`}),
    otherCompanyStatus: 404,
  },
  {
    route: 'PATCH /team/users/:userId',
    access: 'admin',
    prepareRequest: admin => ({path: `/team/users/${admin.user.id}`, body: {vanWarehouseId: null}}),
    otherCompanyStatus: 404,
  },
  {
    route: 'GET /installations',
    access: 'admin',
    prepareRequest: admin => ({privateText: admin.installation.id}),
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /installations/:installationId/revocation',
    access: 'admin',
    prepareRequest: admin => ({path: `/installations/${admin.installation.id}/revocation`}),
    otherCompanyStatus: 404,
  },
  {
    route: 'GET /sync/quarantine/:itemId',
    access: 'admin',
    prepareRequest: async admin => ({path: `/sync/quarantine/${await pushInvalidTransaction(admin)}`}),
    otherCompanyStatus: 404,
  },
];

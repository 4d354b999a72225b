import {createId} from '@trajin/domain';
import {submitCredentials} from '../../../dev/testing/signInBrowser.ts';
import {startTestServer} from '../../../dev/testing/testServer.ts';
import {getProfile} from '../companies/getProfile.ts';
import {createLogger} from '../logger.ts';
import {acceptInvitation} from './receivedInvitations.ts';

const DAY_MS = 86_400_000;

let server, admin, account;

beforeAll(async () => {
  server = await startTestServer({services: {logger: createLogger('silent')}});
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await server.createCompany({name: 'Aguas <del> Sur'});
  account = await server.createAccount();
  server.mailer.isDown = false;
});

function inviteUser(email = account.email) {
  const {vanWarehouseId} = admin.user;
  return admin.sendRequest('post', '/team/invitations', {email, role: 'seller', vanWarehouseId, language: 'en'});
}

function signIn(credentials = account) {
  return submitCredentials(server.url, credentials);
}

const getMembership = async () => (await getProfile(server.context, account.id)).membership;
const listInvitations = async () => (await admin.sendRequest('get', '/team/invitations')).body;

test('emails the invited address', async () => {
  await inviteUser();

  expect(server.mailer.messages.at(-1)).toMatchObject({
    to: account.email,
    subject: 'Aguas <del> Sur invites you to Trajín',
  });
});

test('accepting joins the company with the role and van of the invitation', async () => {
  const {body: invitation} = await inviteUser();

  await (await signIn()).submitForm('invitations', {invitationId: invitation.id});

  expect(await getMembership()).toMatchObject({
    company: {id: admin.companyId},
    user: {role: 'seller', vanWarehouseId: admin.user.vanWarehouseId},
  });
});

test('a second tap on the accept button returns to the app', async () => {
  const {body: invitation} = await inviteUser();
  const browser = await signIn();
  await acceptInvitation(server.context, account.id, invitation.id);

  await browser.submitForm('invitations', {invitationId: invitation.id});

  expect(browser.url.protocol).toBe('es.trajin.app:');
});

test('signing in without accepting joins no company', async () => {
  await inviteUser();
  const browser = await signIn();

  await browser.submitForm('invitations');

  expect((await browser.exchangeCode()).status).toBe(200);
  expect(await getMembership()).toBeNull();
});

test("shows the company's name as text", async () => {
  await inviteUser();

  expect((await signIn()).html).toContain('<h2>Aguas &lt;del&gt; Sur</h2>');
});

test("refuses another address's invitation", async () => {
  await inviteUser();
  const {body: otherInvitation} = await inviteUser('other@trajin.test');

  await (await signIn()).submitForm('invitations', {invitationId: otherInvitation.id});

  expect(await getMembership()).toBeNull();
});

test.each([
  ['was withdrawn', ({id}) => admin.sendRequest('delete', `/team/invitations/${id}`)],
  ['is 14 days old', () => server.clock.advanceTime(14 * DAY_MS)],
  ['comes from a company whose last user left', () => admin.sendRequest('post', '/me/deletion', admin.account)],
])('refuses an invitation that %s', async (_reason, invalidateInvitation) => {
  const {body: invitation} = await inviteUser();
  const browser = await signIn();
  await invalidateInvitation(invitation);

  await browser.submitForm('invitations', {invitationId: invitation.id});

  expect(browser.html).toContain('That invitation has expired or was withdrawn.');
});

test('offers no invitation to the user of another company', async () => {
  const otherAdmin = await server.createCompany();
  await inviteUser(otherAdmin.account.email);

  expect((await signIn(otherAdmin.account)).url.protocol).toBe('es.trajin.app:');
});

test('does not reveal whether an address has an account', async () => {
  const otherAdmin = await server.createCompany();

  const responses = [await inviteUser(otherAdmin.account.email), await inviteUser(`${createId()}@trajin.test`)];

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
});

test("refuses the address of one of the company's users", async () => {
  expect((await inviteUser(admin.account.email)).body.code).toBe('alreadyMember');
});

test('inviting an address again replaces its invitation', async () => {
  await inviteUser();

  const {body: invitation} = await inviteUser();

  expect(await listInvitations()).toEqual([invitation]);
});

test('refuses a sixth invitation to one address in a day', async () => {
  const responses = await Promise.all(Array.from({length: 6}, () => inviteUser()));

  expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});

test('stores no invitation whose email could not be sent', async () => {
  server.mailer.isDown = true;

  expect((await inviteUser()).body.code).toBe('mailNotSent');
  expect(await listInvitations()).toEqual([]);
});

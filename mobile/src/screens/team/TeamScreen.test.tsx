import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createId, DomainError} from '@trajin/domain';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

const INVITATION = {
  id: createId(),
  email: 'eva@trajin.test',
  role: 'seller',
  vanWarehouseId: null,
  expiresAt: '2027-01-22T09:00:00.000Z',
};

let company, routes, invitations;

beforeEach(async () => {
  company = await createFakeCompany();
  routes = company.backend.routes;
  invitations = [];
  routes['GET /team/invitations'] = () => invitations;
});

const renderTeam = () => renderApp(company.device, {screen: 'Team'});

async function addSeller() {
  await company.addMember('seller', 'Luis Prueba');
  await company.device.syncNow();
  return company.store.listRows('users').find(({name}) => name === 'Luis Prueba');
}

async function sendInvitation(email) {
  await pressButton('Invite');
  await fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send');
}

test('lists an invitation after sending it', async () => {
  routes['POST /team/invitations'] = ({body}) => {
    invitations = [{...INVITATION, email: body.email}];
    return invitations[0];
  };
  await renderTeam();

  await sendInvitation(' Eva@Trajin.test');

  expect(await screen.findByText('eva@trajin.test')).toBeOnTheScreen();
});

test("shows the server's refusal of an address", async () => {
  routes['POST /team/invitations'] = () => {
    throw new DomainError('alreadyMember', 'email belongs to a user', {field: 'email'});
  };
  await renderTeam();

  await sendInvitation('eva@trajin.test');

  expect(await screen.findByText('This person is already in your team.')).toBeOnTheScreen();
});

test('withdraws an invitation after confirmation', async () => {
  invitations = [INVITATION];
  routes[`DELETE /team/invitations/${INVITATION.id}`] = () => {
    invitations = [];
    return '';
  };
  await renderTeam();

  await pressButton('Withdraw the invitation to eva@trajin.test');
  await pressButton('Withdraw');

  await waitFor(() => expect(screen.queryByText('eva@trajin.test')).toBeNull());
});

test('sends only the changed field of a user', async () => {
  const seller = await addSeller();
  const changeUser = jest.fn(() => seller);
  routes[`PATCH /team/users/${seller.id}`] = ({body}) => changeUser(body);
  await renderTeam();

  await pressButton(/^Luis Prueba/);
  await userEvent.press(await screen.findByRole('switch', {name: /Can use Trajín/}));
  await pressButton('Save');

  await waitFor(() => expect(changeUser).toHaveBeenCalledWith({active: false}));
});

test('offers the last admin no other role', async () => {
  await renderTeam();

  await pressButton(/\(you\)/);

  expect(await screen.findByText(/The company needs an administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('adds a van offline', async () => {
  company.device.setConnected(false);
  await renderTeam();

  await pressButton('Add van');
  await fireEvent.changeText(await screen.findByLabelText('Name'), '4821 KLM');
  await pressButton('Save');

  expect(await screen.findByRole('button', {name: /4821 KLM.*Not assigned/})).toBeOnTheScreen();
});

test('is closed to a seller', async () => {
  await renderApp(await company.addMember('seller'), {screen: 'Team'});

  expect(await screen.findByText(/You do not have permission/)).toBeOnTheScreen();
});

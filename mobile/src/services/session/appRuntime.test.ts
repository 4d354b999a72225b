import {addCustomer, addProduct, addVanStock, TEST_COMPANY_SETUP} from '../../../../dev/testing/deviceActions.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {TestDevice} from '../../../../dev/testing/testDevice.ts';

function getSession(device) {
  return device.runtime.sessionStore.getState();
}

test('asks an account without a company for company setup', async () => {
  const {backend} = await createFakeCompany();

  const device = await new TestDevice({httpAdapter: backend.httpAdapter}).signIn(
    backend.accounts.createAccount().tokens,
  );

  expect(getSession(device).status).toBe('needsCompany');
});

test('registers the first installation during company setup', async () => {
  const {backend} = await createFakeCompany();
  const device = await new TestDevice({httpAdapter: backend.httpAdapter}).signIn(
    backend.accounts.createAccount().tokens,
  );

  await device.runtime.setUpCompany({...TEST_COMPANY_SETUP, seriesPrefix: 'F'});

  expect((await device.getWorkspace()).installation.subSeries).toBe('F1');
});

test('opens a cached session offline', async () => {
  const {device} = await createFakeCompany();
  device.setConnected(false);

  await device.restartApp();

  expect(getSession(device).status).toBe('ready');
});

test('refreshes an expired access token and repeats the request', async () => {
  const {backend, account, device} = await createFakeCompany();
  backend.accounts.expireAccessToken(account);
  device.requestLog.length = 0;

  await device.syncNow();

  expect(device.requestLog).toEqual(['GET /sync/pull', 'POST /auth/refresh', 'GET /sync/pull']);
});

describe('after a refused refresh', () => {
  async function refuseRefresh() {
    const company = await createFakeCompany();
    const customer = await addCustomer(company.device);
    company.backend.accounts.revokeTokens(company.account);
    await Promise.allSettled([company.device.syncNow()]);
    return {...company, customer};
  }

  test('refuses writes', async () => {
    const {device} = await refuseRefresh();

    await expect(addCustomer(device)).rejects.toMatchObject({code: 'readOnly'});
  });

  test('keeps local data readable after a restart', async () => {
    const {device} = await refuseRefresh();

    await device.restartApp();

    expect(getSession(device)).toMatchObject({status: 'ready', isReadOnly: true});
  });

  test('asks for sign-in at the next sync', async () => {
    const {device} = await refuseRefresh();

    await expect(device.syncNow()).rejects.toMatchObject({code: 'signInRequired'});
  });

  test('uploads the queue after the next sign-in', async () => {
    const {device, account, store} = await refuseRefresh();

    await device.signIn(account.tokens);

    expect(store.listRows('customers')).toHaveLength(1);
  });
});

describe('after a sign-out with unsynced items', () => {
  async function signOutSeller() {
    const company = await createFakeCompany();
    const device = await company.addMember('seller');
    const customer = await addCustomer(device);
    await device.runtime.signOut();
    return {...company, device, customer};
  }

  test('an admin who signs in uploads them', async () => {
    const {device, account, store} = await signOutSeller();

    await device.signIn(account.tokens);

    expect(store.listRows('customers')).toHaveLength(1);
  });

  test('another seller who signs in leaves them pending', async () => {
    const {device, backend, store} = await signOutSeller();
    const otherSeller = backend.accounts.createAccount();
    backend.accounts.addMember(store, otherSeller, 'seller');

    await device.signIn(otherSeller.tokens);

    expect(device.syncStatus).toMatchObject({pendingCount: 1, failedCount: 0});
  });

  test("another company's user gets a separate database", async () => {
    const {device, backend, customer} = await signOutSeller();
    const otherCreator = backend.accounts.createAccount();
    backend.accounts.createCompany(otherCreator, TEST_COMPANY_SETUP);

    await device.signIn(otherCreator.tokens);

    expect(await device.repositories.rows.findById('customers', customer.id)).toBeNull();
  });
});

describe("after a seller signs in on an admin's device", () => {
  async function signInSeller({lostResponsePath}) {
    const company = await createFakeCompany();
    const {backend, store, device} = company;
    const product = await addProduct(device);
    await addVanStock(device, product, '1');
    await addVanStock(device, product, '-2');
    await device.syncNow();
    await device.runtime.signOut();
    const seller = backend.accounts.createAccount();
    backend.accounts.addMember(store, seller, 'seller');
    device.lostResponsePath = lostResponsePath;
    await Promise.allSettled([device.signIn(seller.tokens)]);
    return {...company, alertId: store.listRows('alerts')[0].id};
  }

  test("the seller's pull deletes the alerts", async () => {
    const {device, alertId} = await signInSeller({lostResponsePath: null});

    expect(await device.repositories.rows.findById('alerts', alertId)).toBeNull();
  });

  test('the returning admin has the alerts although the seller completed no pull', async () => {
    const {device, account, alertId} = await signInSeller({lostResponsePath: '/sync/pull'});
    await device.runtime.signOut();

    await device.signIn(account.tokens);

    expect(await device.repositories.rows.findById('alerts', alertId)).toMatchObject({kind: 'negativeStock'});
  });
});

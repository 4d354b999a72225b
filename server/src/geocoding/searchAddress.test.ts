import {startTestServer} from '../../../dev/testing/testServer.ts';
import {createLogger} from '../logger.ts';
import {searchAddress} from './searchAddress.ts';

let server, member;

beforeAll(async () => {
  server = await startTestServer({services: {logger: createLogger('silent')}});
});
afterAll(() => server.stop());
beforeEach(async () => {
  member = await server.createCompany();
  server.clock.advanceTime(1000);
  Object.assign(server.geocoder, {searchedAddresses: [], isDown: false});
});

const getAddress = address => member.sendRequest('get', `/geo/address?q=${encodeURIComponent(address)}`);

test("returns the geocoder's matches", async () => {
  expect((await getAddress('Gran Vía 1, Madrid')).body).toEqual({
    matches: [{label: 'Madrid', lat: 40.4168, lng: -3.7038}],
  });
});

test('answers a repeated address from the cache', async () => {
  await getAddress('Gran Vía 1, Madrid');

  expect((await getAddress('GRAN VÍA  1\nMadrid ')).status).toBe(200);
  expect(server.geocoder.searchedAddresses).toEqual(['gran vía 1, madrid']);
});

test('sends the geocoder one request a second', async () => {
  await getAddress('Madrid');

  const {status, headers} = await getAddress('Sevilla');

  expect([status, headers.get('Retry-After')]).toEqual([429, '1']);
});

test('reports an outage of the geocoder', async () => {
  server.geocoder.isDown = true;

  expect((await getAddress('Madrid')).body.code).toBe('geocoderUnavailable');
});

test('reports that no geocoder is configured', async () => {
  const search = searchAddress({...server.context, geocoder: null}, member.actor, 'Madrid');

  await expect(search).rejects.toMatchObject({code: 'geocoderUnavailable'});
});

import {startFakeServer} from '../../../../dev/erp/fakeServer.ts';
import {createHttpClient} from './httpClient.ts';

let server, port;

beforeEach(async () => {
  server = await startFakeServer(() => ({status: 200, body: {isReached: true}}));
  port = new URL(server.url).port;
});
afterEach(() => server.close());

function sendRequest(options = {}, path = '/items') {
  const client = createHttpClient({baseUrl: server.url, apiKey: 'secret-key', allowedHosts: ['127.0.0.1'], ...options});
  return client.sendRequest({method: 'GET', path, headers: {Authorization: 'secret-key'}});
}

// Each is a spelling of the fake server's own address.
test.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
  'refuses the loopback host %s by default',
  async host => {
    await expect(sendRequest({baseUrl: `http://${host}:${port}`, allowedHosts: []})).rejects.toMatchObject({
      code: 'erpAddressRefused',
    });
    expect(server.requests).toEqual([]);
  },
);

test('refuses a loopback host over HTTPS', async () => {
  await expect(sendRequest({baseUrl: `https://localhost:${port}`, allowedHosts: []})).rejects.toMatchObject({
    code: 'erpAddressRefused',
  });
});

test('reaches an allowed host and port', async () => {
  expect(await sendRequest({allowedHosts: [`127.0.0.1:${port}`]})).toEqual({isReached: true});
});

test('refuses an allowed host on another port', async () => {
  await expect(sendRequest({allowedHosts: ['127.0.0.1:1']})).rejects.toMatchObject({code: 'erpAddressRefused'});
});

test('follows no redirect', async () => {
  server.interceptRequest = () => ({status: 302, headers: {Location: `${server.url}/moved`}});

  await expect(sendRequest()).rejects.toMatchObject({code: 'erpRedirected'});
  expect(server.requests).toHaveLength(1);
});

test('keeps an absolute path under the base URL', async () => {
  await sendRequest({baseUrl: `${server.url}/api`}, `${server.url}/outside`);

  expect(server.requests[0].path).toBe(`/api/${server.url}/outside`);
});

test('reports a timeout as unreachable', async () => {
  server.interceptRequest = () => new Promise(() => {});

  await expect(sendRequest({timeoutMs: 20})).rejects.toMatchObject({
    code: 'erpUnreachable',
    details: {reason: 'ETIMEDOUT'},
  });
});

test.each([
  [401, 'erpUnauthorized'],
  [403, 'erpRefused'],
  [429, 'erpUnreachable'],
  [500, 'erpRefused'],
  [503, 'erpUnreachable'],
  [521, 'erpUnreachable'],
])('reports status %i as %s', async (status, code) => {
  server.interceptRequest = () => ({status});

  await expect(sendRequest()).rejects.toMatchObject({code});
});

test('refuses an HTML page with status 200', async () => {
  server.interceptRequest = () => ({status: 200, body: '<html></html>'});

  await expect(sendRequest()).rejects.toMatchObject({code: 'erpInvalidResponse'});
});

test('sends nothing after maxRunDurationMs', async () => {
  await expect(sendRequest({maxRunDurationMs: 0})).rejects.toMatchObject({code: 'erpRunLimitExceeded'});
});

test('sends nothing once the responses add up to maxRunBytes', async () => {
  const client = createHttpClient({baseUrl: server.url, apiKey: 'key', allowedHosts: ['127.0.0.1'], maxRunBytes: 30});
  const request = {method: 'GET', path: '/items', headers: {}};
  await client.sendRequest(request);
  await client.sendRequest(request);

  await expect(client.sendRequest(request)).rejects.toMatchObject({code: 'erpRunLimitExceeded'});
});

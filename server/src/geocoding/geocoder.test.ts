import {once} from 'node:events';
import {createServer} from 'node:http';
import {createNominatimGeocoder} from './geocoder.ts';

const PLACES = [{lat: '40.4203', lon: '-3.7058', display_name: 'Gran Vía, Madrid', place_rank: 26}];

let httpServer, geocoder, lastRequest;

beforeAll(async () => {
  httpServer = createServer((request, response) => {
    lastRequest = request;
    response.end(JSON.stringify(PLACES));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  geocoder = createNominatimGeocoder(`http://127.0.0.1:${httpServer.address().port}/nominatim`, 'https://trajin.test');
});
afterAll(() => once(httpServer.close(), 'close'));

test('searches Spain under the configured path', async () => {
  await geocoder.searchAddress('Mayor 1&2');

  expect(lastRequest.url).toBe('/nominatim/search?q=Mayor+1%262&format=jsonv2&countrycodes=es&limit=5');
});

test('identifies the deployment', async () => {
  await geocoder.searchAddress('Gran Vía');

  expect(lastRequest.headers['user-agent']).toBe('Trajin (https://trajin.test)');
});

test('converts the coordinates from text', async () => {
  expect(await geocoder.searchAddress('Gran Vía')).toEqual([{label: 'Gran Vía, Madrid', lat: 40.4203, lng: -3.7058}]);
});

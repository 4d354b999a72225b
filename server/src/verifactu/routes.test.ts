import {startTestServer} from '../../../dev/testing/testServer.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("serves the operator's producer to a seller", async () => {
  const seller = await server.addMember((await server.createCompany()).companyId);

  const {body} = await seller.sendRequest('get', '/verifactu/declaration');

  expect(body.producer).toMatchObject({name: 'Productora de Pruebas SL', signingDate: '2027-01-01'});
});

test('serves no declaration to a company with VERI*FACTU off', async () => {
  const admin = await server.createCompany({verifactu: false, isOutsideVerifactu: true});

  expect((await admin.sendRequest('get', '/verifactu/declaration')).status).toBe(404);
});

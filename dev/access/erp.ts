import {DEFAULT_REST_MAPPING, type ErpStatus} from '@trajin/domain';
import {saveRecordErrors} from '../../server/src/erp/recordErrors.ts';
import type {TestMember, TestServer} from '../testing/testServer.ts';
import type {AccessCase, RouteRequest} from './accessCase.ts';

/** The ERP's URL is a path of the test server itself, which answers 404. */
function buildConnectionInput(server: TestServer, apiKey: string | null): object {
  return {
    settings: {
      type: 'rest',
      url: `http://127.0.0.1:${new URL(server.url).port}/private-erp`,
      mapping: DEFAULT_REST_MAPPING,
    },
    apiKey,
    isSameErp: false,
  };
}

async function connectErp(admin: TestMember, server: TestServer): Promise<RouteRequest> {
  await admin.sendRequest('put', '/erp/connection', buildConnectionInput(server, 'stored-key'));
  return {};
}

/** The request relies on the stored key, which another company does not have. */
async function prepareStoredKeyRequest(admin: TestMember, server: TestServer): Promise<RouteRequest> {
  await connectErp(admin, server);
  return {body: buildConnectionInput(server, null)};
}

async function createRecordError(admin: TestMember, {context: {database}}: TestServer): Promise<string> {
  const {companyId} = admin;
  await saveRecordErrors({database, companyId}, [
    {
      direction: 'export',
      entity: 'documents',
      recordKey: companyId,
      label: 'A1-2027-000777',
      code: 'erpNotMapped',
      details: {},
    },
  ]);
  const {errors} = (await admin.sendRequest('get', '/erp/connection')).body as ErpStatus;
  return errors[0].id;
}

export const ERP_ACCESS_CASES: AccessCase[] = [
  {
    route: 'GET /erp/connection',
    access: 'admin',
    prepareRequest: (admin, server) => connectErp(admin, server).then(() => ({privateText: '/private-erp'})),
    otherCompanyStatus: 200,
  },
  {route: 'PUT /erp/connection', access: 'admin', prepareRequest: prepareStoredKeyRequest, otherCompanyStatus: 400},
  {route: 'DELETE /erp/connection', access: 'admin', otherCompanyStatus: 204},
  {route: 'POST /erp/preview', access: 'admin', prepareRequest: prepareStoredKeyRequest, otherCompanyStatus: 400},
  {route: 'POST /erp/runs', access: 'admin', prepareRequest: connectErp, otherCompanyStatus: 404},
  {
    route: 'POST /erp/errors/:errorId/retry',
    access: 'admin',
    prepareRequest: async (admin, server) => ({path: `/erp/errors/${await createRecordError(admin, server)}/retry`}),
    otherCompanyStatus: 404,
  },
  {
    route: 'POST /erp/errors/:errorId/dismissal',
    access: 'admin',
    prepareRequest: async (admin, server) => ({
      path: `/erp/errors/${await createRecordError(admin, server)}/dismissal`,
    }),
    otherCompanyStatus: 404,
  },
];

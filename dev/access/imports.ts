import {DEFAULT_IMPORT_OPTIONS} from '@trajin/domain';
import {queueImportFile, uploadImportFile} from '../testing/importFiles.ts';
import type {TestMember} from '../testing/testServer.ts';
import type {AccessCase} from './accessCase.ts';

const CSV = 'code;name\nC1;Bar Privado\n';

async function uploadCustomers(admin: TestMember): Promise<string> {
  return (await uploadImportFile(admin, 'customers', CSV)).importId;
}

export const IMPORT_ACCESS_CASES: AccessCase[] = [
  {
    route: 'GET /imports',
    access: 'admin',
    async prepareRequest(admin) {
      const importId = await uploadCustomers(admin);
      await queueImportFile(admin, importId);
      return {privateText: importId};
    },
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /imports',
    access: 'admin',
    prepareRequest: () => ({body: {kind: 'customers', fileName: 'customers.csv', base64: btoa(CSV)}}),
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /imports/:importId/preview',
    access: 'admin',
    prepareRequest: async admin => ({
      path: `/imports/${await uploadCustomers(admin)}/preview`,
      body: DEFAULT_IMPORT_OPTIONS,
      privateText: 'Bar Privado',
    }),
    otherCompanyStatus: 404,
  },
  {
    route: 'POST /imports/:importId/apply',
    access: 'admin',
    prepareRequest: async admin => ({
      path: `/imports/${await uploadCustomers(admin)}/apply`,
      body: DEFAULT_IMPORT_OPTIONS,
    }),
    otherCompanyStatus: 404,
  },
  {
    route: 'GET /imports/template',
    access: 'admin',
    prepareRequest: () => ({path: '/imports/template?kind=products&language=es'}),
    otherCompanyStatus: 200,
  },
];

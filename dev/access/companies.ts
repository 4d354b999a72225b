import {TEST_COMPANY_SETUP, TEST_PASSWORD} from '../server/testAccounts.ts';
import type {AccessCase} from './accessCase.ts';

export const COMPANY_ACCESS_CASES: AccessCase[] = [
  {
    route: 'GET /me',
    access: 'account',
    prepareRequest: admin => ({privateText: admin.companyId}),
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /me/deletion',
    access: 'account',
    prepareRequest: () => ({body: {password: TEST_PASSWORD}}),
    otherCompanyStatus: 204,
  },
  {
    route: 'POST /companies',
    access: 'account',
    prepareRequest: admin => ({body: {...TEST_COMPANY_SETUP, id: admin.companyId}, privateText: admin.companyId}),
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /installations',
    access: 'account',
    prepareRequest: admin => ({
      body: {id: admin.installation.id, deviceName: 'Tablet', assigned: null},
      privateText: admin.epoch,
    }),
    otherCompanyStatus: 200,
  },
  {
    route: 'GET /geo/address',
    access: 'member',
    prepareRequest: () => ({path: '/geo/address?q=Madrid'}),
    otherCompanyStatus: 200,
  },
];

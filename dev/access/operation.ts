import type {AccessCase} from './accessCase.ts';

export const OPERATION_ACCESS_CASES: AccessCase[] = [
  {route: 'GET /health', access: 'public', otherCompanyStatus: 200},
  {route: 'GET /ready', access: 'public', otherCompanyStatus: 200},
  {route: 'GET /openapi.json', access: 'public', otherCompanyStatus: 200},
];

import type {AccessCase} from './accessCase.ts';
import {COMPANY_ACCESS_CASES} from './companies.ts';
import {DOCUMENT_ACCESS_CASES} from './documents.ts';
import {ERP_ACCESS_CASES} from './erp.ts';
import {IMPORT_ACCESS_CASES} from './imports.ts';
import {OPERATION_ACCESS_CASES} from './operation.ts';
import {SYNC_ACCESS_CASES} from './sync.ts';
import {TEAM_ACCESS_CASES} from './team.ts';
import {VERIFACTU_ACCESS_CASES} from './verifactu.ts';

export const ACCESS_CASES: AccessCase[] = [
  ...OPERATION_ACCESS_CASES,
  ...COMPANY_ACCESS_CASES,
  ...TEAM_ACCESS_CASES,
  ...SYNC_ACCESS_CASES,
  ...DOCUMENT_ACCESS_CASES,
  ...VERIFACTU_ACCESS_CASES,
  ...ERP_ACCESS_CASES,
  ...IMPORT_ACCESS_CASES,
];

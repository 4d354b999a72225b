import {deriveId, indexById, LIMITS} from '@trajin/domain';
import {insertRows} from '../database/bulkInsert.ts';
import type {CompanyScope} from '../database/companyScope.ts';
import type {ErpErrorRow} from '../database/models/erpModels.ts';

/** A record has one error at a time, so a later one replaces it. */
export function saveRecordErrors(scope: CompanyScope, errors: readonly Omit<ErpErrorRow, 'id'>[]): Promise<void> {
  const rows = errors.map(error => ({
    ...error,
    id: deriveId(scope.companyId, error.direction, error.entity, error.recordKey),
    label: error.label.slice(0, LIMITS.descriptionLength).toWellFormed(),
  }));
  return insertRows(scope, scope.database.erpErrors, [...indexById(rows).values()], ['label', 'code', 'details']);
}

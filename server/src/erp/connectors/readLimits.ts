import {DomainError} from '@trajin/domain';

const MAX_ROW_COUNT = 500_000;
const MAX_PAGE_COUNT = 10_000;

/** Bounds the memory and time that one tenant's ERP can take. */
export function assertWithinReadLimits(path: string, rowCount: number, pageCount = 0): void {
  if (rowCount > MAX_ROW_COUNT || pageCount > MAX_PAGE_COUNT) {
    const message = `${path} must have at most ${MAX_ROW_COUNT} rows in ${MAX_PAGE_COUNT} pages, got ${rowCount} in ${pageCount}`;
    throw new DomainError('erpTooManyRows', message, {path});
  }
}

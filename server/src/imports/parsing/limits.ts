import {DomainError, IMPORT_LIMITS} from '@trajin/domain';

type LimitName = keyof typeof IMPORT_LIMITS;

const ERROR_CODES: Record<LimitName, string> = {
  fileBytes: 'importFileTooLarge',
  unzippedBytes: 'importContentTooLarge',
  rowCount: 'importTooManyRows',
  columnCount: 'importTooManyColumns',
};

/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function assertWithinLimit(name: LimitName, value: number): void {
  const limit = IMPORT_LIMITS[name];
  if (value > limit) {
    throw new DomainError(ERROR_CODES[name], `${name} must be at most ${limit}, got at least ${value}`, {limit});
  }
}

export function createContentTooLargeError(message: string): DomainError {
  return new DomainError('importContentTooLarge', message);
}

export function createUnreadableFileError(reason: string): DomainError {
  return new DomainError('importUnreadableFile', `file must be xlsx, or CSV in UTF-8 or Windows-1252: ${reason}`);
}

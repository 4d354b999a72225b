import {DomainError} from '@trajin/domain';

/** Returns the code of the DomainError that `run` throws, or null if it throws nothing. */
export function getErrorCode(run: () => unknown): string | null {
  try {
    run();
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return error.code;
    }
    throw error;
  }
}

import {DomainError} from '@trajin/domain';

export function assertFileSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new DomainError('fileTooLarge', `file size must be at most ${maxBytes} bytes, got ${byteCount}`, {maxBytes});
  }
}

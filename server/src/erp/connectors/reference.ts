const REFERENCE_PREFIX = 'trajin-';

/** Returns the text that identifies a record of Trajín inside the ERP. */
export function getReference(recordId: string): string {
  return `${REFERENCE_PREFIX}${recordId}`;
}

export function isReference(value: unknown): boolean {
  return typeof value === 'string' && value.startsWith(REFERENCE_PREFIX);
}

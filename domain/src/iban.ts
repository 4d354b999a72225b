export function normalizeIban(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

/** Applies the ISO 13616 mod-97 check to a normalized IBAN. */
export function isValidIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) {
    return false;
  }
  const digits = [...(iban.slice(4) + iban.slice(0, 4))].map(character => parseInt(character, 36)).join('');
  return BigInt(digits) % BigInt(97) === BigInt(1);
}

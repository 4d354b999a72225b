type TaxIdStatus = 'valid' | 'invalidChecksum' | 'invalidFormat';

export interface TaxIdValidation {
  normalizedTaxId: string;
  status: TaxIdStatus;
}

const INDIVIDUAL_PATTERN = /^[\dXYZKLM]\d{7}[A-Z]$/;
const ENTITY_PATTERN = /^[ABCDEFGHJNPQRSUVW]\d{7}[\dA-J]$/;
const INDIVIDUAL_CHECK_LETTERS = 'TRWAGMYFPDXBNJZSQVHLCKE';
const ENTITY_CHECK_LETTERS = 'JABCDEFGHI';
const LEADING_LETTER_DIGITS: Record<string, string> = {X: '0', Y: '1', Z: '2', K: '0', L: '0', M: '0'};

/** Checks a Spanish DNI, NIE or CIF after removing spaces, hyphens, dots and a leading `ES`. */
export function validateTaxId(taxId: string): TaxIdValidation {
  const normalizedTaxId = taxId
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .replace(/^ES/, '');
  const checkCharacters = listCheckCharacters(normalizedTaxId);
  if (checkCharacters.length === 0) {
    return {normalizedTaxId, status: 'invalidFormat'};
  }
  return {normalizedTaxId, status: checkCharacters.includes(normalizedTaxId[8]) ? 'valid' : 'invalidChecksum'};
}

function listCheckCharacters(taxId: string): string[] {
  const digits = taxId.slice(1, 8);
  if (INDIVIDUAL_PATTERN.test(taxId)) {
    const leadingDigit = LEADING_LETTER_DIGITS[taxId[0]] ?? taxId[0];
    return [INDIVIDUAL_CHECK_LETTERS[Number(leadingDigit + digits) % 23]];
  }
  if (ENTITY_PATTERN.test(taxId)) {
    const checkDigit = computeEntityCheckDigit(digits);
    return [String(checkDigit), ENTITY_CHECK_LETTERS[checkDigit]];
  }
  return [];
}

function computeEntityCheckDigit(digits: string): number {
  const sum = [...digits]
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1))
    .reduce((total, product) => total + Math.floor(product / 10) + (product % 10), 0);
  return (10 - (sum % 10)) % 10;
}

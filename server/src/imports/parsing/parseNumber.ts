import {listDistinct, normalizeDecimal, type ImportOptions} from '@trajin/domain';

type DecimalSeparator = NonNullable<ImportOptions['decimalSeparator']>;

/** Captures the sign, the integer part with its group separators, the fraction and the exponent. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  comma: /^(-?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?:\s\d{3})+)(?:,(\d+))?(E[-+]\d\d?)?$/,
  point: /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\s\d{3})+)(?:\.(\d+))?(E[-+]\d\d?)?$/,
};

/**
 * Returns each decimal that `text` can mean: none if it is not a number, and two if it is ambiguous.
 * `1.234` is ambiguous unless `decimalSeparator` is given; `1.234,5` and `0.125` never are.
 */
export function listNumberInterpretations(text: string, decimalSeparator: DecimalSeparator | null): string[] {
  const separators: DecimalSeparator[] = decimalSeparator ? [decimalSeparator] : ['comma', 'point'];
  const signedText = text
    .trim()
    .replace(/^[-−]\s*/, '-')
    .replace(/^\+(?=\d)/, '');
  return listDistinct(separators.map(separator => parseNumber(signedText, separator)));
}

function parseNumber(text: string, decimalSeparator: DecimalSeparator): string | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, sign, integerPart, fraction = '0', exponent = ''] = match;
  // Scientific notation has one digit before the separator.
  if (exponent !== '' && integerPart.length !== 1) {
    return null;
  }
  return normalizeDecimal(`${sign}${integerPart.replace(/\D/g, '')}.${fraction}${exponent}`);
}

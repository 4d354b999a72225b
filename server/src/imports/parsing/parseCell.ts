import {
  compareDecimals,
  foldText,
  getIssueReason,
  isPositive,
  roundAmount,
  type ImportOptions,
  type ImportValue,
} from '@trajin/domain';
import * as v from 'valibot';
import {getCellText, type Cell} from './cells.ts';
import type {CellType, ColumnDefinition} from './columnDefinitions.ts';
import {listDateInterpretations} from './parseDate.ts';
import {listNumberInterpretations} from './parseNumber.ts';

export type CellResult = {value: ImportValue} | {errorCode: string};

const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?]|#{2,})$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const TRUE_WORDS = ['si', 's', 'yes', 'y', 'true', 'verdadero', 'x', '1'];
const FALSE_WORDS = ['no', 'n', 'false', 'falso', '0'];

/** Converts a filled cell to the value of its field, and checks that value with the field's schema. */
export function parseCell(cell: Cell, {type, schema}: ColumnDefinition, options: ImportOptions): CellResult {
  const conversion = convertCell(cell, type, options);
  if ('errorCode' in conversion) {
    return conversion;
  }
  const result = v.safeParse(schema, conversion.value, {abortEarly: true});
  return result.success ? {value: result.output as ImportValue} : {errorCode: getIssueReason(result.issues[0])};
}

function convertCell(cell: Cell, type: CellType, options: ImportOptions): CellResult {
  const text = getCellText(cell).normalize('NFC');
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return {errorCode: 'formulaError'};
  }
  switch (type) {
    case 'text':
      return {value: collapseWhitespace(text)};
    case 'multilineText':
      return {
        value: text
          .split(/\r\n?|\n/)
          .map(collapseWhitespace)
          .join('\n'),
      };
    case 'code':
      return SCIENTIFIC_NOTATION_PATTERN.test(text) ? {errorCode: 'scientificNotation'} : {value: unwrapCode(text)};
    case 'postalCode':
      // A Spanish postal code has five digits, so four digits mean that Excel dropped the leading zero.
      return {value: unwrapCode(text).replace(/^\d{4}$/, '0$&')};
    case 'boolean':
      return convertBoolean(foldText(text));
    case 'date':
      return convertDate(text, options);
    default:
      return convertNumber(cell, type, options);
  }
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Exports write `="007"` or `'007` so that Excel keeps the zeros. */
function unwrapCode(text: string): string {
  return collapseWhitespace(text.replace(/^="(.*)"$/, '$1').replace(/^'(?=[\d+])/, ''));
}

function convertBoolean(word: string): CellResult {
  const isKnownWord = TRUE_WORDS.includes(word) || FALSE_WORDS.includes(word);
  return isKnownWord ? {value: TRUE_WORDS.includes(word)} : {errorCode: 'invalidBoolean'};
}

function convertDate(text: string, {dateOrder}: ImportOptions): CellResult {
  const dates = listDateInterpretations(text, dateOrder);
  if (dates.length !== 1) {
    return {errorCode: dates.length === 0 ? 'invalidDate' : 'ambiguousDate'};
  }
  return {value: dates[0]};
}

function convertNumber(cell: Cell, type: CellType, {decimalSeparator}: ImportOptions): CellResult {
  const unitPattern = type === 'percentage' ? /%$/ : /(?<=^-?)(€|EUR)|(€|EUR|euros?)$/i;
  const decimals =
    typeof cell === 'string'
      ? listNumberInterpretations(cell.replace(unitPattern, ''), decimalSeparator)
      : [cell.decimal];
  if (decimals.length !== 1) {
    return {errorCode: decimals.length === 0 ? 'invalidNumber' : 'ambiguousNumber'};
  }
  const [decimal] = decimals;
  if (getCellText(cell).endsWith('%')) {
    return type === 'percentage' ? {value: decimal} : {errorCode: 'invalidNumber'};
  }
  // Without a % sign, 0.1 can mean 0.1% or 10%.
  if (type === 'percentage' && isPositive(decimal) && compareDecimals(decimal, '1') < 0) {
    return {errorCode: 'ambiguousPercentage'};
  }
  if (type === 'amount') {
    const amount = roundAmount(decimal);
    return compareDecimals(amount, decimal) === 0 ? {value: amount} : {errorCode: 'tooManyDecimals'};
  }
  return {value: type === 'integer' ? Number(decimal) : decimal};
}

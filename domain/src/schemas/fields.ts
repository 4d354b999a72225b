// Field schemas shared by forms and the server. Each message is an error code that the app translates.
import * as v from 'valibot';
import {isCalendarDate} from '../dates.ts';
import {LIMITS} from '../limits.ts';
import {validateTaxId} from '../taxId.ts';

export type StringSchema = v.GenericSchema<string>;

// XML 1.0 and PostgreSQL's jsonb cannot hold control characters, unpaired surrogates or U+FFFE and U+FFFF.
const SINGLE_LINE_PATTERN = /^[^\p{Cc}\p{Cs}\uFFFE\uFFFF]*$/u;
const MULTILINE_PATTERN = /^(?:[^\p{Cc}\p{Cs}\uFFFE\uFFFF]|\n)*$/u;

/** Non-blank text. An optional field wraps it in `v.nullable`. */
export function createTextSchema(maxLength: number, pattern: RegExp = SINGLE_LINE_PATTERN): StringSchema {
  return v.pipe(
    v.string('required'),
    v.regex(/\S/, 'required'),
    v.maxLength(maxLength, 'tooLong'),
    v.regex(pattern, 'invalidCharacters'),
  );
}

export const nameSchema = createTextSchema(LIMITS.nameLength);
export const codeSchema = createTextSchema(LIMITS.codeLength);
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const addressSchema = createTextSchema(LIMITS.addressLength, MULTILINE_PATTERN);
export const noteSchema = createTextSchema(LIMITS.noteLength, MULTILINE_PATTERN);
export const emailSchema = v.pipe(v.string('required'), v.maxLength(254, 'tooLong'), v.rfcEmail('invalidEmail'));

// Lowercase only: PostgreSQL returns UUIDs in lowercase, and IDs are compared as strings.
export const idSchema = v.pipe(v.string('required'), v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'invalidId'));
export const dateSchema = v.pipe(v.string('required'), v.check(isCalendarDate, 'invalidDate'));

/** A UTC instant as `Date.prototype.toISOString` writes it. */
export const instantSchema = v.pipe(
  v.string('required'),
  v.check(text => /^[12]/.test(text) && new Date(text).toJSON() === text, 'invalidDate'),
);

export const taxIdSchema = v.pipe(
  v.string('required'),
  v.transform(text => validateTaxId(text).normalizedTaxId),
  v.check(taxId => validateTaxId(taxId).status !== 'invalidFormat', 'invalidTaxId'),
);

export function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.pipe(
    v.number('invalidNumber'),
    v.integer('notInteger'),
    v.minValue(minimum, 'belowMinimum'),
    v.maxValue(maximum, 'aboveMaximum'),
  );
}

/** A non-negative value that fits PostgreSQL's `integer`. */
export const counterSchema = createIntegerSchema(0, 2 ** 31 - 1);

function createDecimalSchema(integerDigitCount: number, decimalCount: number): StringSchema {
  function getErrorCode({input}: {input: string}): string {
    const integerDigits = /^-?(0|[1-9]\d*)(\.\d+)?$/.exec(input)?.[1];
    if (integerDigits === undefined) {
      return 'invalidNumber';
    }
    return integerDigits.length > integerDigitCount ? 'tooLarge' : 'tooManyDecimals';
  }
  const pattern = new RegExp(`^-?(?:0|[1-9]\\d{0,${integerDigitCount - 1}})(?:\\.\\d{1,${decimalCount}})?$`);
  return v.pipe(v.string('required'), v.regex(pattern, getErrorCode));
}

const notNegative = v.regex<string, string>(/^[^-]/, 'negative');
const positive = v.regex<string, string>(/^[0.]*[1-9]/, 'notPositive');

/** Euros with exactly two decimals, because hashes and SQL sums use the text. */
export const amountSchema = v.pipe(createDecimalSchema(8, 2), v.regex(/\.\d\d$/, 'invalidNumber'));
export const nonNegativeAmountSchema = v.pipe(amountSchema, notNegative);
export const positiveAmountSchema = v.pipe(amountSchema, positive);
export const quantitySchema = createDecimalSchema(7, 3);
export const nonNegativeQuantitySchema = v.pipe(quantitySchema, notNegative);
export const positiveQuantitySchema = v.pipe(quantitySchema, positive);
export const unitPriceSchema = v.pipe(createDecimalSchema(8, 4), notNegative);
export const percentageSchema = v.pipe(
  createDecimalSchema(8, 2),
  v.regex(/^(100(\.0+)?|\d{1,2}(\.\d+)?)$/, 'invalidPercentage'),
);

/** The row's key in the company's ERP. */
export const externalIdSchema = v.nullable(descriptionSchema);

/** Columns of every row that devices can edit. A deleted row stays as a tombstone. */
export const masterRowEntries = {id: idSchema, updatedAt: instantSchema, deleted: v.boolean()};

import * as v from 'valibot';
import {DomainError} from '../errors.ts';

const MAX_QUOTED_LENGTH = 60;
const SECRET_FIELD_PATTERN = /password|secret|token|credential|key|pkcs12/i;

export class InvalidInputError extends DomainError<{field: string; reason: string}> {
  constructor(field: string, reason: string, value: unknown) {
    super('invalidInput', `${field || 'input'} is invalid (${reason}), got ${quoteValue(field, value)}`, {
      field,
      reason,
    });
  }
}

function quoteValue(field: string, value: unknown): string {
  const isQuotable = (value === null || typeof value !== 'object') && !SECRET_FIELD_PATTERN.test(field);
  if (!isQuotable) {
    return `a value of type ${typeof value}`;
  }
  return String(JSON.stringify(typeof value === 'string' ? value.slice(0, MAX_QUOTED_LENGTH) : value));
}

/** Throws InvalidInputError, which names the first invalid field of `input`. */
export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (!result.success) {
    const [issue] = result.issues;
    throw new InvalidInputError(v.getDotPath(issue) ?? '', getIssueReason(issue), issue.input);
  }
  return result.output;
}

/** Returns the error code of `issue`. valibot's default messages are sentences, which map to a generic code. */
export function getIssueReason(issue: v.BaseIssue<unknown>): string {
  if (/^\w+$/.test(issue.message)) {
    return issue.message;
  }
  return issue.input === undefined || issue.input === null ? 'required' : 'invalidValue';
}

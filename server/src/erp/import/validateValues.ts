import {getIssueReason, type ErpFailure} from '@trajin/domain';
import * as v from 'valibot';

export type Values = Record<string, unknown>;

interface Validation {
  /** Null if the row cannot be imported. */
  values: Values | null;
  failure: ErpFailure | null;
}

export function describeIssue(issue: v.BaseIssue<unknown>, field = v.getDotPath(issue)): ErpFailure {
  return {code: 'erpInvalidField', details: {field, reason: getIssueReason(issue)}};
}

/** Checks each defined value against its schema. An invalid value of an optional field is reported and left empty. */
export function validateValues(entries: v.ObjectEntries, erpValues: Values): Validation {
  const values: Values = {};
  let failure: ErpFailure | null = null;
  for (const [field, value] of Object.entries(erpValues)) {
    if (value === undefined) {
      continue;
    }
    const result = v.safeParse(entries[field], value, {abortEarly: true});
    if (result.success) {
      values[field] = result.output;
    } else if (field !== 'externalId' && v.is(entries[field], null)) {
      values[field] = null;
      failure = {...describeIssue(result.issues[0], field), code: 'erpFieldIgnored'};
    } else {
      return {values: null, failure: describeIssue(result.issues[0], field)};
    }
  }
  return {values, failure};
}

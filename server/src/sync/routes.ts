import {
  LIMITS,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  recoveryRequestSchema,
  recoveryResponseSchema,
  resultsRequestSchema,
  resultsResponseSchema,
  submitRequestSchema,
  submitResponseSchema,
} from '@trajin/domain';
import {defineRoute, SerializedJson} from '../http/route.ts';
import {pullChanges} from './pull/pullChanges.ts';
import {findSentResults} from './push/findSentResults.ts';
import {pushItems, type SyncContext} from './push/pushItems.ts';
import {receiveCopies} from './push/receiveCopies.ts';
import {submitRecords} from './push/submitRecords.ts';

export const SYNC_ROUTES = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    access: 'member',
    summary: 'Upload a batch of sync items',
    body: pushRequestSchema,
    bodyLimitBytes: LIMITS.requestBodyBytes,
    response: pushResponseSchema,
    handle: (context: SyncContext, {actor, body}) => pushItems(context, actor, body),
  }),
  defineRoute({
    method: 'post',
    path: '/sync/results',
    access: 'member',
    summary: 'Tell which of the given sync items are stored',
    body: resultsRequestSchema,
    response: resultsResponseSchema,
    handle: ({database}: SyncContext, {actor, body}) =>
      findSentResults({database, companyId: actor.companyId}, body.itemIds),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    access: 'member',
    summary: 'Download a page of changes',
    query: pullQuerySchema,
    response: pullResponseSchema,
    handle: async (context: SyncContext, {actor, query}) =>
      new SerializedJson(await pullChanges(context, actor, query.since)),
  }),
  defineRoute({
    method: 'post',
    path: '/sync/recovery',
    access: 'member',
    summary: 'Upload copies of rows that the server lost in a restore',
    body: recoveryRequestSchema,
    bodyLimitBytes: LIMITS.requestBodyBytes,
    response: recoveryResponseSchema,
    handle: (context: SyncContext, {actor, body}) => receiveCopies(context, actor, body),
  }),
  defineRoute({
    method: 'post',
    path: '/verifactu/submit',
    access: 'member',
    summary: 'Queue invoice records for AEAT and return their statuses',
    body: submitRequestSchema,
    bodyLimitBytes: LIMITS.requestBodyBytes,
    response: submitResponseSchema,
    handle: (context: SyncContext, {actor, body}) => submitRecords(context, actor, body.records),
  }),
];

import {archivedDocumentSchema, archivePageSchema, archiveQuerySchema, idSchema} from '@trajin/domain';
import * as v from 'valibot';
import type {ServerContext} from '../dependencies.ts';
import {defineRoute} from '../http/route.ts';
import {getDocumentRows} from './getDocumentRows.ts';
import {acquireInvoicingLock, releaseInvoicingLock} from './invoicingLock.ts';
import {searchArchive} from './searchArchive.ts';

export const DOCUMENT_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/documents',
    access: 'member',
    summary: 'Search the documents that are older than the history of a device',
    query: archiveQuerySchema,
    response: archivePageSchema,
    handle: async ({database, clock}: ServerContext, {actor, query}) => ({
      documents: await searchArchive({database, companyId: actor.companyId}, query, clock.getCurrentTime()),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/documents/:documentId',
    access: 'member',
    summary: 'Get a document with its state, records and cancellation',
    params: v.object({documentId: idSchema}),
    response: archivedDocumentSchema,
    handle: ({database}: ServerContext, {actor, params}) =>
      getDocumentRows({database, companyId: actor.companyId}, params.documentId),
  }),
  defineRoute({
    method: 'put',
    path: '/invoicing-lock',
    access: 'admin',
    summary: 'Reserve grouped invoicing for this installation',
    handle: (context: ServerContext, {actor}) => acquireInvoicingLock(context, actor),
  }),
  defineRoute({
    method: 'delete',
    path: '/invoicing-lock',
    access: 'admin',
    summary: "End this installation's reservation of grouped invoicing",
    handle: (context: ServerContext, {actor}) => releaseInvoicingLock(context, actor),
  }),
];

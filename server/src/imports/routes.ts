import {
  idSchema,
  IMPORT_LIMITS,
  importOptionsSchema,
  importPreviewSchema,
  importRunListSchema,
  importTemplateQuerySchema,
  importTemplateSchema,
  importUploadSchema,
} from '@trajin/domain';
import * as v from 'valibot';
import type {ServerContext} from '../dependencies.ts';
import {defineRoute} from '../http/route.ts';
import {listImportRuns, previewImport, queueImport, uploadImport} from './importService.ts';
import {createTemplate} from './templates.ts';

/** Base64 takes 4 bytes for every 3; the remainder is for the other fields. */
const UPLOAD_BODY_LIMIT_BYTES = Math.ceil(IMPORT_LIMITS.fileBytes / 3) * 4 + 4096;

const importParamsSchema = v.object({importId: idSchema});

export const IMPORT_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/imports',
    access: 'admin',
    summary: 'List the latest imports with their progress',
    response: importRunListSchema,
    handle: (context: ServerContext, {actor}) => listImportRuns(context, actor.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/imports',
    access: 'admin',
    summary: 'Upload a CSV or xlsx file and preview it',
    body: importUploadSchema,
    bodyLimitBytes: UPLOAD_BODY_LIMIT_BYTES,
    response: importPreviewSchema,
    handle: (context: ServerContext, {actor, body}) => uploadImport(context, actor, body),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/:importId/preview',
    access: 'admin',
    summary: 'Preview an uploaded file with other columns or formats',
    params: importParamsSchema,
    body: importOptionsSchema,
    response: importPreviewSchema,
    handle: (context: ServerContext, {actor, params, body}) =>
      previewImport(context, {companyId: actor.companyId, id: params.importId}, body),
  }),
  defineRoute({
    method: 'post',
    path: '/imports/:importId/apply',
    access: 'admin',
    summary: 'Queue an uploaded file to be applied wholly or not at all',
    params: importParamsSchema,
    body: importOptionsSchema,
    handle: (context: ServerContext, {actor, params, body}) =>
      queueImport(context, {companyId: actor.companyId, id: params.importId}, body),
  }),
  defineRoute({
    method: 'get',
    path: '/imports/template',
    access: 'admin',
    summary: 'Get an empty workbook with the headers of one kind of import',
    query: importTemplateQuerySchema,
    response: importTemplateSchema,
    handle: (_context: ServerContext, {query}) => createTemplate(query),
  }),
];

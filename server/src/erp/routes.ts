import {erpConnectionInputSchema, erpPreviewSchema, erpStatusSchema, idSchema} from '@trajin/domain';
import * as v from 'valibot';
import {defineRoute} from '../http/route.ts';
import {deleteConnection, saveConnection} from './connection.ts';
import type {ErpContext} from './context.ts';
import {getErpStatus} from './getErpStatus.ts';
import {previewConnection} from './previewConnection.ts';
import {dismissRecord, requestRun, retryRecord} from './runRequests.ts';

const errorParamsSchema = v.object({errorId: idSchema});

export const ERP_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/erp/connection',
    access: 'admin',
    summary: 'Get the ERP settings, without the key, with the last run and the errors per record',
    response: erpStatusSchema,
    handle: (context: ErpContext, {actor}) => getErpStatus(context, actor.companyId),
  }),
  defineRoute({
    method: 'put',
    path: '/erp/connection',
    access: 'admin',
    summary: 'Save the ERP settings and start a run',
    body: erpConnectionInputSchema,
    handle: (context: ErpContext, {actor, body}) => saveConnection(context, actor.companyId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/erp/connection',
    access: 'admin',
    summary: 'Disconnect the ERP and delete its key',
    handle: (context: ErpContext, {actor}) => deleteConnection(context, actor.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/erp/preview',
    access: 'admin',
    summary: 'Test ERP settings and return the first mapped rows',
    body: erpConnectionInputSchema,
    response: erpPreviewSchema,
    handle: (context: ErpContext, {actor, body}) => previewConnection(context, actor.companyId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/erp/runs',
    access: 'admin',
    summary: 'Start a run that retries every failed export and reads everything',
    handle: (context: ErpContext, {actor}) => requestRun(context, actor.companyId),
  }),
  defineRoute({
    method: 'post',
    path: '/erp/errors/:errorId/retry',
    access: 'admin',
    summary: 'Try the record of an error again',
    params: errorParamsSchema,
    handle: (context: ErpContext, {actor, params}) => retryRecord(context, actor.companyId, params.errorId),
  }),
  defineRoute({
    method: 'post',
    path: '/erp/errors/:errorId/dismissal',
    access: 'admin',
    summary: 'Stop exporting a record that was entered in the ERP by hand',
    params: errorParamsSchema,
    handle: (context: ErpContext, {actor, params}) => dismissRecord(context, actor.companyId, params.errorId),
  }),
];

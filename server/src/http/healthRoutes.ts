import {DomainError} from '@trajin/domain';
import * as v from 'valibot';
import type {ServerContext} from '../dependencies.ts';
import {defineRoute} from './route.ts';

const statusSchema = v.object({status: v.literal('ok')});

export const HEALTH_ROUTES = [
  defineRoute({
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Check that the process is running',
    response: statusSchema,
    handle: () => ({status: 'ok'}),
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    access: 'public',
    summary: 'Check that the process can reach PostgreSQL',
    response: statusSchema,
    async handle({database, logger}: ServerContext) {
      try {
        await database.sequelize.authenticate();
      } catch (error) {
        logger.error({err: error}, 'Readiness check failed');
        throw new DomainError('serviceUnavailable', 'PostgreSQL is unreachable');
      }
      return {status: 'ok'};
    },
  }),
];

import {parseInput, pullQuerySchema, pushRequestSchema, submitRequestSchema} from '@trajin/domain';
import {Router} from 'express';
import {getActor} from '../http/actor.ts';
import {pullChanges} from './pull/pullChanges.ts';
import {pushItems, type SyncContext} from './push/pushItems.ts';
import {submitRecords} from './push/submitRecords.ts';

export function createSyncRouter(context: SyncContext): Router {
  const router = Router();
  router.post('/sync/push', async (request, response) => {
    response.json(await pushItems(context, getActor(response), parseInput(pushRequestSchema, request.body)));
  });
  router.get('/sync/pull', async (request, response) => {
    const {since} = parseInput(pullQuerySchema, request.query);
    response.type('json').send(await pullChanges(context, getActor(response), since));
  });
  router.post('/verifactu/submit', async (request, response) => {
    const {records} = parseInput(submitRequestSchema, request.body);
    response.json(await submitRecords(context, getActor(response), records));
  });
  return router;
}

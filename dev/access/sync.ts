import {createId} from '@trajin/domain';
import {buildCustomer, buildInvoice, buildInvoiceRecord} from '../testing/builders.ts';
import {buildInvalidTransactionItem} from '../testing/pushInvalidTransaction.ts';
import type {AccessCase} from './accessCase.ts';

// The tests in server/src/sync cover each entity inside these requests.
export const SYNC_ACCESS_CASES: AccessCase[] = [
  {
    route: 'POST /sync/push',
    access: 'member',
    prepareRequest: admin => ({body: {epoch: admin.epoch, items: [buildInvalidTransactionItem(admin)]}}),
    otherCompanyStatus: 409,
  },
  {
    route: 'POST /sync/results',
    access: 'member',
    async prepareRequest(admin) {
      const edits = [{baseVersion: 0, row: buildCustomer({id: createId()})}];
      const item = {...buildInvalidTransactionItem(admin), entity: 'customers', payload: {edits}};
      await admin.sendRequest('POST', '/sync/push', {epoch: admin.epoch, items: [item]});
      return {body: {itemIds: [item.id]}, privateText: item.id};
    },
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /sync/recovery',
    access: 'member',
    prepareRequest: admin => ({body: {epoch: admin.epoch, copies: []}}),
    otherCompanyStatus: 409,
  },
  {
    route: 'GET /sync/pull',
    access: 'member',
    prepareRequest: admin => ({privateText: admin.account.email}),
    otherCompanyStatus: 200,
  },
  {
    route: 'POST /verifactu/submit',
    access: 'member',
    prepareRequest: () => ({body: {records: [buildInvoiceRecord(buildInvoice())]}}),
    otherCompanyStatus: 200,
  },
];

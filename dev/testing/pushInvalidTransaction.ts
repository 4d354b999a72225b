import {createId, type SyncItem} from '@trajin/domain';
import type {TestMember} from './testServer.ts';

/** Returns a payment that matches no schema, which the server quarantines. */
export function buildInvalidTransactionItem({installation, user}: TestMember): SyncItem {
  return {
    id: createId(),
    installationId: installation.id,
    sequence: 1,
    userId: user.id,
    entity: 'payments',
    recordId: createId(),
    op: 'upsert',
    payload: {payment: {amount: 'ten'}},
    createdAt: new Date().toISOString(),
  };
}

/** Returns the ID of the quarantined sync item. */
export async function pushInvalidTransaction(member: TestMember): Promise<string> {
  const item = buildInvalidTransactionItem(member);
  await member.sendRequest('post', '/sync/push', {epoch: member.epoch, items: [item]});
  return item.id;
}

import {applyDocumentEffect, listRemainingLines, type DocumentState, type DocumentWithState} from '@trajin/domain';
import {saveRows} from '../../database/syncedRows.ts';
import {storeServerTransactions} from '../../sync/workingSetStorage.ts';
import type {RunScope} from '../context.ts';
import {findUnexportedEffects} from '../export/exportQueue.ts';
import {findDocuments} from '../findDocuments.ts';
import {findOpenDocumentIds} from '../links.ts';
import {writeInChunks, type ImportResult} from './importStep.ts';
import {createImportedCancellation} from './invoiceTransactions.ts';

/** Closes the orders that the office has delivered or cancelled, so that they no longer reserve stock or fall due. */
export async function importOrders(run: RunScope): Promise<ImportResult> {
  const orderIds = await findOpenDocumentIds(run, 'order');
  const closedOrders = await run.connector.findClosedOrders([...orderIds.keys()]);
  const outcomes = closedOrders.map(({externalId, outcome}) => ({id: orderIds.get(externalId)!, outcome}));

  await writeInChunks(run, outcomes, async (scope, chunk) => {
    const {documentIds: unexportedIds} = await findUnexportedEffects(scope);
    const orders = await findDocuments(
      scope,
      chunk.map(({id}) => id),
    );
    const changes = chunk.filter(({id}) => orders.get(id)!.state.isOpen && !unexportedIds.has(id));
    const listIds = (outcome: string): string[] =>
      changes.filter(change => change.outcome === outcome).map(({id}) => id);

    await storeServerTransactions(
      scope,
      listIds('cancelled').map(id => ({cancellation: createImportedCancellation(scope, id)})),
    );
    await saveRows(
      scope,
      'documentStates',
      listIds('delivered').map(id => consumeRemainingLines(orders.get(id)!)),
    );
    return changes.length;
  });
  return {problems: []};
}

function consumeRemainingLines(order: DocumentWithState): DocumentState {
  const consumedQuantities = Object.fromEntries(
    listRemainingLines(order.document, order.state).map(line => [line.id, line.qty]),
  );
  return applyDocumentEffect(order, {documentId: order.document.id, consumedQuantities});
}

import {getReversalFields, type Language} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {ServiceContext} from '../serviceContext.ts';
import {getStatement} from '../statements/getStatement.ts';
import {getWorkspace} from '../workspace.ts';
import {buildDocumentPrintout} from './documentPrintout.ts';
import {isDuplicatePrint} from './duplicates.ts';
import {buildPaymentPrintout} from './paymentPrintout.ts';
import type {Printout, PrintTarget} from './printout.ts';
import {createPrintoutContext, type PrintoutContext} from './printoutContext.ts';
import {buildSettlementPrintout} from './settlementPrintout.ts';
import {buildStatementPrintout} from './statementPrintout.ts';

export interface PrintoutOptions {
  language: Language;
  /** Only paper is marked as a duplicate. A file is the same original however often it is opened or sent. */
  medium: 'paper' | 'file';
}

export async function loadPrintout(
  {database, userId}: ServiceContext,
  target: PrintTarget,
  {language, medium}: PrintoutOptions,
): Promise<Printout> {
  const {repositories} = database;
  const workspace = await getWorkspace(repositories, userId);
  const context = createPrintoutContext(workspace, language);
  switch (target.kind) {
    case 'document': {
      const {document, state} = await repositories.documents.getById(target.id);
      const records = await repositories.records.listByInvoice(target.id);
      const isDuplicate =
        medium === 'paper' && (await isDuplicatePrint(repositories, document, workspace.installation));
      return buildDocumentPrintout(context, {document, state, taxQrPayload: records.at(0)?.qrPayload, isDuplicate});
    }
    case 'payment':
      return loadPaymentPrintout(repositories, context, target.id);
    case 'statement': {
      const customer = await repositories.rows.getById('customers', target.id);
      // One transaction, so that a pull cannot change the balance after the movements are read.
      const statement = await database.runTransaction(transaction =>
        getStatement(transaction, target.id, target.period),
      );
      return buildStatementPrintout(context, customer, statement);
    }
    case 'settlement': {
      const settlement = await repositories.rows.getById('settlements', target.id);
      const seller = await repositories.rows.getById('users', settlement.userId);
      return buildSettlementPrintout(context, settlement, seller.name);
    }
  }
}

async function loadPaymentPrintout(
  {rows}: Repositories,
  context: PrintoutContext,
  paymentId: string,
): Promise<Printout> {
  const payment = await rows.getById('payments', paymentId);
  const customer = await rows.findById('customers', payment.customerId);
  const seller = await rows.findById('users', payment.userId);
  const reversal = await rows.findById('payments', getReversalFields(payment).id);
  return buildPaymentPrintout(context, {
    payment,
    customer,
    sellerName: seller?.name ?? null,
    isReversed: reversal !== null,
  });
}

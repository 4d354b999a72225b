import {roundCents, sumCents} from '../fakeErp.ts';
import type {Json} from '../fakeServer.ts';
import {listCreatedValues, UserError, type OdooDatabase} from './database.ts';

/** Rounds each tax once per document, as `round_globally` does. */
export function calculateTotals(database: OdooDatabase, lines: Json[]): {netTotal: number; grossTotal: number} {
  const nets = lines.map(line =>
    roundCents((line.quantity ?? line.product_uom_qty) * line.price_unit * (1 - (line.discount ?? 0) / 100)),
  );
  const taxAmounts = database.listRecords('account.tax').map(tax => {
    const taxedNets = nets.filter((_net, index) =>
      (lines[index].tax_ids ?? lines[index].tax_id)[0][2].includes(tax.id),
    );
    return roundCents((sumCents(taxedNets) * tax.amount) / 100);
  });
  return {netTotal: sumCents(nets), grossTotal: sumCents([...nets, ...taxAmounts])};
}

/** Only the receivable lines of a journal entry are kept. */
export function createMove(database: OdooDatabase, values: Json): Json {
  const invoiceLines = listCreatedValues(values.invoice_line_ids);
  if (invoiceLines.some(line => !line.product_id)) {
    throw new UserError('Missing required account on accountable line.');
  }
  const sign = values.move_type === 'out_refund' ? -1 : 1;
  const {netTotal, grossTotal} = calculateTotals(database, invoiceLines);
  const lines =
    values.move_type === 'entry'
      ? listCreatedValues(values.line_ids)
      : [{partner_id: database.getRecord('res.partner', values.partner_id).id, balance: sign * grossTotal}];
  const totals = {amount_untaxed_signed: sign * netTotal, amount_total_signed: sign * grossTotal};
  const move = database.insertRecord('account.move', {
    ...values,
    ...totals,
    state: 'draft',
    commercial_partner_id: values.partner_id,
  });
  lines.forEach(line =>
    database.insertRecord('account.move.line', {
      ...line,
      move_id: move.id,
      account_id: 1,
      account_type: 'asset_receivable',
    }),
  );
  updateResiduals(database);
  return move;
}

function listLines(database: OdooDatabase, ...moveIds: number[]): Json[] {
  return database.searchRecords('account.move.line', [['move_id', 'in', moveIds]]);
}

function updateResiduals(database: OdooDatabase): void {
  for (const line of database.listRecords('account.move.line')) {
    const sumPartials = (side: string): number =>
      sumCents(
        database.searchRecords('account.partial.reconcile', [[side, '=', line.id]]).map(partial => partial.amount),
      );
    const move = database.getRecord('account.move', line.move_id);
    const residual = roundCents(line.balance - sumPartials('debit_move_id') + sumPartials('credit_move_id'));
    Object.assign(line, {amount_residual: residual, parent_state: move.state});
    Object.assign(move, {amount_residual_signed: residual, payment_state: residual === 0 ? 'paid' : 'not_paid'});
  }
}

export function postMove(database: OdooDatabase, move: Json): void {
  if (move.state !== 'draft') {
    throw new UserError(`The entry ${move.name} must be in draft.`);
  }
  if (
    move.name &&
    database.searchRecords('account.move', [
      ['name', '=', move.name],
      ['state', '=', 'posted'],
    ]).length > 0
  ) {
    throw new UserError('Another entry with the same name already exists.');
  }
  move.state = 'posted';
  updateResiduals(database);
  if (move.reversed_entry_id) {
    reconcileMoves(database, move.id, move.reversed_entry_id);
  }
}

export function cancelMove(database: OdooDatabase, move: Json): void {
  if (move.state === 'cancel') {
    throw new UserError('Only draft journal entries can be cancelled.');
  }
  const lineIds = listLines(database, move.id).map(line => line.id);
  for (const side of ['debit_move_id', 'credit_move_id']) {
    database
      .searchRecords('account.partial.reconcile', [[side, 'in', lineIds]])
      .forEach(partial => (partial.active = false));
  }
  move.state = 'cancel';
  updateResiduals(database);
}

export function reconcileMoves(database: OdooDatabase, ...moveIds: number[]): void {
  reconcileLines(
    database,
    listLines(database, ...moveIds).filter(line => line.amount_residual !== 0),
  );
}

export function reconcileLines(database: OdooDatabase, lines: Json[]): void {
  if (lines.some(line => line.amount_residual === 0)) {
    throw new UserError('You are trying to reconcile some entries that are already reconciled.');
  }
  for (const debit of lines) {
    for (const credit of lines) {
      const amount = Math.min(debit.amount_residual, -credit.amount_residual);
      if (amount > 0) {
        database.insertRecord('account.partial.reconcile', {
          debit_move_id: debit.id,
          credit_move_id: credit.id,
          amount,
        });
        updateResiduals(database);
      }
    }
  }
  updateResiduals(database);
}

export function postPayment(database: OdooDatabase, payment: Json): void {
  const line = {
    partner_id: payment.partner_id,
    balance: payment.payment_type === 'inbound' ? -payment.amount : payment.amount,
  };
  const move = createMove(database, {move_type: 'entry', line_ids: [[0, 0, line]]});
  postMove(database, move);
  Object.assign(payment, {state: 'in_process', move_id: move.id});
}

export function cancelPayment(database: OdooDatabase, payment: Json): void {
  cancelMove(database, database.getRecord('account.move', payment.move_id));
  payment.state = 'canceled';
}

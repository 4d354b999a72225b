import {subtractAmounts, sumAmounts, type DateRange} from '@trajin/domain';
import type {Repositories} from '../../database/repositories/index.ts';
import type {BalanceMovement} from '../../database/repositories/statements.ts';

/** `balance` is what the customer owes after the movement. */
export type StatementEntry = BalanceMovement & {balance: string};

export interface Statement {
  /** The requested period, moved forward where it precedes the history that this device holds. */
  period: DateRange;
  openingBalance: string;
  /** Oldest first. */
  entries: StatementEntry[];
  closingBalance: string;
}

/** Works back from the current balance, so the result does not need the invoices that precede the period. */
export async function getStatement(
  {balances, localState, statements}: Repositories,
  customerId: string,
  requestedPeriod: DateRange,
): Promise<Statement> {
  const period = clampPeriod(requestedPeriod, await localState.getValue('historyStartDate'));
  const movements = await statements.listMovements(customerId, period.startDate);
  const {balance: currentBalance} = await balances.getBalance(customerId);
  const openingBalance = subtractAmounts(currentBalance, sumAmounts(movements.map(movement => movement.amount)));

  const entries: StatementEntry[] = [];
  let balance = openingBalance;
  for (const movement of movements.filter(({date}) => date <= period.endDate)) {
    balance = sumAmounts([balance, movement.amount]);
    entries.push({...movement, balance});
  }
  return {period, openingBalance, entries, closingBalance: balance};
}

function clampPeriod({startDate, endDate}: DateRange, minimumDate: string | null): DateRange {
  const clampDate = (date: string): string => (minimumDate !== null && date < minimumDate ? minimumDate : date);
  return {startDate: clampDate(startDate), endDate: clampDate(endDate)};
}

import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {getDisplayName, type DateRange} from '@trajin/domain';
import {getStatement, type Statement} from '../../services/statements/getStatement.ts';
import {useLocalQuery} from '../core/index.ts';

export function useLedger(customerId: string, period: DateRange): UseQueryResult<Statement & {customerName: string}> {
  return useLocalQuery(
    ['ledger', customerId, period],
    async repositories => ({
      ...(await getStatement(repositories, customerId, period)),
      customerName: getDisplayName(await repositories.rows.getById('customers', customerId)),
    }),
    {placeholderData: keepPreviousData},
  );
}

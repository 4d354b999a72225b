import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {listChainWarnings, type ChainWarning} from '@trajin/domain';
import {correctRecord, type RecordCorrectionInput} from '../../services/verifactu/correctRecord.ts';
import {
  getInvoiceWithHistory,
  listInvoicesToCorrect,
  type InvoiceToCorrect,
  type InvoiceWithHistory,
} from '../../services/verifactu/recordHistory.ts';
import {useLocalQuery, useServiceMutation, useWorkspace} from '../core/index.ts';

export function useInvoiceWithHistory(invoiceId: string): UseQueryResult<InvoiceWithHistory> {
  return useLocalQuery(['invoiceWithHistory', invoiceId], repositories =>
    getInvoiceWithHistory(repositories, invoiceId),
  );
}

export function useInvoicesToCorrect(): UseQueryResult<InvoiceToCorrect[]> {
  const {user} = useWorkspace();
  return useLocalQuery(['invoicesToCorrect', user.role], repositories => listInvoicesToCorrect(repositories, user));
}

export function useChainWarnings(options?: {
  enabled: boolean;
  refetchInterval: number;
}): UseQueryResult<ChainWarning[]> {
  const {installation, company} = useWorkspace();
  return useLocalQuery(
    ['chainWarnings', installation.id, company.taxId],
    async ({records}, {clock}) =>
      listChainWarnings(await records.listLatestRecords(installation.id, company.taxId, 2), clock.getCurrentTime()),
    options,
  );
}

export function useCorrectRecord(): UseMutationResult<void, Error, RecordCorrectionInput> {
  return useServiceMutation(correctRecord);
}

import type {UseMutationResult} from '@tanstack/react-query';
import {getCreditExcess, type ChainWarning, type CreditPosition} from '@trajin/domain';
import {saveRecipient, type RecipientInput} from '../../services/editor/saveRecipient.ts';
import {useLocalQuery, useServiceMutation, useWorkspace} from '../core/index.ts';
import {useChainWarnings} from '../verifactu/useRecords.ts';
import {useEditorState} from './useEditor.ts';

/** Clears the warning soon after the user corrects the clock. */
const CLOCK_CHECK_INTERVAL_MS = 10_000;

/** Null for a walk-in sale, and while it loads. */
export function useCreditPosition(): CreditPosition | null {
  const customer = useEditorState(state => state.data.customer);
  const {data: balance} = useLocalQuery(
    ['editorBalance', customer?.id],
    async ({balances}) => customer && balances.getBalance(customer.id),
  );
  return customer && balance ? {...balance, creditLimit: customer.creditLimit} : null;
}

export function useCreditExcess(): string | null {
  const position = useCreditPosition();
  return useEditorState(
    ({content, totals, data}) =>
      position && getCreditExcess(position, {lines: content.lines, grossTotal: totals.grossTotal}, data.sources),
  );
}

export function useInvoiceChainWarnings(): ChainWarning[] {
  const {company} = useWorkspace();
  const isInvoice = useEditorState(state => state.content.type === 'invoice');
  const {data: warnings} = useChainWarnings({
    enabled: isInvoice && company.verifactu,
    refetchInterval: CLOCK_CHECK_INTERVAL_MS,
  });
  return warnings ?? [];
}

export function useSaveRecipient(): UseMutationResult<void, Error, RecipientInput> {
  return useServiceMutation(saveRecipient);
}

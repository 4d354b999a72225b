import type {UseMutationResult} from '@tanstack/react-query';
import {getCreditExcess, listChainWarnings, type ChainWarning, type CreditPosition} from '@trajin/domain';
import {saveRecipient, type RecipientInput} from '../../services/editor/saveRecipient.ts';
import {useLocalQuery, useServiceMutation, useWorkspace} from '../core/index.ts';
import {useEditorState} from './useEditor.ts';

/** Lets the warning go soon after the user corrects the clock. */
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

export function useChainWarnings(): ChainWarning[] {
  const {company, installation} = useWorkspace();
  const isInvoice = useEditorState(state => state.content.type === 'invoice');
  const {data: warnings} = useLocalQuery(
    ['chainWarnings', installation.id, company.taxId],
    async ({records}, {clock}) =>
      listChainWarnings(await records.listLatestRecords(installation.id, company.taxId, 2), clock.getCurrentTime()),
    {enabled: isInvoice && company.verifactu, refetchInterval: CLOCK_CHECK_INTERVAL_MS},
  );
  return warnings ?? [];
}

export function useSaveRecipient(): UseMutationResult<void, Error, RecipientInput> {
  return useServiceMutation(saveRecipient);
}

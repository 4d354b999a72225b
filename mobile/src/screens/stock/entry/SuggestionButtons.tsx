import {compareDecimals, isPositive} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Section, useConfirm, useSnackbar} from '../../../components/index.ts';
import type {EntryLines} from '../../../hooks/stock/useEntryLines.ts';
import {useSuggestedLines} from '../../../hooks/stock/useStock.ts';
import type {EntryLine, Suggestion} from '../../../services/stock/suggestedLines.ts';

const SUGGESTIONS = {load: ['deliveries', 'lastLoad'], unload: ['vanStock']} as const;

interface SuggestionButtonsProps {
  kind: keyof typeof SUGGESTIONS;
  vanId: string;
  entryLines: EntryLines;
  onApplied(): void;
}

export function SuggestionButtons({kind, vanId, entryLines, onApplied}: SuggestionButtonsProps): ReactNode {
  const {t} = useTranslation('stock');
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const suggestedLines = useSuggestedLines(vanId);

  function replacesTypedQty({product, qty}: EntryLine): boolean {
    const typedQty = entryLines.getQty(product);
    return isPositive(typedQty) && compareDecimals(typedQty, qty) !== 0;
  }

  async function applySuggestion(suggestion: Suggestion): Promise<void> {
    const lines = await suggestedLines.mutateAsync(suggestion);
    if (lines.length === 0) {
      showMessage(t(`noSuggestions.${suggestion}`));
      return;
    }
    const count = lines.filter(replacesTypedQty).length;
    const question = {
      title: t('entry.replaceTitle', {count}),
      message: t('entry.replaceMessage'),
      confirmLabel: t('entry.replace'),
    };
    if (count === 0 || (await confirm(question))) {
      entryLines.upsertLines(lines);
      onApplied();
    }
  }

  return (
    <Section>
      <ButtonRow>
        {SUGGESTIONS[kind].map(suggestion => (
          <Button
            key={suggestion}
            variant="outlined"
            label={t(`suggestions.${suggestion}`)}
            onPress={() => applySuggestion(suggestion).catch(showError)}
          />
        ))}
      </ButtonRow>
    </Section>
  );
}

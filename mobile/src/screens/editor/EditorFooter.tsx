import {compareDecimals, LIMITS} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button, MaxTextScaleContext, Notice, SummaryStrip, TotalsFooter} from '../../components/index.ts';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useEditorState} from '../../hooks/editor/useEditor.ts';
import {useCreditExcess} from '../../hooks/editor/useEditorChecks.ts';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useSubmitActions} from './useEditorExits.ts';

/** The pinned totals and buttons. Above the keyboard only the total stays, which leaves room for the rows. */
export function EditorFooter(): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const {formatAmount} = useFormat();
  const {territory} = useWorkspace().company;
  const {isReadOnly} = useSession();
  const isKeyboardVisible = useIsKeyboardVisible();
  const totals = useEditorState(state => state.totals);
  const isBusy = useEditorState(state => state.status !== 'open');
  const {saveDraft, confirmDocument} = useSubmitActions();

  if (isKeyboardVisible) {
    return (
      <SummaryStrip
        label={t('common:totals.total')}
        value={formatAmount(totals.grossTotal)}
        onPress={Keyboard.dismiss}
      />
    );
  }
  return (
    <>
      <MaxTextScaleContext value={MAX_TEXT_SCALE.topBar}>
        <LimitNotice />
      </MaxTextScaleContext>
      <TotalsFooter totals={totals} territory={territory}>
        <Button variant="secondary" label={t('draft.save')} disabled={isReadOnly || isBusy} onPress={saveDraft} />
        <Button
          variant="confirm"
          label={t('common:actions.confirm')}
          disabled={isReadOnly}
          isLoading={isBusy}
          onPress={confirmDocument}
        />
      </TotalsFooter>
    </>
  );
}

/** It sits by the totals because above the rows it would move them under the user's finger when it appears. */
function LimitNotice(): ReactNode {
  const {t} = useTranslation('editor');
  const {blockOverCreditLimit} = useWorkspace().config;
  const excess = useCreditExcess();
  const limit = LIMITS.maxSimplifiedInvoiceTotal;
  const exceedsSimplifiedLimit = useEditorState(
    ({content, totals}) => content.invoiceType === 'F2' && compareDecimals(totals.grossTotal, limit) > 0,
  );
  if (exceedsSimplifiedLimit) {
    return <Notice isBanner tone="error" message={t('notices.simplifiedLimit', {limit})} />;
  }
  return (
    excess !== null && (
      <Notice isBanner tone={blockOverCreditLimit ? 'error' : 'warning'} message={t('credit.excess', {excess})} />
    )
  );
}

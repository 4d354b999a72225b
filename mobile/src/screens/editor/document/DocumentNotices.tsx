import {listRecipientProblems} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useInvoiceChainWarnings} from '../../../hooks/editor/useEditorChecks.ts';
import {translateErrorCode} from '../../../i18n/translateError.ts';
import {useOpenDialog} from '../dialogs/dialogRequest.ts';

/** The warnings that do not depend on the lines. */
export function DocumentNotices(): ReactNode {
  const {t} = useTranslation(['editor', 'customers']);
  const {environment} = useWorkspace().installation;
  const openDialog = useOpenDialog();
  const chainWarnings = useInvoiceChainWarnings();
  const kind = useEditorState(({content}) => ({type: content.type, invoiceType: content.invoiceType}));
  const customer = useEditorState(state => state.data.customer);
  const hasAutosaveFailed = useEditorState(state => state.hasAutosaveFailed);
  const recipientProblems = listRecipientProblems(kind, customer, environment);
  const recipientMessage =
    customer?.taxId === null && customer.address === null
      ? t('customers:invoiceDataMissing')
      : recipientProblems.map(problem => translateErrorCode(problem.code)).join(' ');
  return (
    <>
      {recipientProblems.length > 0 && (
        <Notice
          isBanner
          tone={recipientProblems.some(problem => problem.isBlocking) ? 'error' : 'warning'}
          message={recipientMessage}
          action={{label: t('recipient.fix'), onPress: () => openDialog({name: 'recipient'})}}
        />
      )}
      {kind.invoiceType === 'F1' && customer?.invoicingMode === 'monthly' && (
        <Notice isBanner message={t('notices.monthlyCustomer')} />
      )}
      {chainWarnings.map(warning => (
        <Notice key={warning} isBanner tone="warning" message={t(`notices.${warning}`)} />
      ))}
      {hasAutosaveFailed && <Notice isBanner tone="error" message={t('notices.autosaveFailed')} />}
    </>
  );
}

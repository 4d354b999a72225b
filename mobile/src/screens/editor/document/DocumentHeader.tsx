import {getDisplayName} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ContextRow} from '../../../components/index.ts';
import {useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useOpenDialog} from '../dialogs/dialogRequest.ts';
import {CreditRow} from './CreditRow.tsx';
import {DocumentNotices} from './DocumentNotices.tsx';

export function DocumentHeader(): ReactNode {
  const type = useEditorState(state => state.content.type);
  return (
    <>
      <CustomerRow />
      <SourceRow />
      {type === 'order' && <DeliveryDateRow />}
      {type === 'deliveryNote' && <SignatureRow />}
      <CreditRow />
      <DocumentNotices />
    </>
  );
}

function CustomerRow(): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const openDialog = useOpenDialog();
  const customer = useEditorState(state => state.data.customer);
  const isWalkIn = useEditorState(({content}) => content.invoiceType === 'F2');
  const canChange = useEditorState(({content}) => content.sourceDocId === null || content.invoiceType === 'F3');
  const placeholder = isWalkIn ? t('common:walkInCustomer') : t('pickers.chooseCustomer');
  return (
    <ContextRow
      icon="account-outline"
      trailingIcon="magnify"
      label={t('customer')}
      value={customer ? getDisplayName(customer) : placeholder}
      onPress={canChange ? () => openDialog({name: 'customer'}) : undefined}
    />
  );
}

function SourceRow(): ReactNode {
  const {t} = useTranslation('editor');
  const source = useEditorState(state => state.data.sources.at(0)?.document);
  return (
    source && (
      <ContextRow
        icon="file-move-outline"
        label={t('source.label')}
        value={t(`source.${source.type}`, {number: source.number})}
      />
    )
  );
}

function DeliveryDateRow(): ReactNode {
  const {t} = useTranslation('editor');
  const openDialog = useOpenDialog();
  const date = useEditorState(state => state.content.deliveryDate);
  return (
    <ContextRow
      icon="truck-outline"
      label={t('delivery.date')}
      value={date === null ? t('delivery.noDate') : t('delivery.dueOn', {date})}
      onPress={() => openDialog({name: 'deliveryDate'})}
    />
  );
}

function SignatureRow(): ReactNode {
  const {t} = useTranslation('editor');
  const openDialog = useOpenDialog();
  const signature = useEditorState(state => state.content.signature);
  const signedText = signature?.signerName
    ? t('signature.signedBy', {name: signature.signerName})
    : t('signature.signed');
  return (
    <ContextRow
      icon="draw"
      trailingIcon={signature ? 'check' : 'chevron-right'}
      label={t('signature.title')}
      value={signature ? signedText : t('signature.unsigned')}
      onPress={() => openDialog({name: 'signature'})}
    />
  );
}

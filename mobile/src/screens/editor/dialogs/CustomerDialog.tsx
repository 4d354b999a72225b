import {canCreateRow, LIMITS} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerPicker} from '../../../components/catalog/index.ts';
import {useSnackbar, type ListRowProps} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useEditor, useEditorState} from '../../../hooks/editor/useEditor.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';
import type {DismissProps} from './dialogRequest.ts';

export function CustomerDialog({onDismiss}: DismissProps): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const editor = useEditor();
  const navigation = useAppNavigation();
  const canAdd = canCreateRow(useWorkspace(), 'customers');
  const {showError} = useSnackbar();
  const allowsWalkIn = useEditorState(({content}) => content.type === 'invoice' && content.sourceDocId === null);

  function selectCustomer(customerId: string | null): void {
    editor.setCustomer(customerId).catch(showError).finally(onDismiss);
  }

  function openCustomerForm(): void {
    onDismiss();
    navigation.push('CustomerForm');
  }

  const walkInRow: ListRowProps = {
    icon: 'walk',
    title: t('common:walkInCustomer'),
    details: [t('walkInHint', {limit: LIMITS.maxSimplifiedInvoiceTotal})],
    onPress: () => selectCustomer(null),
  };
  return (
    <CustomerPicker
      firstRow={allowsWalkIn ? walkInRow : undefined}
      onAdd={canAdd ? openCustomerForm : undefined}
      onSelect={customer => selectCustomer(customer.id)}
      onDismiss={onDismiss}
    />
  );
}

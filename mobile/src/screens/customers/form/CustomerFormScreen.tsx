import {canCreateRow, canEditField, getDisplayName} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormBody,
  Notice,
  QueryState,
  Screen,
  Section,
  useConfirm,
  useLayout,
  useSnackbar,
} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useDeleteCustomer, useEditedCustomer, useSaveCustomer} from '../../../hooks/customers/useCustomers.ts';
import type {ScreenName, ScreenProps} from '../../../navigation/types.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';
import type {EditedCustomer} from '../../../services/customers/saveCustomer.ts';
import {ContactFields, IdentityFields, TermsFields} from './CustomerFields.tsx';
import {useCustomerForm} from './useCustomerForm.ts';

export function CustomerFormScreen({route}: ScreenProps<'CustomerForm'>): ReactNode {
  const {t} = useTranslation('customers');
  const customerId = route.params?.customerId;
  return (
    <Screen title={customerId ? t('form.editTitle') : t('form.newTitle')}>
      <QueryState query={useEditedCustomer(customerId)}>
        {customer => <CustomerForm initialCustomer={customer} isNew={!customerId} />}
      </QueryState>
    </Screen>
  );
}

function CustomerForm({initialCustomer, isNew}: {initialCustomer: EditedCustomer; isNew: boolean}): ReactNode {
  const {t} = useTranslation(['customers', 'common']);
  const navigation = useAppNavigation();
  const {isTwoPane} = useLayout();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const saveMutation = useSaveCustomer();
  const deleteMutation = useDeleteCustomer();
  // The edit keeps the version that it started from, so the server detects a change that is pulled meanwhile.
  const [customer] = useState(initialCustomer);
  const getPreviousScreen = (): ScreenName | undefined => navigation.getState().routes.at(-2)?.name;

  const form = useCustomerForm(customer, isNew, async input => {
    await saveMutation.mutateAsync({...customer, ...input});
    if (isNew && getPreviousScreen() === 'DocumentEditor') {
      navigation.popTo('DocumentEditor', {addedCustomerId: customer.id}, {merge: true});
    } else if (!isNew || getPreviousScreen() !== 'CustomerList') {
      navigation.goBack();
    } else if (isTwoPane) {
      navigation.popTo('CustomerList', {selectedCustomerId: customer.id});
    } else {
      navigation.replace('CustomerDetail', {customerId: customer.id});
    }
  });

  function leaveDeletedCustomer(): void {
    showMessage(t('form.deleted'));
    if (getPreviousScreen() === 'CustomerList') {
      navigation.popTo('CustomerList', {selectedCustomerId: undefined});
    } else {
      navigation.pop(getPreviousScreen() === 'CustomerDetail' ? 2 : 1);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle', {name: getDisplayName(customer)}),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(customer.id, {onSuccess: leaveDeletedCustomer, onError: showError});
    }
  }

  const isDeleting = deleteMutation.isPending || deleteMutation.isSuccess;
  return (
    <FormBody
      form={{...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleting}}
      isSubmitDisabled={isDeleting || (isNew && !canCreateRow(workspace, 'customers'))}>
      {form.hasReadOnlyFields && (
        <Section>
          <Notice
            icon="lock-outline"
            message={workspace.company.mode === 'erp' ? t('form.readOnlyErp') : t('form.readOnlySeller')}
          />
        </Section>
      )}
      <IdentityFields form={form} isNew={isNew} />
      <ContactFields form={form} />
      <TermsFields form={form} />
      {!isNew && canEditField(workspace, 'customers', 'deleted') && (
        <Section>
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('form.delete')}
            isLoading={isDeleting}
            onPress={confirmDeletion}
          />
        </Section>
      )}
    </FormBody>
  );
}

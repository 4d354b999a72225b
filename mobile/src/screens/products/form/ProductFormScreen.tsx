import {canEditField} from '@trajin/domain';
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
  useSnackbar,
} from '../../../components/index.ts';
import {useWorkspace} from '../../../hooks/core/index.ts';
import {useDeleteProduct, useEditedProduct, useSaveProduct} from '../../../hooks/products/useProducts.ts';
import type {ScreenName, ScreenProps} from '../../../navigation/types.ts';
import {useAppNavigation} from '../../../navigation/useAppNavigation.ts';
import type {EditedProduct} from '../../../services/products/saveProduct.ts';
import {MainFields, OptionalFields} from './ProductFields.tsx';
import {useProductForm} from './useProductForm.ts';

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>): ReactNode {
  const {t} = useTranslation('products');
  const productId = route.params?.productId;
  return (
    <Screen title={productId ? t('form.editTitle') : t('form.newTitle')}>
      <QueryState query={useEditedProduct(productId)}>
        {product => <ProductForm initialProduct={product} isNew={!productId} />}
      </QueryState>
    </Screen>
  );
}

function ProductForm({initialProduct, isNew}: {initialProduct: EditedProduct; isNew: boolean}): ReactNode {
  const {t} = useTranslation(['products', 'common']);
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const saveMutation = useSaveProduct();
  const deleteMutation = useDeleteProduct();
  // The edit keeps the version that it started from, so the server detects a change that is pulled meanwhile.
  const [product] = useState(initialProduct);
  const getPreviousScreen = (): ScreenName | undefined => navigation.getState().routes.at(-2)?.name;

  const form = useProductForm(product, isNew, async changes => {
    await saveMutation.mutateAsync({...product, ...changes});
    if (getPreviousScreen() === 'ProductList') {
      navigation.popTo('ProductList', {selectedProductId: product.id});
    } else {
      navigation.goBack();
    }
  });

  function leaveDeletedProduct(): void {
    showMessage(t('form.deleted'));
    if (getPreviousScreen() === 'ProductList') {
      navigation.popTo('ProductList', {selectedProductId: undefined});
    } else {
      navigation.pop(getPreviousScreen() === 'ProductDetail' ? 2 : 1);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle', {name: product.name}),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(product.id, {onSuccess: leaveDeletedProduct, onError: showError});
    }
  }

  const canDelete = canEditField(workspace, 'products', 'deleted');
  const isDeleting = deleteMutation.isPending || deleteMutation.isSuccess;
  return (
    <FormBody
      form={{...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleting}}
      isSubmitDisabled={isDeleting || form.editableFields.length === 0}>
      {!canDelete && (
        <Section>
          <Notice
            icon="lock-outline"
            message={workspace.user.role === 'admin' ? t('form.readOnlyErp') : t('form.readOnlySeller')}
          />
        </Section>
      )}
      <MainFields form={form} isNew={isNew} />
      <OptionalFields form={form} />
      {!isNew && canDelete && (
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

import {listEditableProductFields, type Product} from '@trajin/domain';
import {useTranslation} from 'react-i18next';
import type {IconButtonProps} from '../../components/index.ts';
import {useSession, useWorkspace} from '../../hooks/core/index.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** False if the user can change nothing of `product`. */
export function useEditAction(product: Product | undefined): IconButtonProps | false {
  const {t} = useTranslation('products');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const {isReadOnly} = useSession();
  if (!product || product.deleted || listEditableProductFields(workspace, false).length === 0) {
    return false;
  }
  return {
    icon: 'pencil-outline',
    label: t('form.editTitle'),
    disabled: isReadOnly,
    onPress: () => navigation.navigate('ProductForm', {productId: product.id}),
  };
}

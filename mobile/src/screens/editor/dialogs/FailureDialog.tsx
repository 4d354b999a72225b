import {InsufficientStockError} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog, ErrorNotice, ExpandableList, StatusCard} from '../../../components/index.ts';
import type {DismissProps} from './dialogRequest.ts';

export interface FailureDialogProps extends DismissProps {
  title: string;
  error: unknown;
}

export function FailureDialog({title, error, onDismiss}: FailureDialogProps): ReactNode {
  const {t} = useTranslation(['editor', 'common']);
  const shortItems = error instanceof InsufficientStockError ? error.details.items : [];
  return (
    <Dialog
      title={shortItems.length > 0 ? t('line.short') : title}
      onDismiss={onDismiss}
      actions={[{label: t('common:form.keepEditing'), onPress: onDismiss}]}>
      <ExpandableList
        rows={shortItems}
        renderRow={({productId, description, sku, unit, requiredQty, availableQty}) => (
          <StatusCard
            key={productId}
            title={description}
            details={[
              sku,
              t('shortItem.required', {qty: requiredQty, unit}),
              t('shortItem.available', {qty: availableQty, unit}),
            ]}
          />
        )}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}

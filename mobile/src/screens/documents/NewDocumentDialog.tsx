import {LIMITS} from '@trajin/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DialogFrame, ListRow, ScrollBody} from '../../components/index.ts';
import type {StackParams} from '../../navigation/types.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

const CUSTOMER_DOCUMENTS = [
  {type: 'order', icon: 'clipboard-text-outline'},
  {type: 'deliveryNote', icon: 'truck-outline'},
  {type: 'invoice', icon: 'file-document-outline'},
] as const;

export interface NewDocumentDialogProps {
  /** Without it, the editor asks for the customer. */
  customerId: string | undefined;
  onDismiss(): void;
}

export function NewDocumentDialog({customerId, onDismiss}: NewDocumentDialogProps): ReactNode {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();

  function openEditor(params: StackParams['DocumentEditor']): void {
    onDismiss();
    navigation.navigate('DocumentEditor', params);
  }

  return (
    <DialogFrame title={t('creation.title')} onDismiss={onDismiss}>
      <ScrollBody>
        {CUSTOMER_DOCUMENTS.map(({type, icon}) => (
          <ListRow
            key={type}
            icon={icon}
            title={t(`creation.${type}`)}
            details={[t(`creation.hints.${type}`)]}
            onPress={() => openEditor({type, customerId})}
          />
        ))}
        <ListRow
          icon="cash-register"
          title={t('creation.walkInSale')}
          details={[t('creation.hints.walkInSale', {limit: LIMITS.maxSimplifiedInvoiceTotal})]}
          onPress={() => openEditor({type: 'invoice', isWalkIn: true})}
        />
      </ScrollBody>
    </DialogFrame>
  );
}

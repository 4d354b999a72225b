import {useTranslation} from 'react-i18next';
import type {IconButtonProps} from '../../components/index.ts';
import {usePrintActions} from '../printing/usePrintActions.ts';

/** The top bar's Save and Share for a document. There are none for a null `documentId`. */
export function usePdfActions(documentId: string | null): IconButtonProps[] {
  const {t} = useTranslation(['printing', 'common']);
  const {share, save, isSharing} = usePrintActions();
  if (documentId === null) {
    return [];
  }
  const target = {kind: 'document', id: documentId} as const;
  return [
    {icon: 'tray-arrow-down', label: t('actions.savePdf'), disabled: isSharing, onPress: () => save(target)},
    {
      icon: 'share-variant-outline',
      label: t('common:actions.share'),
      disabled: isSharing,
      onPress: () => share(target),
    },
  ];
}

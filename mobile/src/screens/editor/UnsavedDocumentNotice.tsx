import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/index.ts';
import {useUnsavedDocuments} from '../../hooks/editor/useUnsavedDocuments.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';

/** Offers to resume each document that was being edited when the app stopped. */
export function UnsavedDocumentNotice(): ReactNode {
  const {t} = useTranslation('editor');
  const navigation = useAppNavigation();
  return useUnsavedDocuments().map(({content, customerName, grossTotal}) => (
    <Notice
      key={content.id}
      isBanner
      tone="warning"
      icon="file-restore-outline"
      title={t(`unsaved.titles.${content.type}`)}
      message={t('unsaved.summary', {
        customer: customerName ?? t('unsaved.noCustomer'),
        count: content.lines.length,
        total: grossTotal,
      })}
      action={{label: t('unsaved.resume'), onPress: () => navigation.navigate('DocumentEditor', {draftId: content.id})}}
    />
  ));
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, useLayout} from '../../components/index.ts';
import {useDocumentDetail} from '../../hooks/documents/useDocument.ts';
import {getDocumentTitle} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {DocumentView} from './DocumentView.tsx';
import {usePdfActions} from './usePdfActions.ts';

export function DocumentDetailScreen({route}: ScreenProps<'DocumentDetail'>): ReactNode {
  const {documentId} = route.params;
  const {t} = useTranslation('documents');
  const {language} = useFormat();
  const {isTwoPane} = useLayout();
  const detail = useDocumentDetail(documentId).data;
  const actions = usePdfActions(detail ? documentId : null);
  return (
    <Screen title={detail ? getDocumentTitle(detail.document, language) : t('detail.title')} actions={actions}>
      <DocumentView documentId={documentId} isWide={isTwoPane} />
    </Screen>
  );
}

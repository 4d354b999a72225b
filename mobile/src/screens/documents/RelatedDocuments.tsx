import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExpandableList, ListRow, SectionHeading} from '../../components/index.ts';
import {getDocumentTitle} from '../../i18n/documentTexts.ts';
import {useFormat} from '../../i18n/useFormat.ts';
import {useAppNavigation} from '../../navigation/useAppNavigation.ts';
import type {DocumentDetail} from '../../services/documents/getDocumentDetail.ts';
import {useDocumentRows} from './useDocumentRows.ts';

export interface RelatedDocumentsProps {
  detail: DocumentDetail;
}

export function RelatedDocuments({detail: {document, derivedDocuments}}: RelatedDocumentsProps): ReactNode {
  const {t} = useTranslation(['documents', 'common']);
  const {language, formatAmount, formatDate} = useFormat();
  const {getBadge} = useDocumentRows();
  const navigation = useAppNavigation();
  return (
    <>
      {document.sources.length > 0 && <SectionHeading title={t('detail.sources')} icon="arrow-top-left" />}
      <ExpandableList
        rows={document.sources}
        renderRow={({id, number, date, type}) => (
          <ListRow
            key={id}
            title={number}
            details={[formatDate(date), t(`common:documentTypes.${type}`)]}
            hasChevron
            onPress={() => navigation.push('DocumentDetail', {documentId: id})}
          />
        )}
      />
      {derivedDocuments.length > 0 && <SectionHeading title={t('detail.derivedDocuments')} icon="arrow-bottom-right" />}
      {derivedDocuments.map(summary => (
        <ListRow
          key={summary.id}
          title={summary.number!}
          amount={formatAmount(summary.grossTotal)}
          details={[formatDate(summary.date), getDocumentTitle(summary, language)]}
          badge={getBadge(summary)}
          hasChevron
          onPress={() => navigation.push('DocumentDetail', {documentId: summary.id})}
        />
      ))}
    </>
  );
}

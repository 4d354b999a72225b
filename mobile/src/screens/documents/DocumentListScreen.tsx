import type {DocumentFilter, DocumentSummary} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Section,
  TwoPane,
  useLayout,
  type EmptyStateProps,
} from '../../components/index.ts';
import {useDocumentList} from '../../hooks/documents/useDocumentList.ts';
import type {ScreenProps} from '../../navigation/types.ts';
import {ArchiveDialog} from './ArchiveDialog.tsx';
import {DocumentFilters} from './DocumentFilters.tsx';
import {DocumentView} from './DocumentView.tsx';
import {NewDocumentDialog} from './NewDocumentDialog.tsx';
import {useDocumentRows} from './useDocumentRows.ts';
import {usePdfActions} from './usePdfActions.ts';

export function DocumentListScreen({route, navigation}: ScreenProps<'DocumentList'>): ReactNode {
  const {t} = useTranslation('documents');
  const {isTwoPane, isLargeText} = useLayout();
  const {getRowProps} = useDocumentRows();
  const [filter, setFilter] = useState<DocumentFilter>({customerId: route.params?.customerId});
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [openDialog, setOpenDialog] = useState<'creation' | 'archive' | null>(null);
  const query = useDocumentList(filter);
  const shownId = isTwoPane ? selectedId : null;
  const pdfActions = usePdfActions(shownId);

  function changeFilter(changes: DocumentFilter): void {
    setFilter({...filter, ...changes});
  }

  function openDocument({id, status}: DocumentSummary): void {
    setOpenDialog(null);
    if (status === 'draft') {
      navigation.navigate('DocumentEditor', {draftId: id});
    } else if (isTwoPane) {
      setSelectedId(id);
    } else {
      navigation.navigate('DocumentDetail', {documentId: id});
    }
  }

  const creationAction = {icon: 'plus', label: t('creation.title'), onPress: () => setOpenDialog('creation')} as const;
  const emptyState: EmptyStateProps = Object.values(filter).some(Boolean)
    ? {
        icon: 'filter-outline',
        title: t('list.noMatches'),
        action: {label: t('list.clearFilters'), variant: 'outlined', onPress: () => setFilter({})},
      }
    : {
        icon: 'file-document-outline',
        title: t('list.empty'),
        message: t('list.emptyHint'),
        action: {...creationAction, label: t('list.createFirst')},
      };
  // With large text the filters scroll with the rows, which would otherwise have no room.
  const filters = <DocumentFilters filter={filter} onChange={changeFilter} />;

  const list = (
    <>
      {!isLargeText && filters}
      <SearchField
        label={t('list.search')}
        value={filter.searchText ?? ''}
        onChange={searchText => changeFilter({searchText})}
      />
      <PagedList
        query={query}
        getKey={summary => `${summary.id}:${summary.number}`}
        renderRow={summary => (
          <ListRow
            {...getRowProps(summary)}
            isSelected={summary.id === shownId}
            onPress={() => openDocument(summary)}
          />
        )}
        searchText={filter.searchText}
        empty={emptyState}
        header={isLargeText ? filters : undefined}
        footer={
          <Section>
            <Button
              variant="text"
              icon="cloud-search-outline"
              label={t('archive.open')}
              onPress={() => setOpenDialog('archive')}
            />
          </Section>
        }
      />
    </>
  );
  const detail = shownId ? (
    <DocumentView key={shownId} documentId={shownId} isWide={false} />
  ) : (
    <EmptyState icon="text-box-search-outline" title={t('list.noSelection')} />
  );

  return (
    <Screen title={t('list.title')} actions={[...pdfActions, creationAction]}>
      <TwoPane left={list} right={detail} />
      {openDialog === 'creation' && (
        <NewDocumentDialog customerId={filter.customerId} onDismiss={() => setOpenDialog(null)} />
      )}
      {openDialog === 'archive' && (
        <ArchiveDialog filter={filter} onSelect={openDocument} onDismiss={() => setOpenDialog(null)} />
      )}
    </Screen>
  );
}

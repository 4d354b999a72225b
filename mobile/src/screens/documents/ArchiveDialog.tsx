import {HISTORY_DAYS, type DocumentFilter, type DocumentSummary} from '@trajin/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, PickerDialog} from '../../components/index.ts';
import {useArchiveSearch} from '../../hooks/documents/useDocumentList.ts';
import {useDebouncedText} from '../../hooks/useDebouncedText.ts';
import {useDocumentRows} from './useDocumentRows.ts';

export interface ArchiveDialogProps {
  /** The filter of the list. The dialog edits its own copy of the search text. */
  filter: DocumentFilter;
  onSelect(summary: DocumentSummary): void;
  onDismiss(): void;
}

export function ArchiveDialog({filter, ...dialogProps}: ArchiveDialogProps): ReactNode {
  const {t} = useTranslation('documents');
  const {getRowProps} = useDocumentRows();
  const [searchText, setSearchText] = useState(filter.searchText ?? '');
  const query = useArchiveSearch({...filter, searchText: useDebouncedText(searchText)});
  return (
    <PickerDialog<DocumentSummary>
      {...dialogProps}
      title={t('archive.title')}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={query}
      getKey={summary => summary.id}
      getRowProps={getRowProps}
      header={<Notice isBanner icon="cloud-outline" message={t('archive.hint', {dayCount: HISTORY_DAYS})} />}
      empty={{icon: 'archive-outline', title: t('list.noMatches')}}
    />
  );
}

import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {ARCHIVE_PAGE_SIZE, type DocumentFilter, type DocumentSummary} from '@trajin/domain';
import {useMemo} from 'react';
import {searchArchive} from '../../api/documentsApi.ts';
import {useLocalQuery, usePagedQuery, useServiceContext, useWorkspace, type PagedQuery} from '../core/index.ts';

/** The user's drafts, followed by the confirmed documents that the device holds. */
export function useDocumentList(filter: DocumentFilter): PagedQuery<DocumentSummary> {
  const {user, company} = useWorkspace();
  const documents = usePagedQuery(['documentList', filter], ({documentLists}, page) =>
    documentLists.listDocuments(filter, page),
  );
  const drafts = useLocalQuery(
    ['draftList', filter],
    ({documentLists}) => documentLists.listDrafts(filter, user.id, company.timeZone),
    {placeholderData: keepPreviousData},
  );
  const rows = useMemo(() => [...(drafts.data ?? []), ...documents.rows], [drafts.data, documents.rows]);
  return {
    rows,
    isPending: documents.isPending || drafts.isPending,
    error: documents.error ?? drafts.error,
    loadMore: documents.loadMore,
    refetch: () => Promise.all([documents.refetch(), drafts.refetch()]),
  };
}

/** Searches the server for documents that are older than the history of a device. */
export function useArchiveSearch(filter: DocumentFilter): PagedQuery<DocumentSummary> {
  const {api, userId} = useServiceContext();
  const {data, isPending, error, hasNextPage, isFetching, fetchNextPage, refetch} = useInfiniteQuery({
    queryKey: ['archiveSearch', userId, filter],
    queryFn: ({pageParam}) => searchArchive(api, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < ARCHIVE_PAGE_SIZE ? null : lastOffset + ARCHIVE_PAGE_SIZE,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const rows = useMemo(() => data?.pages.flat() ?? [], [data]);
  return {rows, isPending, error, refetch, loadMore: () => hasNextPage && !isFetching && fetchNextPage()};
}

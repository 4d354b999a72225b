import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Repositories} from '../../database/repositories/index.ts';
import type {PageRequest} from '../../database/tables.ts';
import type {ServiceContext} from '../../services/serviceContext.ts';
import {LOCAL_QUERY_KEY} from './RuntimeProvider.tsx';
import {useServiceContext} from './useSession.ts';

const SERVER_QUERY_KEY = 'server';
const PAGE_SIZE = 50;
// Reading SQLite is fast, and a cached result would open a form with values from before the latest change.
const LOCAL_QUERY_OPTIONS = {staleTime: Infinity, gcTime: 0};

type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'placeholderData'>;

/** Reads the device's database, and again after every local write and pull. `read` must not return undefined. */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (repositories: Repositories, context: ServiceContext) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    ...options,
    queryKey: [LOCAL_QUERY_KEY, context.userId, ...key],
    queryFn: () => read(context.database.repositories, context),
  });
}

export interface PagedQuery<Row> {
  rows: Row[];
  isPending: boolean;
  error: Error | null;
  loadMore(): void;
  refetch(): void;
}

/** As useLocalQuery, one page at a time. The previous rows stay on screen while a changed `key` loads. */
export function usePagedQuery<Row>(
  key: QueryKey,
  readPage: (repositories: Repositories, page: PageRequest, context: ServiceContext) => Promise<Row[]>,
): PagedQuery<Row> {
  const context = useServiceContext();
  const {data, isPending, error, hasNextPage, isFetching, fetchNextPage, refetch} = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_KEY, context.userId, ...key],
    queryFn: ({pageParam}) => readPage(context.database.repositories, {offset: pageParam, limit: PAGE_SIZE}, context),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) => (lastPage.length < PAGE_SIZE ? null : lastOffset + PAGE_SIZE),
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat() ?? [], [data]);
  return {rows, isPending, error, refetch, loadMore: () => hasNextPage && !isFetching && fetchNextPage()};
}

/** Reads from the server, and again after every successful useServerMutation. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: (context: ServiceContext) => Promise<Data>,
  options?: QueryOptions<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    gcTime: 0,
    ...options,
    queryKey: [SERVER_QUERY_KEY, context.userId, ...key],
    queryFn: () => fetchData(context),
  });
}

/** Runs a use case. Local queries refresh by themselves after its write. */
export function useServiceMutation<Result, Input = void>(
  run: (context: ServiceContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useServiceContext();
  return useMutation({mutationFn: (input: Input) => run(context, input)});
}

/** Runs a request that changes data on the server, then refreshes the server queries and starts a sync. */
export function useServerMutation<Result, Input = void>(
  send: (context: ServiceContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useServiceMutation(async (context, input: Input) => {
    const result = await send(context, input);
    await Promise.all([queryClient.invalidateQueries({queryKey: [SERVER_QUERY_KEY]}), context.notifyLocalWrite()]);
    return result;
  });
}

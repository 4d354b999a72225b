import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, type EmptyStateProps} from '../feedback/EmptyState.tsx';
import {ErrorState, LoadingState} from '../feedback/QueryState.tsx';

/** The result of `usePagedQuery`, or `{rows}` for rows that are already in memory. */
export interface ListQuery<Row> {
  rows: readonly Row[];
  isPending?: boolean;
  error?: unknown;
  refetch?(): unknown;
  loadMore?(): void;
}

export interface PagedListProps<Row> {
  query: ListQuery<Row>;
  getKey(row: Row): string;
  renderRow(row: Row, index: number): ReactElement;
  empty: EmptyStateProps;
  /** While it is not blank, an empty list says "No results" instead of `empty`. */
  searchText?: string;
  /** `header` and `footer` scroll with the rows. */
  header?: ReactElement;
  footer?: ReactElement;
}

// FlashList's default keeps the visible rows in position, which would hide a new first row.
const SCROLL_ANCHORING = {disabled: true};

export function PagedList<Row>({
  query,
  getKey,
  renderRow,
  empty,
  searchText = '',
  header,
  footer,
}: PagedListProps<Row>): ReactNode {
  const {t} = useTranslation();
  const noResults: EmptyStateProps = {
    icon: 'magnify',
    title: t('search.noResults'),
    message: t('search.noResultsHint'),
  };
  const placeholder = query.isPending ? <LoadingState /> : <EmptyState {...(searchText.trim() ? noResults : empty)} />;
  return (
    <View style={styles.list}>
      <FlashList
        data={query.rows}
        keyExtractor={getKey}
        renderItem={({item, index}) => renderRow(item, index)}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={header}
        ListEmptyComponent={query.error ? null : placeholder}
        ListFooterComponent={query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});

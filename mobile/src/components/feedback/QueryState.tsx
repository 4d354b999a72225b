import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACING} from '../../constants/spacing.ts';
import {translateError} from '../../i18n/translateError.ts';
import {ScrollBody} from '../layout/ScrollBody.tsx';
import {useColors} from '../theme/useColors.ts';
import {EmptyState} from './EmptyState.tsx';

export interface QueryStateProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch(): unknown};
  children(data: NonNullable<Data>): ReactNode;
}

/** Draws the loading and error states of `query`, "not found" for null data, and otherwise `children`. */
export function QueryState<Data>({query, children}: QueryStateProps<Data>): ReactNode {
  const {t} = useTranslation();
  if (query.data === null) {
    return (
      <ScrollBody>
        <EmptyState icon="file-question-outline" title={t('errors.notFound')} />
      </ScrollBody>
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <ScrollBody>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollBody>
    );
  }
  return <LoadingState />;
}

export function LoadingState(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} style={styles.loading} />;
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry?(): unknown}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={translateError(error)}
      action={onRetry && {label: t('actions.retry'), variant: 'outlined', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, padding: SPACING.xxl},
});

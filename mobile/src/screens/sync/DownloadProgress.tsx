import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, Text} from '../../components/index.ts';
import {SPACING} from '../../constants/spacing.ts';
import type {SyncStatus} from '../../store/syncStore.ts';

export interface DownloadProgressProps {
  label: string;
  /** Null until the first page has told the total. */
  progress: SyncStatus['firstPullProgress'];
}

export function DownloadProgress({label, progress}: DownloadProgressProps): ReactNode {
  const {t} = useTranslation('sync');
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={label}
        progress={progress ? progress.pulledRowCount / Math.max(progress.totalRowCount, 1) : undefined}
      />
      {progress && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('firstSync.progress', {...progress})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm},
});

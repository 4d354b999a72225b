import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';

export interface ProgressBarProps {
  label: string;
  /** In [0, 1]. Omit it when the total is unknown. */
  progress?: number;
}

export function ProgressBar({label, progress}: ProgressBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignSelf: 'stretch', height: 6, borderRadius: 3},
});

import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {SPACING} from '../../constants/spacing.ts';
import {useColors} from '../theme/useColors.ts';
import {useLayout} from '../theme/useLayout.ts';

const COLUMN_WIDTH = 420;

/** A page with no top bar, for the screens that come before a company is open. */
export function CenteredPage({children}: PropsWithChildren): ReactNode {
  const colors = useColors();
  const {dark} = useTheme();
  const {fontScale} = useLayout();
  return (
    <SafeAreaView style={[styles.page, {backgroundColor: colors.surface}]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={[styles.column, {maxWidth: COLUMN_WIDTH * fontScale}]}>{children}</View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg},
  column: {width: '100%', gap: SPACING.xl},
});

import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ReadOnlyBanner} from '../feedback/ReadOnlyBanner.tsx';
import {useColors} from '../theme/useColors.ts';
import {TopBar, type TopBarProps} from './TopBar.tsx';

/** The top bar over a body that shrinks for the keyboard. The parent pads the bottom inset. */
export function ScreenFrame({children, ...topBarProps}: PropsWithChildren<TopBarProps>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sidePadding = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    // `padding` on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, {backgroundColor: colors.background}]}>
      <StatusBar barStyle="light-content" />
      <View style={[sidePadding, {paddingTop: insets.top, backgroundColor: colors.topBar}]}>
        <TopBar {...topBarProps} />
      </View>
      <View style={[styles.fill, sidePadding]}>
        <ReadOnlyBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});

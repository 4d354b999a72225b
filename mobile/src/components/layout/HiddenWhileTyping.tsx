import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible.ts';

/** Gives the height of pinned rows and buttons to the list while the on-screen keyboard is up. */
export function HiddenWhileTyping({children}: PropsWithChildren): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View collapsable={false} style={isKeyboardVisible && styles.collapsed}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Unmounting or `display: 'none'` would close a picker of the children as soon as the user searches in it.
  collapsed: {height: 0, overflow: 'hidden'},
});

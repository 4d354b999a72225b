import {useCallback, useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import {FORM_MAX_WIDTH, SPACING} from '../../constants/spacing.ts';

export interface ScrollBodyProps extends PropsWithChildren {
  /** Centres the content in a column of readable width. */
  isNarrow?: boolean;
  /** Takes only the height of the content. Without it, a dialog would fill the screen on a device. */
  fitsContent?: boolean;
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({isNarrow, fitsContent, children}: ScrollBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  const revealFocusedInput = useCallback(() => {
    if (contentRef.current === null || !Keyboard.isVisible()) {
      return;
    }
    // The callback runs only if the focused input is a descendant of the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = Math.min(top, top + height + SPACING.xxl - viewportRef.current.height);
      if (viewportRef.current.offset < minimumOffset) {
        scrollViewRef.current?.scrollTo({y: minimumOffset});
      }
    });
  }, []);

  // iOS shrinks the viewport before this event, and Android after it, so both the event and onLayout check.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}
      style={fitsContent && styles.fitted}
      contentContainerStyle={styles.content}>
      <View ref={contentRef} collapsable={false} style={[styles.content, isNarrow && styles.narrow]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fitted: {flexGrow: 0},
  content: {flexGrow: 1},
  narrow: {width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center'},
});

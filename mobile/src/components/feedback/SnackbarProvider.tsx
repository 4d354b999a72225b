import {createContext, useCallback, useContext, useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_TEXT_SCALE} from '../../constants/fonts.ts';
import {TOP_BAR_HEIGHT} from '../../constants/spacing.ts';
import {translateError} from '../../i18n/translateError.ts';
import {Text} from '../basics/Text.tsx';

const MESSAGE_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

interface SnackbarActions {
  showMessage(text: string): void;
  showError(error: unknown): void;
}

const SnackbarContext = createContext<SnackbarActions | null>(null);

export function useSnackbar(): SnackbarActions {
  const actions = useContext(SnackbarContext);
  if (actions === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return actions;
}

export function SnackbarProvider({children}: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<{text: string; durationMs: number} | null>(null);
  const clearMessage = useCallback(() => setMessage(null), []);
  const actions = useMemo((): SnackbarActions => {
    function showText(text: string, durationMs: number): void {
      setMessage({text, durationMs});
      AccessibilityInfo.announceForAccessibility(text);
    }
    return {
      showMessage: text => showText(text, MESSAGE_DURATION_MS),
      showError: error => showText(translateError(error), ERROR_DURATION_MS),
    };
  }, []);
  return (
    <SnackbarContext value={actions}>
      {children}
      {message && (
        <View style={[styles.layer, {marginTop: insets.top}]}>
          <Snackbar
            key={message.text}
            visible
            duration={message.durationMs}
            onDismiss={clearMessage}
            wrapperStyle={styles.snackbar}>
            <Text color="onTopBar" maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}>
              {message.text}
            </Text>
          </Snackbar>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Under the top bar, because the bottom holds totals and main buttons. Touches pass through it.
  layer: {position: 'absolute', top: TOP_BAR_HEIGHT, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
  snackbar: {position: 'relative', maxWidth: 560, alignSelf: 'center'},
});

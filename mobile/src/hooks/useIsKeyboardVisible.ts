import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/** With a hardware keyboard or a keyboard-mode scanner, iOS reports its toolbar as a keyboard of up to this height. */
const MAX_TOOLBAR_HEIGHT = 120;

function isFullKeyboard(metrics: {height: number} | null | undefined): boolean {
  return (metrics?.height ?? 0) > MAX_TOOLBAR_HEIGHT;
}

/** True while the on-screen keyboard is up. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible() && isFullKeyboard(Keyboard.metrics()));
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event => setIsVisible(isFullKeyboard(event.endCoordinates))),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

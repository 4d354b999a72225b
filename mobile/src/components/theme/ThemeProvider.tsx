import type {PropsWithChildren, ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from '../../constants/themes.ts';

/** Follows the system's colour scheme. PaperProvider also supplies the safe-area insets. */
export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

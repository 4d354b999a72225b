import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors.ts';
import {FONTS} from './fonts.ts';
import {RADIUS} from './spacing.ts';

export interface AppTheme extends MD3Theme {
  palette: Colors;
  navigation: NavigationTheme;
}

function createTheme(baseTheme: MD3Theme, palette: Colors): AppTheme {
  return {
    ...baseTheme,
    palette,
    roundness: RADIUS.field,
    fonts: configureFonts({config: {fontFamily: FONTS.regular}}),
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.divider,
      onSurfaceVariant: palette.secondaryText,
      inverseSurface: palette.darkButton,
      inverseOnSurface: palette.onTopBar,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.error,
      backdrop: palette.backdrop,
    },
    navigation: {
      ...DefaultTheme,
      dark: baseTheme.dark,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.divider,
        notification: palette.error,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

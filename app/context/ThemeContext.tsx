import {createContext, useContext, useMemo} from 'react';
import type {PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {MD3DarkTheme, MD3LightTheme, PaperProvider} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';
import {DARK_THEME, LIGHT_THEME} from './theme';
import type {Theme} from './theme';

const ThemeContext = createContext<Theme>(LIGHT_THEME);

function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  const defaults = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...defaults,
    colors: {
      ...defaults.colors,
      backdrop: colors.backdrop,
      background: colors.page,
      error: colors.error,
      onPrimary: colors.onAccent,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      primary: colors.primary,
      surface: colors.card,
    },
  };
}

/** Follows the system colour scheme and applies it to Paper and the status bar. */
export function ThemeProvider({children}: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

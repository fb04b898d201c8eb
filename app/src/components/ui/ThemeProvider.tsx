import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme } from '../../utils/theme';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext(themes.light);

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}) {
  const system = useColorScheme();
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? themes.dark : themes.light}>{children}</ThemeContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook whose style sheet is built once per theme, on first use. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = new Map<Theme, T>();
  return function useStyles(): T {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

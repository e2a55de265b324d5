import {createContext, useContext, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

const light = {dark: false, colors: lightColors};
const dark = {dark: true, colors: darkColors};

const ThemeContext = createContext(light);

export const ThemeProvider = ({children}: PropsWithChildren) => (
  <ThemeContext value={useColorScheme() === 'dark' ? dark : light}>{children}</ThemeContext>
);

export const useTheme = () => useContext(ThemeContext);

/** `StyleSheet.create` for styles with colours: builds a sheet for each theme, and returns a hook. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightSheet = StyleSheet.create(build(lightColors));
  const darkSheet = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkSheet : lightSheet;
  };
}

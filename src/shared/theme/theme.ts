import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export type ThemeName = 'light' | 'dark';

const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const ThemeNameContext = createContext<ThemeName>('light');

export const useThemeName = (): ThemeName => useContext(ThemeNameContext);

export const useColors = (): ThemeColors => THEME_COLORS[useThemeName()];

/** Returns a hook for a StyleSheet that is built once for each theme. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): (() => Styles) => {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const themeName = useThemeName();
    return (stylesByTheme[themeName] ??= StyleSheet.create(
      buildStyles(THEME_COLORS[themeName]),
    ));
  };
};

import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

import { useTheme } from './use-theme';

/** Builds a style sheet for each colour scheme, and returns a hook that selects the active one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

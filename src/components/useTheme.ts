import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getItemAt } from '../domain/arrays';
import { themes, type ParticipantColors, type Theme } from '../theme';

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function getParticipantColors(
  { participants }: Theme,
  columnIndex: number,
): ParticipantColors {
  return getItemAt(participants, columnIndex % participants.length);
}

export function useParticipantColors(columnIndex: number): ParticipantColors {
  return getParticipantColors(useTheme(), columnIndex);
}

/** Returns a hook that provides the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Theme['colors']) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(themes.light.colors));
  const darkStyles = StyleSheet.create(createStyles(themes.dark.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { PALETTES, type Palette } from '@/constants/theme';

type ThemeName = keyof typeof PALETTES;

function getSystemThemeName(): ThemeName {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// One subscription for the whole app: `useColorScheme` would add one for every piece of text.
export const useThemeName = create<ThemeName>((setThemeName) => {
  Appearance.addChangeListener(() => setThemeName(getSystemThemeName()));
  return getSystemThemeName();
});

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Returns a hook that gives the style sheet of the current theme. Call it at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<ThemeName, Styles>> = {};

  function getSheet(themeName: ThemeName): Styles {
    return (sheets[themeName] ??= StyleSheet.create(buildStyles(PALETTES[themeName])));
  }

  return function useStyles() {
    return getSheet(useThemeName());
  };
}

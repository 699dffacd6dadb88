// Gives components the current palette, and stylesheets that are built once per palette.
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { ACCENTS, selectReadingSettings } from '../../state/readingSettings';
import { createPalette, type Palette } from './palette';

/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;
/** Content stops growing here on wide screens. */
export const CONTENT_WIDTH = 720;

const PaletteContext = createContext(createPalette(ACCENTS[0], 'light'));

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useAppSelector((state) => selectReadingSettings(state).theme);
  const accent = useAppSelector((state) => selectReadingSettings(state).accent);
  const systemTone = useColorScheme() === 'dark' ? 'dark' : 'light';
  const tone = theme === 'system' ? systemTone : theme;
  const palette = useMemo(() => createPalette(accent, tone), [accent, tone]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = (): Palette => useContext(PaletteContext);

/** `const useStyles = themedStyles((palette) => ({ … }))`, last in a component's file. */
export function themedStyles<const T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  create: (palette: Palette) => T,
): () => T {
  const sheets = new WeakMap<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    return sheets.get(palette) ?? sheets.set(palette, StyleSheet.create(create(palette)) as T).get(palette)!;
  };
}

/** The model's gradient, for verse bars and bands. Its middle is dark enough for white text. */
export const gradientOf = ({ card, glow }: Palette): ViewStyle => ({
  backgroundColor: card,
  backgroundImage: `linear-gradient(${card} 55%, ${glow})`,
});

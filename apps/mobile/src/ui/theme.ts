import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FBF7F2',
  surface: '#FFFFFF',
  text: '#2A1F2B',
  textMuted: '#6E6270',
  border: '#E6DCD5',
  primary: '#B4304F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FBE9EC',
  accent: '#1D6F68',
  accentContainer: '#E3F1EE',
  scrim: '#181219A6',
  onScrim: '#FFFFFF',
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#181219',
  surface: '#251C27',
  text: '#F6EEF2',
  textMuted: '#B3A6B4',
  border: '#3D3140',
  primary: '#FF8FA6',
  onPrimary: '#2A0C15',
  primaryContainer: '#40222E',
  accent: '#6FD3C7',
  accentContainer: '#1B3230',
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
};

export const HEADING_FONT_FAMILY = 'Fraunces_600SemiBold';
export const RADII = { field: 12, card: 16, largeCard: 24, pill: 999 };
export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once for each colour scheme, and returns a hook that selects them. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}

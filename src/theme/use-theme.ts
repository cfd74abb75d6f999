import { createContext, use } from 'react';

import { type Palette, palettes } from '@/theme/tokens';

export type ColorScheme = keyof typeof palettes;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}

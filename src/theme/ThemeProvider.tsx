import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeView } from '@/theme/ThemeView';
import { palettes } from '@/theme/tokens';
import { type ColorScheme, ColorSchemeContext } from '@/theme/use-theme';

export type Appearance = ColorScheme | 'system';

type ThemeProviderProps = PropsWithChildren<{ appearance: Appearance }>;

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    // Themes native controls, such as the keyboard and the pickers.
    nativeColorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeView>{children}</ThemeView>
    </ColorSchemeContext>
  );
}

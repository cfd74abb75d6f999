import { mapKeys, mapValues } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { palettes } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const COLOR_VARIABLES = mapValues(palettes, (palette) =>
  vars(mapKeys(palette, (_color, token) => `--color-${token}`)),
);

/** Defines the colour variables behind the class names. Each `Modal` needs its own. */
export function ThemeView({ children }: PropsWithChildren): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}

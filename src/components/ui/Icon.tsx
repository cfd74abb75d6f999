import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { type ColorToken, iconSizes } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: keyof typeof iconSizes; color?: ColorToken };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 'md', color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}

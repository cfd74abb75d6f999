import { useWindowDimensions } from 'react-native';

import { getMaxTextScale } from '@/components/ui/Text';
import { typeScale } from '@/theme/tokens';

/** Returns the size of `micro` text at the system text size, which SVG text ignores. */
export function useChartFontSize(): number {
  const { fontScale } = useWindowDimensions();
  return typeScale.micro.fontSize * Math.min(fontScale, getMaxTextScale('micro'));
}

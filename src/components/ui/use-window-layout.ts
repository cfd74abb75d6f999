import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/tokens';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

type WindowLayout = {
  isNarrow: boolean;
  isShort: boolean;
  /** The space on each side of the centred column. It is 0 on a phone. */
  columnMargin: number;
};

/** Large text counts as a smaller window, since less of it fits. */
export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    columnMargin: Math.max(0, (width - sizes.column) / 2),
  };
}

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { selectNameVariant } from '@/components/ui/select-name-variant';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

type NameHeadingProps = {
  name: string;
  /** The width of the element that shares the heading's row. */
  siblingWidth: number;
  maxVariant: 'display' | 'title';
};

/** A screen's heading for a name that the learner chose. It shrinks rather than break a word. */
export function NameHeading({ name, siblingWidth, maxVariant }: NameHeadingProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, sizes.column) - 2 * spacing.screen;
  const availableWidth = (rowWidth - spacing.element - siblingWidth) / fontScale;
  return (
    <Text role="heading" variant={selectNameVariant(name, availableWidth, maxVariant)}>
      {name}
    </Text>
  );
}

import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { useDoubleTapGuard } from '@/lib/use-double-tap-guard';

/** In an exam the next question follows at once, so a double tap would skip that one too. */
export function SkipButton({ onPress }: { onPress: () => void }): ReactNode {
  const isInert = useDoubleTapGuard();
  return (
    <TextButton
      size="sm"
      label="I don’t know"
      className="self-center"
      isInert={isInert}
      onPress={onPress}
    />
  );
}

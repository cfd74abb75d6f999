import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/components/ui/tones';
import { useBottomInset } from '@/components/ui/use-bottom-inset';
import { spacing } from '@/theme/tokens';

type ScreenFooterProps = PropsWithChildren<{ tone?: Tone }>;

/** Holds a screen's pinned actions. With a `tone`, it is a coloured panel. */
export function ScreenFooter({ tone, children }: ScreenFooterProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View
      className={clsx(
        'w-full max-w-column gap-element self-center px-screen pt-element',
        tone ? ['rounded-t-card', TONES[tone].className] : 'bg-background',
      )}
      style={{ paddingBottom: bottomInset + spacing.card }}
    >
      {children}
    </View>
  );
}

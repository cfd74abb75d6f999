import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useWindowLayout } from '@/components/ui/use-window-layout';

// The system's header adds an inset of its own, so the icon sits at the target's outer edge.
const SIDES = {
  left: { className: 'native:items-start', marginProperty: 'marginLeft' },
  right: { className: 'native:items-end', marginProperty: 'marginRight' },
} as const;

type HeaderButtonProps = {
  side: keyof typeof SIDES;
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
};

/** A button of the stack's header, in line with the edge of the centred column. */
export function HeaderButton({
  side,
  icon,
  accessibilityLabel,
  onPress,
}: HeaderButtonProps): ReactNode {
  const { columnMargin } = useWindowLayout();
  const { className, marginProperty } = SIDES[side];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      className={clsx('h-target w-14 items-center justify-center', className)}
      style={{ [marginProperty]: columnMargin }}
      onPress={() => onPress()}
    >
      <Icon name={icon} size="lg" />
    </Pressable>
  );
}

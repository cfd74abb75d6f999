import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';

const MAX_MASCOT_SIZE = 200;
const MASCOT_HEIGHT_FRACTION = 0.24;

type EmptyStateProps = PropsWithChildren<{ pose: MascotPose; title: string; message: string }>;

/** Fills its parent with the mascot and a message, for empty, busy, locked and failed states. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View className="grow items-center justify-center gap-element">
      <Mascot pose={pose} size={Math.min(MAX_MASCOT_SIZE, height * MASCOT_HEIGHT_FRACTION)} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="w-full max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="mt-2 w-full max-w-80 gap-element">{children}</View>}
    </View>
  );
}

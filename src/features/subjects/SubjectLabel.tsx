import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A caption after a dot in a subject's colour. */
export function SubjectLabel({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="caption" color="muted-foreground" className="shrink">
        {label}
      </Text>
    </View>
  );
}

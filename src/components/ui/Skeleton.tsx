import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Card-shaped placeholders for a screen whose data is loading. */
export function Skeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-element">
      <View className="h-32 rounded-card bg-muted" />
      <View className="h-control rounded-control bg-muted" />
      <View className="h-20 rounded-card bg-muted" />
      <View className="h-20 rounded-card bg-muted" />
    </View>
  );
}

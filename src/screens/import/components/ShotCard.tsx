import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useImageUri } from '@/features/sources/use-image-uri';

type ShotCardProps = { shotPath: string; pageNumber: number; onRemove: () => void };

export function ShotCard({ shotPath, pageNumber, onRemove }: ShotCardProps): ReactNode {
  const imageUri = useImageUri(shotPath);
  return (
    <View className="overflow-hidden rounded-control border border-border bg-card">
      <Image
        source={imageUri}
        alt=""
        cachePolicy="memory"
        contentPosition="top"
        style={{ aspectRatio: 1 }}
      />
      <View className="flex-row items-center border-t border-border pl-element">
        <Text variant="captionStrong" className="flex-1">
          Page {pageNumber}
        </Text>
        <IconButton
          icon="trash-2"
          variant="muted"
          accessibilityLabel={`Remove page ${pageNumber}`}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { MAX_BATCH_FILE_COUNT } from '@/features/extraction/import-limits';
import { formatCount } from '@/lib/format';
import type { PickedFile } from '@/types/extraction';

type ScanViewProps = {
  shots: readonly PickedFile[];
  onAddShot: () => void;
  onRemoveShot: (shotIndex: number) => void;
  onSubmit: () => void;
};

/** The camera shots taken so far, which become the pages of one source. */
export function ScanView({ shots, onAddShot, onRemoveShot, onSubmit }: ScanViewProps): ReactNode {
  const isFull = shots.length >= MAX_BATCH_FILE_COUNT;
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label={`Read ${formatCount(shots.length, 'page')}`} onPress={onSubmit} />
          <Button
            label="Scan another page"
            icon="camera"
            variant="secondary"
            isDisabled={isFull}
            onPress={onAddShot}
          />
        </ScreenFooter>
      }
    >
      <Text role="heading" variant="display">
        {isFull ? 'That’s a full set.' : 'Any more pages?'}
      </Text>
      <Text color="muted-foreground">
        Scan up to {MAX_BATCH_FILE_COUNT}. They stay together as one source, in this order.
      </Text>
      <View className="-mx-1.5 flex-row flex-wrap">
        {shots.map((shot, shotIndex) => (
          <View key={shotIndex} className="w-1/2 p-1.5">
            <View className="overflow-hidden rounded-control border border-border bg-card">
              <Image
                source={shot.uri}
                alt=""
                cachePolicy="memory"
                contentPosition="top"
                style={{ aspectRatio: 1 }}
              />
              <View className="flex-row items-center border-t border-border pl-element">
                <Text variant="captionStrong" className="flex-1">
                  Page {shotIndex + 1}
                </Text>
                <IconButton
                  icon="trash-2"
                  variant="muted"
                  accessibilityLabel={`Remove page ${shotIndex + 1}`}
                  onPress={() => onRemoveShot(shotIndex)}
                />
              </View>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}

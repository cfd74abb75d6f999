import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { hasProAccess } from '@/features/billing/tier-checks';
import { MAX_BATCH_FILE_COUNT } from '@/features/extraction/import-limits';
import { formatCount } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import { DiscardScanButton } from '@/screens/import/components/DiscardScanButton';
import { ShotCard } from '@/screens/import/components/ShotCard';

type ScanViewProps = {
  shotPaths: readonly string[];
  /** True if the scan was begun before this screen opened. */
  isResumed: boolean;
  onAddShot: () => void;
  onRemoveShot: (shotPath: string) => void;
  onSubmit: () => void;
  onDiscard: () => void;
};

/** The camera shots taken so far, which become the pages of one source. */
export function ScanView({
  shotPaths,
  isResumed,
  onAddShot,
  onRemoveShot,
  onSubmit,
  onDiscard,
}: ScanViewProps): ReactNode {
  const query = useScreenQuery(['proAccess'], ({ database }) => hasProAccess(database));
  if (query.data === undefined) return <QueryFallback query={query} />;

  const isPro = query.data;
  const isFull = shotPaths.length >= MAX_BATCH_FILE_COUNT;
  const progressTitle = isFull ? 'That’s a full set.' : 'Any more pages?';
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label={`Read ${formatCount(shotPaths.length, 'page')}`} onPress={onSubmit} />
          {isPro && (
            <Button
              label="Scan another page"
              icon="camera"
              variant="secondary"
              isDisabled={isFull}
              onPress={onAddShot}
            />
          )}
          {isResumed && <DiscardScanButton shotCount={shotPaths.length} onDiscard={onDiscard} />}
        </ScreenFooter>
      }
    >
      <Text role="heading" variant="display">
        {isResumed ? 'Your scan is still here.' : progressTitle}
      </Text>
      <Text color="muted-foreground">
        {isPro
          ? `Scan up to ${MAX_BATCH_FILE_COUNT} pages. They stay together as one source, in this order.`
          : 'Pick up where you left off, or discard it to start again.'}
      </Text>
      <View className="-mx-1.5 flex-row flex-wrap">
        {shotPaths.map((shotPath, shotIndex) => (
          <View key={shotPath} className="w-1/2 p-1.5">
            <ShotCard
              shotPath={shotPath}
              pageNumber={shotIndex + 1}
              onRemove={() => onRemoveShot(shotPath)}
            />
          </View>
        ))}
      </View>
    </Screen>
  );
}

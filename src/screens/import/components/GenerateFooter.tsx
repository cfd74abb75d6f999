import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { deleteSources } from '@/features/sources/delete-sources';
import { formatCount } from '@/lib/format';
import { useWrite } from '@/lib/use-write';
import { formatBatchSize, type SourceBatch } from '@/screens/import/load-source-batch';

export function GenerateFooter({ batch }: { batch: SourceBatch }): ReactNode {
  const navigation = useNavigation();
  const [readySources, failedSources] = partition(
    batch.sources,
    ({ status }) => status === 'ready',
  );
  const hasSkippedSources = readySources.length > 0 && failedSources.length > 0;
  const cleanup = useWrite(deleteSources, {
    onSuccess: () =>
      navigation.navigate('GenerationSettings', { sourceIds: readySources.map(({ id }) => id) }),
  });

  function openGenerationSettings(): void {
    // Results saves or discards only the round's sources, so these would remain on Home.
    cleanup.mutate(failedSources.filter(({ isSaved }) => !isSaved).map(({ id }) => id));
  }

  return (
    <ScreenFooter>
      <Text variant="caption" color="muted-foreground" className="text-center">
        {formatBatchSize({ ...batch, sources: hasSkippedSources ? readySources : batch.sources })}
        {hasSkippedSources && (
          <Text variant="caption" color="danger">
            {`\n${formatCount(failedSources.length, 'file')} couldn’t be read and will be skipped`}
          </Text>
        )}
      </Text>
      <Button
        label="Generate questions"
        isDisabled={readySources.length === 0}
        onPress={openGenerationSettings}
      />
    </ScreenFooter>
  );
}

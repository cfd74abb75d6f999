import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { GenerateFooter } from '@/screens/import/components/GenerateFooter';
import { SourceReview } from '@/screens/import/components/SourceReview';
import { SourceSwitcher } from '@/screens/import/components/SourceSwitcher';
import { UnsavedSourcesGuard } from '@/screens/import/components/UnsavedSourcesGuard';
import { loadSourceBatch } from '@/screens/import/load-source-batch';

export function ExtractionReviewScreen({
  navigation,
  route,
}: StackScreenProps<'ExtractionReview'>): ReactNode {
  const { sourceIds, isManualEntry = false } = route.params;
  const [selectedSourceId, setSelectedSourceId] = useState(sourceIds[0]);
  const query = useScreenQuery(['extractionReview', sourceIds], ({ database }) =>
    loadSourceBatch(database, sourceIds),
  );
  const sources = query.data?.sources ?? [];
  const source = sources.find(({ id }) => id === selectedSourceId) ?? sources[0];
  const isBatch = sources.length > 1;

  const title = source?.status === 'failed' && !isBatch ? source.title : 'Check the text';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const areAllDeleted = query.data?.sources.length === 0;
  useEffect(() => {
    if (areAllDeleted && navigation.isFocused()) navigation.goBack();
  }, [navigation, areAllDeleted]);

  if (!query.data || !source) return <QueryFallback query={query} />;

  return (
    <>
      {isBatch && (
        <SourceSwitcher
          sources={sources}
          selectedSourceId={source.id}
          onSelect={setSelectedSourceId}
        />
      )}
      <SourceReview
        key={source.id}
        source={source}
        isInBatch={isBatch}
        isManualEntry={isManualEntry}
        footer={<GenerateFooter batch={query.data} />}
      />
      <UnsavedSourcesGuard sources={sources} />
    </>
  );
}

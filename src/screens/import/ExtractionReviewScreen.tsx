import { type ReactNode, useLayoutEffect, useState } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { DiscardSourcesDialog } from '@/features/sources/components/DiscardSourcesDialog';
import { useScreenQuery } from '@/lib/use-screen-query';
import type { StackScreenProps } from '@/navigation/types';
import { GenerateFooter } from '@/screens/import/components/GenerateFooter';
import { SourceReview } from '@/screens/import/components/SourceReview';
import { SourceSwitcher } from '@/screens/import/components/SourceSwitcher';
import { loadSourceBatch } from '@/screens/import/load-source-batch';
import { useUnsavedSourcesGuard } from '@/screens/import/use-unsaved-sources-guard';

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
  const unsavedSources = sources.filter(({ isSaved }) => !isSaved);
  const guard = useUnsavedSourcesGuard(unsavedSources);

  const title = source?.status === 'failed' && !isBatch ? source.title : 'Check the text';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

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
        onSourceDeleted={() => {
          if (!isBatch) guard.navigateUnguarded(navigation.goBack);
        }}
      />
      <DiscardSourcesDialog guard={guard} sourceIds={unsavedSources.map(({ id }) => id)} />
    </>
  );
}

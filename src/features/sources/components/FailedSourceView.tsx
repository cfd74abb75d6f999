import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { ImportProgress } from '@/features/extraction/import-progress';
import { retryImport } from '@/features/extraction/retry-import';
import { ImportProgressView } from '@/features/sources/components/ImportProgressView';
import { ReplaceSourceButton } from '@/features/sources/components/ReplaceSourceButton';
import { ensureEditablePage } from '@/features/sources/edit-source';
import { getErrorAdvice, SOURCE_ERROR_TITLES } from '@/features/sources/source-labels';
import { useCancellation } from '@/lib/use-cancellation';
import { useWrite } from '@/lib/use-write';
import type { Source, SourceErrorCode } from '@/types/source';

type FailedSourceViewProps = {
  source: Source;
  errorCode: SourceErrorCode;
  isInBatch?: boolean;
  /** Called once the source has a page to type into. */
  onManualEntry: () => void;
};

/** The whole screen for a failed source: its error and the recovery actions. */
export function FailedSourceView({
  source,
  errorCode,
  isInBatch = false,
  onManualEntry,
}: FailedSourceViewProps): ReactNode {
  const { createSignal, abortTask } = useCancellation();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const retry = useWrite(retryImport);
  const manualEntry = useWrite(ensureEditablePage, { onSuccess: onManualEntry });
  if (retry.isPending) return <ImportProgressView progress={progress} onCancel={abortTask} />;

  function startRetry(): void {
    setProgress(null);
    retry.mutate({ sourceId: source.id, signal: createSignal(), onProgress: setProgress });
  }

  return (
    <Screen
      footer={
        <ScreenFooter>
          {errorCode === 'INTERRUPTED' ? (
            <Button label="Try again" onPress={startRetry} />
          ) : (
            <ReplaceSourceButton source={source} isInBatch={isInBatch} />
          )}
          <Button
            label="Type the text instead"
            variant="secondary"
            onPress={() => manualEntry.mutate(source.id)}
          />
        </ScreenFooter>
      }
    >
      <EmptyState
        pose="confused"
        title={SOURCE_ERROR_TITLES[errorCode]}
        message={getErrorAdvice(errorCode, source.kind)}
      />
    </Screen>
  );
}

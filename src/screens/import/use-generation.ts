import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { generateRound, type RoundRequest } from '@/features/questions/generate-round';
import { useCancellation } from '@/lib/use-cancellation';
import { replaceImportRoutes } from '@/screens/import/replace-import-routes';
import type { GenerationProgress } from '@/types/generation';

const INITIAL_PROGRESS: GenerationProgress = { fraction: 0, readyCount: 0 };

type Generation = {
  /** Null unless generation is running. */
  progress: GenerationProgress | null;
  /** True if the latest run gave no question. */
  isResultEmpty: boolean;
  startGeneration: () => void;
  cancelGeneration: () => void;
};

/** Generates a round and opens it as a quiz. */
export function useGeneration(
  settings: Pick<RoundRequest, 'sourceIds' | 'count' | 'types'>,
): Generation {
  const navigation = useNavigation();
  const { createSignal, abortTask } = useCancellation();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const generation = useLimitedWrite(generateRound, {
    onSuccess: (sessionId) => {
      if (sessionId === null) return;
      navigation.dispatch(
        replaceImportRoutes('Quiz', { sessionId, requestedCount: settings.count }),
      );
    },
  });

  return {
    progress: generation.isPending ? progress : null,
    isResultEmpty: generation.data === null,
    startGeneration: () => {
      setProgress(INITIAL_PROGRESS);
      generation.mutate({ ...settings, signal: createSignal(), onProgress: setProgress });
    },
    cancelGeneration: () => {
      abortTask();
      generation.reset();
    },
  };
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/components/ui/show-toast';
import { hasProAccess } from '@/features/billing/tier-checks';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import { importFiles, type PageRangeRequest } from '@/features/extraction/import-files';
import {
  ImportLimitError,
  type LimitViolation,
  type PageRange,
} from '@/features/extraction/import-limits';
import type { ImportProgress } from '@/features/extraction/import-progress';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import { useCancellation } from '@/lib/use-cancellation';
import { useServices } from '@/lib/use-services';
import { showWriteError } from '@/lib/use-write';
import type { PickedFile } from '@/types/extraction';

type ImportState =
  | { phase: 'choosing' }
  | { phase: 'cameraDenied' }
  | { phase: 'scanning'; shots: PickedFile[] }
  | { phase: 'refused'; violation: LimitViolation }
  | { phase: 'choosingRange'; request: PageRangeRequest; submitRange: (range: PageRange) => void }
  | { phase: 'extracting'; progress: ImportProgress | null };

export type FileImport = {
  state: ImportState;
  openPicker: (kind: PickedFile['kind']) => void;
  removeShot: (shotIndex: number) => void;
  importShots: () => void;
  /** Stops the import at any phase and returns to the choices. */
  cancelImport: () => void;
};

export function useFileImport(
  subjectId: string | null,
  onImported: (sourceIds: string[]) => void,
): FileImport {
  const { database, filePicker } = useServices();
  const { createSignal, abortTask } = useCancellation();
  const [state, setState] = useState<ImportState>({ phase: 'choosing' });
  const shots = state.phase === 'scanning' ? state.shots : [];

  const extraction = useLimitedWrite(importFiles, {
    onSuccess: onImported,
    onError: (error) => {
      if (error instanceof ImportLimitError) {
        setState({ phase: 'refused', violation: error.violation });
      } else {
        setState({ phase: 'choosing' });
        showWriteError(error);
      }
    },
  });
  const picker = useMutation({
    mutationFn: pickFiles,
    onError: () =>
      showToast('That didn’t open. Try again, or choose another way to import.', { isError: true }),
  });

  async function pickFiles(kind: PickedFile['kind']): Promise<void> {
    const allowsMultiple = await hasProAccess(database);
    if (kind === 'scan') await takeShot(allowsMultiple);
    else if (kind === 'pdf') startImport(await filePicker.pickPdfs({ allowsMultiple }));
    else startImport(await filePicker.pickImages({ allowsMultiple }));
  }

  async function takeShot(allowsMultiple: boolean): Promise<void> {
    const result = await filePicker.takePhoto();
    if (result.status === 'cancelled') return;
    if (result.status === 'denied') setState({ phase: 'cameraDenied' });
    else if (allowsMultiple) setState({ phase: 'scanning', shots: [...shots, result.file] });
    else startImport([result.file]);
  }

  function startImport(files: PickedFile[]): void {
    if (files.length === 0) return;
    const signal = createSignal();
    setState({ phase: 'extracting', progress: null });
    extraction.mutate({
      files,
      subjectId,
      signal,
      onProgress: (progress) => setState({ phase: 'extracting', progress }),
      requestPageRange: (request) => requestPageRange(request, signal),
    });
  }

  async function requestPageRange(
    request: PageRangeRequest,
    signal: AbortSignal,
  ): Promise<PageRange | null> {
    const range = await new Promise<PageRange | null>((resolve) => {
      signal.addEventListener('abort', () => resolve(null));
      setState({ phase: 'choosingRange', request, submitRange: resolve });
    });
    if (range !== null) setState({ phase: 'extracting', progress: null });
    return range;
  }

  function removeShot(shotIndex: number): void {
    const remainingShots = shots.filter((_shot, index) => index !== shotIndex);
    filePicker.discardFiles(shots.slice(shotIndex, shotIndex + 1)).catch(ignoreCleanupError);
    setState(
      remainingShots.length > 0
        ? { phase: 'scanning', shots: remainingShots }
        : { phase: 'choosing' },
    );
  }

  function cancelImport(): void {
    abortTask();
    filePicker.discardFiles(shots).catch(ignoreCleanupError);
    // A running import returns to the choices once it has removed its rows and files.
    if (!extraction.isPending) setState({ phase: 'choosing' });
  }

  return {
    state,
    openPicker: (kind) => {
      if (!picker.isPending) picker.mutate(kind);
    },
    removeShot,
    importShots: () => startImport(shots),
    cancelImport,
  };
}

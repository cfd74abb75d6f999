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
import { importScanDraft } from '@/features/extraction/scan/import-scan-draft';
import {
  addShot,
  discardScanDraft,
  removeShot,
  takeRecoverablePhoto,
} from '@/features/extraction/scan/scan-actions';
import { listShotPaths, useScanDraft } from '@/features/extraction/scan/scan-draft-store';
import { useCancellation } from '@/lib/use-cancellation';
import { useServices } from '@/lib/use-services';
import { showWriteError } from '@/lib/use-write';
import type { PickedFile } from '@/types/extraction';

type ImportState =
  | { phase: 'choosing' }
  | { phase: 'cameraDenied' }
  | { phase: 'scanning'; isResumed: boolean }
  | { phase: 'refused'; violation: LimitViolation }
  | { phase: 'choosingRange'; request: PageRangeRequest; submitRange: (range: PageRange) => void }
  | { phase: 'extracting'; progress: ImportProgress | null };

export type FileImport = {
  state: ImportState;
  shotPaths: string[];
  openPicker: (kind: PickedFile['kind']) => void;
  removeShot: (shotPath: string) => void;
  importShots: () => void;
  discardShots: () => void;
  /** Stops the import and returns to the choices. It keeps a scan draft. */
  cancelImport: () => void;
};

type FileImportOptions = {
  subjectId: string | null;
  resumesScan: boolean;
  onImported: (sourceIds: string[]) => void;
};

const RESUMED_SCAN_STATE: ImportState = { phase: 'scanning', isResumed: true };

export function useFileImport({
  subjectId,
  resumesScan,
  onImported,
}: FileImportOptions): FileImport {
  const services = useServices();
  const { database, filePicker } = services;
  const { createSignal, abortTask } = useCancellation();
  const scanDraft = useScanDraft();
  const [state, setState] = useState<ImportState>(
    resumesScan ? RESUMED_SCAN_STATE : { phase: 'choosing' },
  );

  const fileExtraction = useLimitedWrite(importFiles, {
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
  const scanExtraction = useLimitedWrite(importScanDraft, {
    onSuccess: (sourceId) => onImported([sourceId]),
    onError: (error) => {
      setState(listShotPaths().length > 0 ? RESUMED_SCAN_STATE : { phase: 'choosing' });
      showWriteError(error);
    },
  });
  const picker = useMutation({
    mutationFn: pickFiles,
    onError: () =>
      showToast('That didn’t open. Try again, or choose another way to import.', { isError: true }),
  });

  function openPicker(kind: PickedFile['kind']): void {
    // There is one draft, so the learner sees an earlier scan before a shot is added to it.
    if (kind === 'scan' && scanDraft && state.phase !== 'scanning') setState(RESUMED_SCAN_STATE);
    else if (!picker.isPending) picker.mutate(kind);
  }

  async function pickFiles(kind: PickedFile['kind']): Promise<void> {
    const allowsMultiple = await hasProAccess(database);
    if (kind === 'scan') await takeShot(allowsMultiple);
    else if (kind === 'pdf') startImport(await filePicker.pickPdfs({ allowsMultiple }));
    else startImport(await filePicker.pickImages({ allowsMultiple }));
  }

  async function takeShot(allowsMultiple: boolean): Promise<void> {
    const result = await takeRecoverablePhoto(services, subjectId);
    if (result.status === 'cancelled') return;
    if (result.status === 'denied') setState({ phase: 'cameraDenied' });
    else if (allowsMultiple) await keepShot(result.file).catch(showWriteError);
    else startImport([result.file]);
  }

  async function keepShot(file: PickedFile): Promise<void> {
    await addShot(services, { file, subjectId });
    if (state.phase !== 'scanning') setState({ phase: 'scanning', isResumed: false });
  }

  function showProgress(progress: ImportProgress | null): void {
    setState({ phase: 'extracting', progress });
  }

  function startImport(files: PickedFile[]): void {
    if (files.length === 0) return;
    const signal = createSignal();
    showProgress(null);
    fileExtraction.mutate({
      files,
      subjectId,
      signal,
      onProgress: showProgress,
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
    if (range !== null) showProgress(null);
    return range;
  }

  function importShots(): void {
    if (scanDraft === null || picker.isPending) return;
    showProgress(null);
    scanExtraction.mutate({
      draft: { ...scanDraft, subjectId },
      signal: createSignal(),
      onProgress: showProgress,
    });
  }

  function cancelImport(): void {
    abortTask();
    // A running import returns to the choices once it has removed its rows and files.
    if (!fileExtraction.isPending && !scanExtraction.isPending) setState({ phase: 'choosing' });
  }

  return {
    state,
    shotPaths: scanDraft?.shotPaths ?? [],
    openPicker,
    removeShot: (shotPath) => {
      void removeShot(services, shotPath);
      if (listShotPaths().length === 0) setState({ phase: 'choosing' });
    },
    importShots,
    discardShots: () => {
      void discardScanDraft(services);
      setState({ phase: 'choosing' });
    },
    cancelImport,
  };
}

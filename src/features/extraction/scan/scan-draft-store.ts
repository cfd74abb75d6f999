import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { stateStorage } from '@/lib/state-storage';

/** The camera shots that have not been submitted yet. */
export type ScanDraft = {
  /** The id of the source that the draft becomes. Each of `shotPaths` starts with it. */
  sourceId: string;
  /** Null for a quick quiz. The subject may have been deleted since. */
  subjectId: string | null;
  /** Paths in the image store, in page order. */
  shotPaths: string[];
  /** If this is set at launch, the picker's pending result is a shot for this draft. */
  isCameraOpen: boolean;
};

type ScanDraftState = { draft: ScanDraft | null };

/** `recoverScanDraft` loads the stored value before the first screen renders. */
export const useScanDraftStore = create<ScanDraftState>()(
  persist((): ScanDraftState => ({ draft: null }), {
    name: 'scanDraft',
    storage: createJSONStorage(() => stateStorage),
    skipHydration: true,
  }),
);

/** Returns null unless the draft has a shot. */
export function useScanDraft(): ScanDraft | null {
  return useScanDraftStore(({ draft }) => (draft?.shotPaths.length ? draft : null));
}

export function findScanDraft(): ScanDraft | null {
  return useScanDraftStore.getState().draft;
}

export function listShotPaths(): string[] {
  return findScanDraft()?.shotPaths ?? [];
}

/** Clears the draft instead if `draft` neither has a shot nor waits for one. */
export function setScanDraft(draft: ScanDraft): void {
  if (draft.shotPaths.length > 0 || draft.isCameraOpen) useScanDraftStore.setState({ draft });
  else clearScanDraft();
}

/** Leaves the draft's files in the image store. */
export function clearScanDraft(): void {
  useScanDraftStore.setState({ draft: null });
}

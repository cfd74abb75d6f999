import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ImportProgressView } from '@/features/sources/components/ImportProgressView';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import type { StackScreenProps } from '@/navigation/types';
import { CameraDeniedView } from '@/screens/import/components/CameraDeniedView';
import { ImportChoices } from '@/screens/import/components/ImportChoices';
import { ImportRefusedView } from '@/screens/import/components/ImportRefusedView';
import { PageRangeView } from '@/screens/import/components/PageRangeView';
import { ScanView } from '@/screens/import/components/ScanView';
import { replaceImportRoutes } from '@/screens/import/replace-import-routes';
import { type FileImport, useFileImport } from '@/screens/import/use-file-import';

export function ImportScreen({ navigation, route }: StackScreenProps<'Import'>): ReactNode {
  const { subjectId, initialPicker, resumesScan = false } = route.params;
  const fileImport = useFileImport({ subjectId, resumesScan, onImported: openReview });
  const { state } = fileImport;
  // A resumed scan needs no guard: it stays on Home until it is read or discarded.
  const isNewScan = state.phase === 'scanning' && !state.isResumed;
  const guard = useLeaveGuard(isNewScan || state.phase === 'extracting');

  const openPicker = useEffectEvent(fileImport.openPicker);
  useEffect(() => {
    if (initialPicker) openPicker(initialPicker);
  }, [initialPicker]);

  function openReview(sourceIds: string[]): void {
    guard.navigateUnguarded(() =>
      navigation.dispatch(replaceImportRoutes('ExtractionReview', { sourceIds })),
    );
  }

  return (
    <>
      <ImportPhase subjectId={subjectId} fileImport={fileImport} />
      <ConfirmDialog
        isVisible={guard.isConfirming}
        title="Stop this import?"
        message="None of these pages will be kept."
        confirmLabel="Stop import"
        cancelLabel="Keep going"
        onConfirm={() => {
          if (isNewScan) fileImport.discardShots();
          else fileImport.cancelImport();
          guard.resumeNavigation();
        }}
        onClose={guard.closeConfirmation}
      />
    </>
  );
}

type ImportPhaseProps = { subjectId: string | null; fileImport: FileImport };

function ImportPhase({ subjectId, fileImport }: ImportPhaseProps): ReactNode {
  const { state, openPicker, cancelImport } = fileImport;
  switch (state.phase) {
    case 'choosing':
      return <ImportChoices subjectId={subjectId} onPick={openPicker} />;
    case 'cameraDenied':
      return <CameraDeniedView onClose={cancelImport} />;
    case 'scanning':
      return (
        <ScanView
          shotPaths={fileImport.shotPaths}
          isResumed={state.isResumed}
          onAddShot={() => openPicker('scan')}
          onRemoveShot={fileImport.removeShot}
          onSubmit={fileImport.importShots}
          onDiscard={fileImport.discardShots}
        />
      );
    case 'refused':
      return <ImportRefusedView violation={state.violation} onClose={cancelImport} />;
    case 'choosingRange':
      return (
        <PageRangeView
          request={state.request}
          onSubmit={state.submitRange}
          onCancel={cancelImport}
        />
      );
    case 'extracting':
      return <ImportProgressView progress={state.progress} onCancel={cancelImport} />;
  }
}

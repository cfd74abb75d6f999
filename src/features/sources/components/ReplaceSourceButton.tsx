import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { deleteSources } from '@/features/sources/delete-sources';
import { useWrite } from '@/lib/use-write';
import type { PickedFile } from '@/types/extraction';
import type { Source } from '@/types/source';

const PICKER_LABELS: Record<PickedFile['kind'], string> = {
  photo: 'Try another photo',
  screenshot: 'Try another photo',
  scan: 'Scan again',
  pdf: 'Try another PDF',
};

type ReplaceSourceButtonProps = { source: Source; isInBatch: boolean };

/** Deletes a failed source and, unless the rest of its batch remains, starts another import. */
export function ReplaceSourceButton({ source, isInBatch }: ReplaceSourceButtonProps): ReactNode {
  const navigation = useNavigation();
  const { id, kind, errorCode, subjectId } = source;
  // Without text recognition, the same picker would only fail again.
  const initialPicker =
    kind === 'paste' || errorCode === 'RECOGNITION_UNSUPPORTED' ? undefined : kind;
  const deletion = useWrite(deleteSources, {
    onSuccess: () => {
      if (isInBatch) return;
      navigation.dispatch(StackActions.replace('Import', { subjectId, initialPicker }));
    },
  });

  const pickerLabel = initialPicker ? PICKER_LABELS[initialPicker] : 'Import something else';
  const importLabel = errorCode === 'DISK_FULL' ? 'Import again' : pickerLabel;
  return (
    <Button
      label={isInBatch ? 'Skip this file' : importLabel}
      isBusy={deletion.isPending}
      onPress={() => deletion.mutate([id])}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/show-toast';
import { TextField } from '@/components/ui/TextField';
import { deleteAllData } from '@/features/settings/delete-all-data';
import type { StudyDataCounts } from '@/features/settings/study-data-repository';
import { useSyncActive } from '@/features/sync/use-sync-active';
import { formatCount } from '@/lib/format';
import { useWrite } from '@/lib/use-write';

const CONFIRMATION_TEXT = 'DELETE';

export function DeleteAllDataRow({ counts }: { counts: StudyDataCounts }): ReactNode {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isSyncActive = useSyncActive();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [typedText, setTypedText] = useState('');

  const deletion = useWrite(deleteAllData, {
    onSuccess: () => {
      // Covered tabs would otherwise show the deleted data until they have reloaded.
      void queryClient.resetQueries({ type: 'inactive' });
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast('Your Dogear data has been deleted.');
    },
    onError: () =>
      showToast('Not everything could be deleted. Please try again.', { isError: true }),
  });

  function openDialog(): void {
    setTypedText('');
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="trash-2" tone="danger" />}
        title="Delete all data"
        titleColor="danger"
        subtitle={deletion.isPending ? 'Deleting…' : undefined}
        trailing={null}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete all data?"
        message={describeDeletion(counts, isSyncActive)}
        confirmLabel="Delete everything"
        cancelLabel="Keep my data"
        isConfirmDisabled={typedText.trim() !== CONFIRMATION_TEXT}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsDialogVisible(false)}
      >
        <TextField
          label={`Type ${CONFIRMATION_TEXT} to confirm`}
          value={typedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setTypedText}
        />
      </ConfirmDialog>
    </>
  );
}

function describeDeletion(
  { subjectCount, sourceCount }: StudyDataCounts,
  isSyncActive: boolean,
): string {
  const contents = compact([
    subjectCount > 0 && formatCount(subjectCount, 'subject'),
    sourceCount > 0 && formatCount(sourceCount, 'source'),
    'your settings',
  ]);
  const warning = `This removes ${contents.join(', ')} and all your progress from this device. It can’t be undone.`;
  return isSyncActive
    ? `${warning} Progress that has synced stays in your cloud storage.`
    : warning;
}

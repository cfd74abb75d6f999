import { clearScanDraft } from '@/features/extraction/scan/scan-draft-store';
import { resetSettings } from '@/features/settings/settings-store';
import { deleteStudyData } from '@/features/settings/study-data-repository';
import { deletePasteDraft } from '@/features/sources/paste-draft';
import { resetSync } from '@/features/sync/sync-state-repository';
import type { Services } from '@/types/services';

/** Clears this device. The entitlement, the onboarding flag and progress in the cloud remain. */
export async function deleteAllData({
  database,
  imageStore,
}: Pick<Services, 'database' | 'imageStore'>): Promise<void> {
  await database.runTransaction(async (transaction) => {
    // Sync is reset first, so that the deletions queue no tombstones for other devices.
    await resetSync(transaction);
    await deleteStudyData(transaction);
    await deletePasteDraft(transaction);
  });
  // This switches the reminder off, and `useReminderSchedule` cancels its notifications.
  resetSettings();
  clearScanDraft();
  await imageStore.deleteAllFiles();
}

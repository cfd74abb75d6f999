import AsyncStorage from '@react-native-async-storage/async-storage';

import { addShot, takeRecoverablePhoto } from '@/features/extraction/scan/scan-actions';
import { clearScanDraft } from '@/features/extraction/scan/scan-draft-store';
import type { PickedFile } from '@/types/extraction';
import type { Services } from '@/types/services';

beforeEach(clearScanDraft);

export async function addShots(
  services: Services,
  files: PickedFile[],
  subjectId: string | null = null,
) {
  for (const file of files) await addShot(services, { file, subjectId });
}

/** Opens a camera that never returns, as when the system stops the app behind it. */
export function leaveCameraOpen({ crypto, filePicker }: Services, subjectId: string | null = null) {
  const takePhoto = () => new Promise<never>(() => {});
  void takeRecoverablePhoto({ crypto, filePicker: { ...filePicker, takePhoto } }, subjectId);
}

/** Empties the store and keeps what it had persisted, as the end of a process does. */
export async function dropScanDraftFromMemory() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  clearScanDraft();
  await AsyncStorage.multiSet(storedEntries);
}

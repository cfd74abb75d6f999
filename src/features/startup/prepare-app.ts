import { recoverImports } from '@/features/extraction/recover-imports';
import { useSettingsStore } from '@/features/settings/settings-store';
import type { Services } from '@/types/services';

/** Runs once at launch, behind the splash screen. It must not wait for a network. */
export async function prepareApp(services: Services): Promise<void> {
  await useSettingsStore.persist.rehydrate();
  // The first query opens and migrates the database.
  await recoverImports(services);
}

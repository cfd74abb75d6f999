import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { stateStorage } from '@/lib/state-storage';
import type { Appearance } from '@/theme/ThemeProvider';
import type { BillingRequest } from '@/types/billing';
import type { TimeOfDay } from '@/types/reminders';

type Settings = {
  hasCompletedOnboarding: boolean;
  appearance: Appearance;
  reminder: { isEnabled: boolean; timeOfDay: TimeOfDay };
  /** The purchase or restore that the store has not answered. */
  queuedBillingRequest: BillingRequest | null;
};

const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  appearance: 'system',
  reminder: { isEnabled: false, timeOfDay: { hours: 18, minutes: 0 } },
  queuedBillingRequest: null,
};

/** `prepareApp` loads the stored values before the first screen renders. */
export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => stateStorage),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

/** Restores every default except the onboarding flag. */
export function resetSettings(): void {
  const { hasCompletedOnboarding } = useSettingsStore.getState();
  updateSettings({ ...DEFAULT_SETTINGS, hasCompletedOnboarding });
}

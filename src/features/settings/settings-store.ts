import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Appearance } from '@/theme/ThemeProvider';

type Settings = {
  hasCompletedOnboarding: boolean;
  appearance: Appearance;
};

const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  appearance: 'system',
};

/** `prepareApp` loads the stored values before the first screen renders. */
export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

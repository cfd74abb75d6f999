import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

import { showBackgroundWriteError } from '@/lib/use-write';

/** Backs the persisted zustand stores. No caller awaits a write, so a failure is shown here. */
export const stateStorage: StateStorage = {
  ...AsyncStorage,
  setItem: (name, value) => AsyncStorage.setItem(name, value).catch(showBackgroundWriteError),
};

import { minutesInDay } from 'date-fns/constants';
import { isRunningInExpoGo } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import type { ProductKind } from '@/types/billing';
import type { Services } from '@/types/services';

import { devBilling } from './billing/dev-billing';
import { BILLING_MODES } from './billing/fake-billing';
import { setOwnedProduct } from './billing/set-owned-product';
import { advanceClock, notifyClockListeners } from './dev-clock';
import { denyCamera } from './extraction/browser-file-picker';
import { loadSampleLibrary } from './sample-library/load-sample-library';
import { devCloudFileStore } from './sync/dev-cloud-file-store';
import { SYNC_MODES } from './sync/fake-cloud-file-store';
import { type LibrarySize, loadSyntheticLibrary } from './synthetic-library/load-synthetic-library';

/** Exposes the dev commands as `dogear` in the console, and in a development build's dev menu. */
export function registerCommands(services: Services): void {
  const commands = {
    advanceClock,
    grantPro: (product: ProductKind = 'yearly') => setOwnedProduct(services, product),
    refundPro: () => setOwnedProduct(services, null),
    setBillingMode: devBilling.setMode,
    setSyncMode: devCloudFileStore.setMode,
    denyCamera,
    loadSampleLibrary: async () => {
      await loadSampleLibrary(services);
      notifyClockListeners();
    },
    loadSyntheticLibrary: async (size: LibrarySize = 'usual') => {
      await loadSyntheticLibrary(services, size);
      await setOwnedProduct(services, 'lifetime');
    },
  };
  Object.assign(globalThis, { dogear: commands });

  if (Platform.OS === 'web' || isRunningInExpoGo()) return;
  void registerDevMenuItems([
    { name: 'Advance clock 10 minutes', callback: () => advanceClock(10) },
    { name: 'Advance clock 1 day', callback: () => advanceClock(minutesInDay) },
    { name: 'Load sample library', callback: commands.loadSampleLibrary },
    {
      name: 'Load usual synthetic library',
      callback: () => commands.loadSyntheticLibrary('usual'),
    },
    {
      name: 'Load large synthetic library',
      callback: () => commands.loadSyntheticLibrary('large'),
    },
    { name: 'Grant Pro', callback: () => commands.grantPro() },
    { name: 'Refund Pro', callback: commands.refundPro },
    ...BILLING_MODES.map((mode) => ({
      name: `Billing mode: ${mode}`,
      callback: () => devBilling.setMode(mode),
    })),
    ...SYNC_MODES.map((mode) => ({
      name: `Sync mode: ${mode}`,
      callback: () => devCloudFileStore.setMode(mode),
    })),
  ]);
}

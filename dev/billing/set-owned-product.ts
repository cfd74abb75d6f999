import { saveEntitlement } from '@/features/billing/entitlement/save-entitlement';
import type { ProductKind } from '@/types/billing';
import type { StorageServices } from '@/types/services';

import { notifyClockListeners } from '../dev-clock';
import { devBilling } from './dev-billing';

/** Buys `product` in the fake store, or refunds it (null), and waits until the app has the tier. */
export async function setOwnedProduct(
  services: StorageServices,
  product: ProductKind | null,
): Promise<void> {
  devBilling.setMode('grant');
  devBilling.setOwnedProduct(product);
  await saveEntitlement(services, await devBilling.currentEntitlement());
  notifyClockListeners();
}

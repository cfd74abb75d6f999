import { saveEntitlement } from '@/features/billing/entitlement/save-entitlement';
import { updateSettings } from '@/features/settings/settings-store';
import { CancelledError } from '@/lib/cancellation';
import { isOnline } from '@/lib/connectivity';
import type { Billing, BillingRequest, ProductKind, StoreEntitlement } from '@/types/billing';
import type { Services } from '@/types/services';

export type BillingOutcome =
  'purchased' | 'restored' | 'nothingToRestore' | 'pending' | 'cancelled' | 'queued';

type StoreResponse = { outcome: BillingOutcome; entitlement?: StoreEntitlement };

/** Buys or restores Pro. If the store is unreachable or refuses, `request` is queued. */
export async function sendBillingRequest(
  services: Services,
  request: BillingRequest,
): Promise<BillingOutcome> {
  updateSettings({ queuedBillingRequest: null });
  const { outcome, entitlement } = await callStore(services.billing, request);
  if (outcome === 'queued') updateSettings({ queuedBillingRequest: request });
  if (entitlement) await saveEntitlement(services, entitlement);
  return outcome;
}

async function callStore(billing: Billing, request: BillingRequest): Promise<StoreResponse> {
  if (!(await isOnline())) return { outcome: 'queued' };
  try {
    return request.type === 'purchase'
      ? await purchaseProduct(billing, request.product)
      : await restorePurchases(billing);
  } catch (error) {
    return { outcome: error instanceof CancelledError ? 'cancelled' : 'queued' };
  }
}

async function purchaseProduct(billing: Billing, product: ProductKind): Promise<StoreResponse> {
  // The cache can lag behind another device, and Google Play would sell a second subscription.
  const entitlement = await billing.currentEntitlement();
  if (entitlement.tier === 'pro') return { outcome: 'restored', entitlement };

  const result = await billing.purchase(product);
  return result.status === 'pending'
    ? { outcome: 'pending' }
    : { outcome: 'purchased', entitlement: result.entitlement };
}

async function restorePurchases(billing: Billing): Promise<StoreResponse> {
  const entitlement = await billing.restore();
  return { outcome: entitlement.tier === 'pro' ? 'restored' : 'nothingToRestore', entitlement };
}

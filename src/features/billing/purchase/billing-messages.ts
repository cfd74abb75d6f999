import { showToast } from '@/components/ui/show-toast';
import type { BillingOutcome } from '@/features/billing/purchase/send-billing-request';
import type { ProductKind } from '@/types/billing';

export const PRODUCT_NAMES: Record<ProductKind, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const OUTCOME_MESSAGES: Record<Exclude<BillingOutcome, 'cancelled'>, string> = {
  purchased: 'Welcome to Dogear Pro.',
  restored: 'Dogear Pro is restored.',
  nothingToRestore: 'This store account has no active Dogear Pro purchase.',
  pending: 'Your purchase is awaiting approval. Pro unlocks as soon as it’s approved.',
  queued: 'That didn’t go through.\nWill retry when online.',
};

export function showBillingOutcome(outcome: BillingOutcome): void {
  if (outcome !== 'cancelled') showToast(OUTCOME_MESSAGES[outcome]);
}

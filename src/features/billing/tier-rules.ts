export type Quota = 'subjects' | 'sources' | 'reviewItems';

export type ProFeature = 'batchImport' | 'exam' | 'analytics' | 'sync';

/** Why the Paywall opened. `locked` is material beyond the Free limits after a downgrade. */
export type PaywallReason = Quota | ProFeature | 'locked' | 'upgrade';

export const FREE_LIMITS: Record<Quota, number> = { subjects: 1, sources: 3, reviewItems: 30 };

export function fitsFreeLimit(quota: Quota, usedCount: number, addedCount: number): boolean {
  return addedCount === 0 || usedCount + addedCount <= FREE_LIMITS[quota];
}

export class TierLimitError extends Error {
  override name = 'TierLimitError';
  readonly reason: PaywallReason;

  constructor(reason: PaywallReason) {
    super(`The free tier does not allow this write: reason ${reason}`);
    this.reason = reason;
  }
}

import { createTestServices } from '@test/create-test-services';
import { setConnected } from '@test/fakes/net-info';
import { setTier } from '@test/set-tier';
import { millisecondsInHour, minutesInDay } from 'date-fns/constants';

import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import { saveEntitlement } from '@/features/billing/entitlement/save-entitlement';
import {
  getVerificationDelayMs,
  verifyEntitlement,
} from '@/features/billing/entitlement/verify-entitlement';
import { hasProAccess } from '@/features/billing/tier-checks';

async function createExpiredSubscriber() {
  const services = createTestServices();
  await setTier(services, 'pro', 'monthly');
  services.clock.advanceMinutes(32 * minutesInDay);
  return services;
}

describe('verifyEntitlement', () => {
  it.each([
    ['monthly', 30, 'pro'],
    ['monthly', 31, 'free'],
    ['yearly', 364, 'pro'],
    ['yearly', 365, 'free'],
    ['lifetime', 10_000, 'pro'],
  ] as const)('finds a %s purchase after %d days to be %s', async (product, dayCount, tier) => {
    const services = createTestServices();
    await setTier(services, 'pro', product);
    services.clock.advanceMinutes(dayCount * minutesInDay);
    await verifyEntitlement(services);
    expect(await getEntitlement(services.database)).toMatchObject({ tier });
  });

  it('keeps Pro past its expiry while the store fails', async () => {
    const services = await createExpiredSubscriber();
    services.billing.setMode('fail');
    await verifyEntitlement(services);
    expect(await hasProAccess(services.database)).toBe(true);
  });

  it('keeps Pro past its expiry while offline', async () => {
    const services = await createExpiredSubscriber();
    setConnected(false);
    await verifyEntitlement(services);
    expect(await hasProAccess(services.database)).toBe(true);
  });

  it('keeps Pro during a grace period', async () => {
    const services = await createExpiredSubscriber();
    const { tier, product, expiresAt } = await getEntitlement(services.database);
    services.billing.currentEntitlement = async () => ({ tier, product, expiresAt });
    await verifyEntitlement(services);
    expect(await hasProAccess(services.database)).toBe(true);
  });

  it('stores the new expiry after a renewal', async () => {
    const services = await createExpiredSubscriber();
    services.billing.setOwnedProduct('monthly');
    await verifyEntitlement(services);
    const { expiresAt } = await getEntitlement(services.database);
    expect(expiresAt).toBeGreaterThan(services.clock.getNow());
  });

  it('records when the store answered', async () => {
    const services = createTestServices();
    await verifyEntitlement(services);
    const { lastVerifiedAt } = await getEntitlement(services.database);
    expect(lastVerifiedAt).toBe(services.clock.getNow());
  });

  it('discards a slow answer that predates a purchase', async () => {
    const services = createTestServices();
    services.billing.currentEntitlement = async () => {
      await saveEntitlement(services, { tier: 'pro', product: 'lifetime', expiresAt: null });
      return { tier: 'free', product: null, expiresAt: null };
    };
    await verifyEntitlement(services);
    expect(await hasProAccess(services.database)).toBe(true);
  });
});

describe('getVerificationDelayMs', () => {
  it.each([
    ['until just after a near expiry', 5000, 6000],
    ['an hour before a distant expiry', 9000 * millisecondsInHour, millisecondsInHour],
    ['an hour after a past expiry', -1, millisecondsInHour],
  ])('waits %s', (_title, expiresAt, expectedDelayMs) => {
    expect(getVerificationDelayMs(expiresAt, 0)).toBe(expectedDelayMs);
  });
});

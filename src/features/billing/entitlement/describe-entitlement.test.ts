import { START_TIME } from '@test/fakes/fake-clock';

import { describeEntitlement } from '@/features/billing/entitlement/describe-entitlement';

it.each([
  ['Yearly · until 8 Jan 2028', 'yearly', new Date(2028, 0, 8).getTime()],
  ['Monthly · renewal not yet confirmed', 'monthly', START_TIME - 1],
  ['Monthly subscription', 'monthly', null],
  ['Lifetime · yours to keep', 'lifetime', null],
] as const)('describes an entitlement as "%s"', (expected, product, expiresAt) => {
  expect(describeEntitlement({ tier: 'pro', product, expiresAt }, START_TIME)).toBe(expected);
});

import { buildPlans } from '@/features/billing/purchase/build-plans';
import type { ProductKind } from '@/types/billing';

function buildProduct(kind: ProductKind, price: number) {
  return { kind, price, displayPrice: `£${price}`, currencyCode: 'GBP' };
}

describe('buildPlans', () => {
  it('puts Yearly first, whatever order the store uses', () => {
    const products = [
      buildProduct('lifetime', 60),
      buildProduct('monthly', 5),
      buildProduct('yearly', 30),
    ];
    expect(buildPlans(products).map(({ name }) => name)).toEqual(['Yearly', 'Monthly', 'Lifetime']);
  });

  it.each([
    [4.99, 29.99, 49],
    [5, 30, 50],
    [5, 60, null],
    [5, 70, null],
  ])('computes the saving for %d a month and %d a year as %s', (monthly, yearly, expected) => {
    const [plan] = buildPlans([buildProduct('monthly', monthly), buildProduct('yearly', yearly)]);
    expect(plan?.savingPercent).toBe(expected);
  });

  it('claims no saving if the store has no monthly product', () => {
    expect(buildPlans([buildProduct('yearly', 30)])[0]?.savingPercent).toBeNull();
  });

  it('gives the monthly equivalent in the currency of the store', () => {
    const [plan] = buildPlans([buildProduct('yearly', 30)]);
    expect(plan?.billingSummary).toBe('£2.50 a month, billed yearly');
  });

  it.each([
    ['monthly', 'Renews at £9 a month until you cancel.'],
    ['yearly', 'Renews at £9 a year until you cancel.'],
    ['lifetime', 'One payment of £9. Nothing renews.'],
  ] as const)('states the renewal terms of the %s product', (kind, expected) => {
    expect(buildPlans([buildProduct(kind, 9)])[0]?.renewalTerms).toBe(expected);
  });
});

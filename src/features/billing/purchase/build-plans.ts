import { monthsInYear } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { PRODUCT_NAMES } from '@/features/billing/purchase/billing-messages';
import type { Product, ProductKind } from '@/types/billing';

/** A product as the Paywall presents it. */
export type Plan = {
  kind: ProductKind;
  name: string;
  displayPrice: string;
  billingSummary: string;
  renewalTerms: string;
  /** Against twelve monthly payments. Null unless the plan saves at least 1%. */
  savingPercent: number | null;
};

const DISPLAY_ORDER: ProductKind[] = ['yearly', 'monthly', 'lifetime'];

export function buildPlans(products: readonly Product[]): Plan[] {
  const monthly = products.find((product) => product.kind === 'monthly');
  return sortBy(products, [({ kind }) => DISPLAY_ORDER.indexOf(kind)]).map((product) => ({
    kind: product.kind,
    name: PRODUCT_NAMES[product.kind],
    displayPrice: product.displayPrice,
    ...describeTerms(product),
    savingPercent:
      product.kind === 'yearly' && monthly ? computeSavingPercent(product, monthly) : null,
  }));
}

function describeTerms(product: Product): Pick<Plan, 'billingSummary' | 'renewalTerms'> {
  switch (product.kind) {
    case 'yearly':
      return {
        billingSummary: `${formatMonthlyPrice(product)} a month, billed yearly`,
        renewalTerms: `Renews at ${product.displayPrice} a year until you cancel.`,
      };
    case 'monthly':
      return {
        billingSummary: 'Billed monthly',
        renewalTerms: `Renews at ${product.displayPrice} a month until you cancel.`,
      };
    case 'lifetime':
      return {
        billingSummary: 'Pay once',
        renewalTerms: `One payment of ${product.displayPrice}. Nothing renews.`,
      };
  }
}

function formatMonthlyPrice({ price, currencyCode }: Product): string {
  const currencyFormat = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
  return currencyFormat.format(price / monthsInYear);
}

/** Rounds down, so that the Paywall never overstates the saving. */
function computeSavingPercent(yearly: Product, monthly: Product): number | null {
  const fullPrice = monthly.price * monthsInYear;
  const percent = Math.floor((100 * (fullPrice - yearly.price)) / fullPrice);
  return percent > 0 ? percent : null;
}

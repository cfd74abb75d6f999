import { createTestServices } from '@test/create-test-services';

import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import { sendBillingRequest } from '@/features/billing/purchase/send-billing-request';
import type { ProductKind } from '@/types/billing';

it.each<[ProductKind, ProductKind]>([
  ['yearly', 'monthly'],
  ['monthly', 'lifetime'],
  ['lifetime', 'lifetime'],
])('does not charge for %s when %s is already active', async (product, ownedProduct) => {
  const services = createTestServices();
  services.billing.setOwnedProduct(ownedProduct);
  const purchase = jest.spyOn(services.billing, 'purchase');

  await sendBillingRequest(services, { type: 'purchase', product });

  expect(await getEntitlement(services.database)).toMatchObject({ product: ownedProduct });
  expect(purchase).not.toHaveBeenCalled();
});

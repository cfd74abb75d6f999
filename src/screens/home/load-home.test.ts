import { addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { loadHome } from '@/screens/home/load-home';

it('queues one subject summary at a time, so that a write does not wait for them all', async () => {
  const services = createTestServices();
  for (const name of ['Latin', 'Greek', 'Physics']) await addSubject(services, { name });
  const { getOne } = services.database;
  let pendingCount = 0;
  let maxPendingCount = 0;
  jest.spyOn(services.database, 'getOne').mockImplementation((query) => {
    pendingCount += 1;
    maxPendingCount = Math.max(maxPendingCount, pendingCount);
    return getOne(query).finally(() => (pendingCount -= 1));
  });

  await loadHome(services);

  expect(maxPendingCount).toBe(1);
});

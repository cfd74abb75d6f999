import { setConnected } from '@test/fakes/net-info';

import { isOnline, subscribeToReconnect } from '@/lib/connectivity';

it.each([
  [[true, true], 0],
  [[false], 0],
  [[null, true], 0],
  [[false, null, true], 1],
  [[false, true, false, true], 2],
])('reports the states %j as %d reconnects', (states, expectedCount) => {
  const listener = jest.fn();
  const unsubscribe = subscribeToReconnect(listener);
  states.forEach(setConnected);
  unsubscribe();
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('treats an unknown state as online', async () => {
  setConnected(null);
  expect(await isOnline()).toBe(true);
});

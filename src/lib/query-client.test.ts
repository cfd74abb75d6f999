import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, refreshQueries } from '@/lib/query-client';

async function refreshDuringFirstLoad(queryOptions = {}) {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('first result')
    .mockResolvedValue('second result');
  const observer = new QueryObserver(queryClient, { queryKey: ['key'], queryFn, ...queryOptions });
  const unsubscribe = observer.subscribe(() => {});

  await refreshQueries(queryClient);
  await observer.getCurrentQuery().promise;

  const { data } = observer.getCurrentResult();
  unsubscribe();
  return data;
}

describe('refreshQueries', () => {
  it('restarts a first load that is still running', async () => {
    expect(await refreshDuringFirstLoad()).toBe('second result');
  });

  it('lets a static query finish', async () => {
    expect(await refreshDuringFirstLoad({ staleTime: 'static' })).toBe('first result');
  });
});

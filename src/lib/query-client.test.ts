import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, refreshQueries } from '@/lib/query-client';

describe('refreshQueries', () => {
  it('restarts a first load that is still running', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest.fn().mockResolvedValueOnce('outdated').mockResolvedValue('current');
    const observer = new QueryObserver(queryClient, { queryKey: ['key'], queryFn });
    const unsubscribe = observer.subscribe(() => {});

    await refreshQueries(queryClient);
    unsubscribe();

    expect(observer.getCurrentResult().data).toBe('current');
  });
});

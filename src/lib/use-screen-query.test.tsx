import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestServices } from '@test/create-test-services';
import type { PropsWithChildren } from 'react';
import sql from 'sql-template-tag';

import { createQueryClient, refreshQueries } from '@/lib/query-client';
import { useScreenQuery } from '@/lib/use-screen-query';
import { ServicesContext } from '@/lib/use-services';
import type { Services } from '@/types/services';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

async function loadWithTwoQueries({ database }: Services) {
  await database.getAll(sql`SELECT 1`);
  return database.getOne(sql`SELECT 2 AS value`);
}

/** Refreshes the queries while the first load awaits its first query. */
async function refreshDuringLoad() {
  const services = createTestServices();
  const runSecondQuery = jest.spyOn(services.database, 'getOne');
  const queryClient = createQueryClient();
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useScreenQuery(['key'], loadWithTwoQueries), { wrapper });
  await act(() => refreshQueries(queryClient));
  await waitFor(() => expect(result.current.isPending).toBe(false));
  return { query: result.current, runSecondQuery };
}

describe('a load that a refresh supersedes', () => {
  it('runs no further query', async () => {
    const { runSecondQuery } = await refreshDuringLoad();

    expect(runSecondQuery).toHaveBeenCalledTimes(1);
  });

  it('causes no error on the screen', async () => {
    const { query } = await refreshDuringLoad();

    expect(query).toMatchObject({ data: { value: 2 }, errorUpdateCount: 0 });
  });
});

import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/use-services';
import { showWriteError, type WriteAction } from '@/lib/use-write';

const RELOAD_DELAY_MS = 400;

/** Like `useWrite`, for a write on every keystroke: queries reload only once the typing pauses. */
export function useAutosave<Input>(action: WriteAction<Input, void>): (input: Input) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const [reloadQueries] = useState(() =>
    debounce(() => refreshQueries(queryClient), RELOAD_DELAY_MS),
  );
  useEffect(() => reloadQueries.cancel, [reloadQueries]);

  return (input) => void action(services, input).then(reloadQueries, showWriteError);
}

import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';

import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/use-services';
import { showWriteError, type WriteAction } from '@/lib/use-write';

const RELOAD_DELAY_MS = 400;

/** `key` names what `input` overwrites, where one hook saves several things. */
type Autosave<Input> = (input: Input, key?: string) => void;

/**
 * Like `useWrite`, for a write on every keystroke: queries reload only once the typing pauses. A
 * failed write runs again when the app returns to the foreground and when the screen loses focus.
 */
export function useAutosave<Input>(action: WriteAction<Input, void>): Autosave<Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  const [unsavedInputs] = useState(() => new Map<string, Input>());
  const [reloadQueries] = useState(() =>
    debounce(() => refreshQueries(queryClient), RELOAD_DELAY_MS),
  );
  useEffect(() => reloadQueries.cancel, [reloadQueries]);

  const saveInput = useCallback(
    (input: Input, key = '') => {
      unsavedInputs.set(key, input);
      action(services, input).then(() => {
        if (unsavedInputs.get(key) === input) unsavedInputs.delete(key);
        reloadQueries();
      }, showWriteError);
    },
    [action, unsavedInputs, reloadQueries, services],
  );

  const retryUnsavedInputs = useCallback(() => {
    for (const [key, input] of unsavedInputs) saveInput(input, key);
  }, [unsavedInputs, saveInput]);
  useEffect(() => services.clock.subscribe(retryUnsavedInputs), [retryUnsavedInputs, services]);
  useFocusEffect(useCallback(() => retryUnsavedInputs, [retryUnsavedInputs]));

  return saveInput;
}

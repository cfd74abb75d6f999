import { useEffect, useRef } from 'react';

type Cancellation = { createSignal: () => AbortSignal; abortTask: () => void };

/** Cancels the latest task on `abortTask`, and when the screen closes. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal: () => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}

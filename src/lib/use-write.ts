import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/ui/show-toast';
import { CancelledError } from '@/lib/cancellation';
import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/use-services';
import type { Services } from '@/types/services';

export type WriteAction<Input, Result> = (services: Services, input: Input) => Promise<Result>;

export type WriteOptions<Result> = {
  onSuccess?: (result: Result) => void;
  /** Replaces `showWriteError`. Pass it any error that the caller does not handle. */
  onError?: (error: Error) => void;
};

export type Write<Input, Result> = UseMutationResult<Result, Error, Input>;

/**
 * Runs an action that changes stored data. Counts and mastery depend on nearly every table, so each
 * write invalidates every query; only the visible screen's queries rerun (see `useScreenQuery`).
 */
export function useWrite<Input = void, Result = void>(
  action: WriteAction<Input, Result>,
  { onSuccess, onError = showWriteError }: WriteOptions<Result> = {},
): Write<Input, Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => action(services, input),
    onSuccess: (result) => onSuccess?.(result),
    onError,
    onSettled: () => refreshQueries(queryClient),
  });
}

/** For a write that the learner did not start, so the message refers to no action of theirs. */
export function showBackgroundWriteError(): void {
  showToast('Dogear can’t save changes right now. Check your phone’s free space.', {
    isError: true,
  });
}

export function showWriteError(error: Error): void {
  if (error instanceof CancelledError) return;
  showToast('That couldn’t be saved. Check your phone’s free space and try again.', {
    isError: true,
  });
}

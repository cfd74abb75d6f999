import { TierLimitError } from '@/features/billing/tier-rules';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';
import { CancelledError } from '@/lib/cancellation';
import { useWrite, type Write, type WriteAction, type WriteOptions } from '@/lib/use-write';

/** Like `useWrite`, but a `TierLimitError` opens the Paywall, and an upgrade reruns `action`. */
export function useLimitedWrite<Input = void, Result = void>(
  action: WriteAction<Input, Result>,
  options?: WriteOptions<Result>,
): Write<Input, Result> {
  const promptUpgrade = useUpgradePrompt();

  return useWrite(async (services, input: Input) => {
    try {
      return await action(services, input);
    } catch (error) {
      if (!(error instanceof TierLimitError)) throw error;
      if (!(await promptUpgrade(error.reason))) throw new CancelledError();
      return action(services, input);
    }
  }, options);
}

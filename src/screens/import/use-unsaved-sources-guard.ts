import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';

import { deleteSources } from '@/features/sources/delete-sources';
import { type LeaveGuard, useLeaveGuard } from '@/lib/use-leave-guard';
import { useWrite } from '@/lib/use-write';
import type { Source } from '@/types/source';

/** Guards leaving `unsavedSources`. If they all failed, it deletes them without asking. */
export function useUnsavedSourcesGuard(unsavedSources: readonly Source[]): LeaveGuard {
  const navigation = useNavigation();
  const sourceIds = unsavedSources.map((source) => source.id);
  const hasText = unsavedSources.some((source) => source.status === 'ready');
  // Starting the quiz removes this route while another covers it, and must keep the sources.
  const isActive = useIsFocused() && sourceIds.length > 0;

  const cleanup = useWrite(async (services, blockedAction: NavigationAction) => {
    await deleteSources(services, sourceIds).finally(() => navigation.dispatch(blockedAction));
  });
  usePreventRemove(isActive && !hasText, ({ data }) => cleanup.mutate(data.action));

  return useLeaveGuard(isActive && hasText);
}

import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { deleteSources } from '@/features/sources/delete-sources';
import { DiscardSourcesDialog } from '@/features/sources/DiscardSourcesDialog';
import { useLeaveGuard } from '@/lib/use-leave-guard';
import { useWrite } from '@/lib/use-write';
import type { Source } from '@/types/source';

/** Deletes a quick quiz's sources when the learner leaves. It asks first unless they all failed. */
export function UnsavedSourcesGuard({ sources }: { sources: readonly Source[] }): ReactNode {
  const navigation = useNavigation();
  const unsavedSources = sources.filter((source) => !source.isSaved);
  const sourceIds = unsavedSources.map((source) => source.id);
  const hasText = unsavedSources.some((source) => source.status === 'ready');
  // Starting the quiz removes this route while another covers it, and must keep the sources.
  const isActive = useIsFocused() && sourceIds.length > 0;

  const guard = useLeaveGuard(isActive && hasText);
  const cleanup = useWrite(async (services, blockedAction: NavigationAction) => {
    await deleteSources(services, sourceIds).finally(() => navigation.dispatch(blockedAction));
  });
  usePreventRemove(isActive && !hasText, ({ data }) => cleanup.mutate(data.action));

  return <DiscardSourcesDialog guard={guard} sourceIds={sourceIds} />;
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { StackParamList } from '@/navigation/types';

const SYNCING_ROUTES: ReadonlySet<string> = new Set<keyof StackParamList>([
  'Tabs',
  'SubjectDetail',
  'Results',
]);

/**
 * Returns true on the routes where a merge could disturb a round, an import or an edit. Sync
 * resumes on leaving them, which is what makes it run after a round and after an import.
 */
export function useSyncPause(): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const route = navigation.getState()?.routes.at(-1);
    return route !== undefined && !SYNCING_ROUTES.has(route.name);
  });
}

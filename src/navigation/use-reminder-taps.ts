import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/show-toast';
import { useServices } from '@/lib/use-services';
import type { StackParamList } from '@/navigation/types';

/** The routes that hold no work in progress. */
const READ_ONLY_ROUTES: ReadonlySet<string> = new Set<keyof StackParamList>([
  'Tabs',
  'SubjectDetail',
  'SourceDetail',
]);

/** Opens the Review Queue when a reminder is tapped, unless that would close a quiz or a form. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps(() => {
        const routes = navigation.getState()?.routes ?? [];
        if (routes.every((route) => READ_ONLY_ROUTES.has(route.name))) {
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Review' }));
        } else {
          showToast('Your questions will be waiting in Review when you’re done here.');
        }
      }),
    [navigation, reminderScheduler],
  );
}

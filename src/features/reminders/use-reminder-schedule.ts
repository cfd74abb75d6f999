import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/show-toast';
import { planReminders } from '@/features/reminders/plan-reminders';
import { findNextDueAt } from '@/features/review/review-queue-repository';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useServices } from '@/lib/use-services';

/**
 * Keeps the device's notifications consistent with the review schedule. The query reruns after each
 * write and keeps the identity of an equal result, so the device is called only when the times
 * change, and no write waits for it.
 */
export function useReminderSchedule(): void {
  const { database, clock, reminderScheduler } = useServices();
  const { isEnabled, timeOfDay } = useSettingsStore((settings) => settings.reminder);

  const { data: times } = useQuery({
    queryKey: ['reminderTimes', isEnabled, timeOfDay],
    queryFn: async () => {
      if (!isEnabled || !(await reminderScheduler.hasPermission())) return [];
      const earliestDueAt = await findNextDueAt(database, 0);
      return planReminders({ timeOfDay, earliestDueAt, now: clock.getNow() });
    },
  });

  useEffect(() => {
    if (times === undefined) return;
    reminderScheduler.replaceSchedule(times).catch(() => {
      showToast('Your reminder couldn’t be updated. Switch it off and on in Settings.', {
        isError: true,
      });
    });
  }, [reminderScheduler, times]);
}

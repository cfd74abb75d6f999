/** Records the schedule. Set `isGranted` to false for a learner who refuses notifications. */
export function createFakeReminderScheduler() {
  let tapListener: (() => void) | undefined;
  let hasLaunchTap = false;

  const scheduler = {
    isGranted: true,
    scheduledTimes: [] as readonly number[],
    hasPermission: async () => scheduler.isGranted,
    requestPermission: async () => scheduler.isGranted,
    openSystemSettings: async () => {},
    async replaceSchedule(times: readonly number[]) {
      scheduler.scheduledTimes = times;
    },
    subscribeToTaps(listener: () => void) {
      tapListener = listener;
      if (hasLaunchTap) listener();
      hasLaunchTap = false;
      return () => {
        tapListener = undefined;
      };
    },
    /** Before the app has rendered, this is the tap that launches it. */
    tapReminder() {
      if (tapListener) tapListener();
      else hasLaunchTap = true;
    },
  };
  return scheduler;
}

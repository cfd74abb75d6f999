import { deviceReminderScheduler } from '@/features/reminders/device-reminder-scheduler';

const mockDevice = { scheduledTimes: [] as number[], lastResponse: null as object | null };

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: async ({ trigger }) => mockDevice.scheduledTimes.push(trigger.date),
  cancelAllScheduledNotificationsAsync: async () => (mockDevice.scheduledTimes = []),
  dismissAllNotificationsAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
  getLastNotificationResponse: () => mockDevice.lastResponse,
  clearLastNotificationResponse: () => (mockDevice.lastResponse = null),
}));

describe('deviceReminderScheduler', () => {
  it('keeps only the later of two overlapping schedules', async () => {
    await Promise.all([
      deviceReminderScheduler.replaceSchedule([1, 2]),
      deviceReminderScheduler.replaceSchedule([3, 4]),
    ]);
    expect(mockDevice.scheduledTimes).toEqual([3, 4]);
  });

  it('reports the tap that launched the app once', () => {
    mockDevice.lastResponse = {};
    const listener = jest.fn();
    deviceReminderScheduler.subscribeToTaps(listener);
    deviceReminderScheduler.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

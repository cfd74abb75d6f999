import { deviceReminderScheduler } from '@/features/reminders/device-reminder-scheduler';
import { DeviceTimePicker } from '@/features/reminders/DeviceTimePicker';
import type { ReminderServices } from '@/types/reminders';

export const deviceReminderServices: ReminderServices = {
  reminderScheduler: deviceReminderScheduler,
  TimePicker: DeviceTimePicker,
};
